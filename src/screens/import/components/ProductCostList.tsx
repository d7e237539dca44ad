import { useCallback, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchBox } from '../../../components/forms/SearchBox';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import {
  getProductCost,
  type CostAnswers,
  type Product,
} from '../../../domain/import/productCosts';
import type { Cents } from '../../../domain/money';
import { normalizeText } from '../../../domain/text';
import { SPACING } from '../../../theme/spacing';
import { ProductCostRow, UnnamedCostRow } from './ProductCostRow';

/** The rows mount a page at a time. A recycling list would reuse the focused input for another product. */
const PAGE_SIZE = 20;

interface ProductCostListProps {
  products: readonly Product[];
  answers: CostAnswers;
  note: string;
  onChange: Dispatch<SetStateAction<CostAnswers>>;
}

export function ProductCostList({
  products,
  answers,
  note,
  onChange,
}: ProductCostListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchKey = normalizeText(query);
  const matchingProducts = products.filter(product => product.key.includes(searchKey));
  const visibleProducts = matchingProducts.slice(0, visibleCount);
  const hiddenCount = matchingProducts.length - visibleProducts.length;

  const handleCostChange = useCallback(
    (productKey: string, unitCost: Cents | null) =>
      onChange(previous => ({
        ...previous,
        unitCosts: new Map(previous.unitCosts).set(productKey, unitCost),
      })),
    [onChange],
  );

  function renderProduct(product: Product, index: number): ReactNode {
    const isLast = index === visibleProducts.length - 1;
    return product.key === '' ? (
      <UnnamedCostRow
        key={product.key}
        product={product}
        basisPoints={answers.unnamedCostBasisPoints}
        isLast={isLast}
        onChange={unnamedCostBasisPoints => onChange({ ...answers, unnamedCostBasisPoints })}
      />
    ) : (
      <ProductCostRow
        key={product.key}
        product={product}
        unitCost={getProductCost(product, answers)}
        isLast={isLast}
        onChange={handleCostChange}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('salesImport.costs.question')} />
      <Text variant="note" color="secondary" style={styles.note}>
        {note}
      </Text>
      {products.length > PAGE_SIZE && (
        <SearchBox label={t('salesImport.costs.search')} query={query} onChange={setQuery} />
      )}
      <ListCard>
        {visibleProducts.map(renderProduct)}
        {visibleProducts.length === 0 && (
          <ListRow icon="magnify" title={t('salesImport.costs.noMatches')} />
        )}
        {hiddenCount > 0 && (
          <Button
            label={t('salesImport.costs.showMore', { count: hiddenCount })}
            variant="text"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
