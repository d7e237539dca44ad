import { useMemo } from 'react';
import { listRecords } from '../../../domain/collection';
import { isCostRequired } from '../../../domain/import/importRecords';
import type { SalesFile } from '../../../domain/import/order';
import { listAddedLines, planImport, type ImportPlan } from '../../../domain/import/planImport';
import { summarizePlan, type PlanSummary } from '../../../domain/import/planSummary';
import { listProducts, type Product } from '../../../domain/import/productCosts';
import type { Activity } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import { selectSales } from '../../../state/selectors/sales';
import { selectToday } from '../../../state/selectors/session';

interface ImportReview {
  plan: ImportPlan;
  summary: PlanSummary;
  /** The products whose cost the file does not state. */
  products: Product[];
}

/** Follows the ledger, so that an order saved through the sale form leaves the review. */
export function useImportPlan(file: SalesFile, defaultActivity: Activity): ImportReview {
  const sales = useAppSelector(selectSales);
  const refunds = useAppSelector(state => state.refunds);
  const today = useAppSelector(selectToday);

  const plan = useMemo(
    () => planImport(file, { sales, refunds }, today),
    [file, sales, refunds, today],
  );
  const summary = useMemo(() => summarizePlan(plan), [plan]);
  const products = useMemo(() => {
    const costlessLines = listAddedLines(plan).filter(line =>
      isCostRequired(line, plan.source, defaultActivity),
    );
    return listProducts(
      costlessLines.map(line => line.values),
      listRecords(sales),
    );
  }, [plan, sales, defaultActivity]);

  return { plan, summary, products };
}
