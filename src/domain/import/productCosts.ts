// A product is its normalized description. Its cost is remembered by the sales that hold it.
import { groupBy } from '../collection';
import { applyBasisPoints, sumBy, type Cents } from '../money';
import type { Sale } from '../records';
import { createCachedNormalizer } from './memoizeByText';

type CostlessSale = Pick<Sale, 'description' | 'quantity' | 'grossValue'>;

export interface Product {
  /** Empty for the sales without a description. */
  key: string;
  description: string;
  saleCount: number;
  lastUnitCost: Cents | null;
}

export interface CostAnswers {
  /** By product key. Null discards the remembered cost. */
  unitCosts: ReadonlyMap<string, Cents | null>;
  /** Sales without a description differ from each other, so their cost is a share of their gross value. */
  unnamedCostBasisPoints: number | null;
}

export const NO_COST_ANSWERS: CostAnswers = { unitCosts: new Map(), unnamedCostBasisPoints: null };

/** The form stores an empty cost as zero, and so does a service: neither says that the product is free. */
function hasStatedCost({ unitCost, imported, activity }: Sale): boolean {
  return unitCost !== null && (unitCost > 0 || (imported !== undefined && activity !== 'service'));
}

/** Lists the products of `costlessSales`: first those whose cost is unknown, then by descending number of sales. */
export function listProducts(
  costlessSales: readonly CostlessSale[],
  storedSales: readonly Sale[],
): Product[] {
  const getProductKey = createCachedNormalizer();
  const newestSales = new Map<string, Sale>();
  function recordIfNewest(sale: Sale, description: string): void {
    const key = getProductKey(description);
    if (key !== '' && sale.date >= (newestSales.get(key)?.date ?? '')) {
      newestSales.set(key, sale);
    }
  }
  for (const sale of storedSales.filter(hasStatedCost)) {
    recordIfNewest(sale, sale.description);
    if (sale.imported) {
      recordIfNewest(sale, sale.imported.description);
    }
  }

  const products = [...groupBy(costlessSales, sale => getProductKey(sale.description))].map(
    ([key, sales]) => ({
      key,
      description: sales[0]?.description ?? '',
      saleCount: sales.length,
      lastUnitCost: newestSales.get(key)?.unitCost ?? null,
    }),
  );
  const getRank = (product: Product): number => (product.lastUnitCost === null ? 0 : 1);
  return products.sort(
    (first, second) => getRank(first) - getRank(second) || second.saleCount - first.saleCount,
  );
}

export function getProductCost(product: Product, { unitCosts }: CostAnswers): Cents | null {
  const answer = unitCosts.get(product.key);
  return answer === undefined ? product.lastUnitCost : answer;
}

/** Returns a sale's unit cost, or null while it is unknown. */
export type CostResolver = (sale: CostlessSale) => Cents | null;

export function createCostResolver(
  products: readonly Product[],
  answers: CostAnswers,
): CostResolver {
  const getProductKey = createCachedNormalizer();
  const costsByKey = new Map(
    products.map(product => [product.key, getProductCost(product, answers)]),
  );
  return ({ description, quantity, grossValue }) => {
    const key = getProductKey(description);
    if (key === '' && answers.unnamedCostBasisPoints !== null) {
      // Rounded up, so that no part of the cost counts as profit.
      return Math.ceil(applyBasisPoints(grossValue, answers.unnamedCostBasisPoints) / quantity);
    }
    return costsByKey.get(key) ?? null;
  };
}

export function countSalesWithCost(products: readonly Product[], answers: CostAnswers): number {
  const isAnswered = (product: Product): boolean =>
    (product.key === '' ? answers.unnamedCostBasisPoints : getProductCost(product, answers)) !==
    null;
  return sumBy(products.filter(isAnswered), product => product.saleCount);
}
