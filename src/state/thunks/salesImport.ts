import { listRecords } from '../../domain/collection';
import type { Month } from '../../domain/dates';
import { buildImportRecords, type SaleDefaults } from '../../domain/import/importRecords';
import type { ImportPlan } from '../../domain/import/planImport';
import type { CostResolver } from '../../domain/import/productCosts';
import { buildEditChanges } from '../../domain/import/saleEdits';
import { buildUndoChanges } from '../../domain/import/undoImport';
import type { PriorRevenue } from '../../domain/records';
import { hasMissingCost, updateSale } from '../../domain/sale';
import { generateId } from '../../services/ids';
import { selectSaleRefunds } from '../selectors/records';
import { selectToday } from '../selectors/session';
import { importCommitted, importUndone } from '../slices/lastImport';
import { priorRevenueRemoved, priorRevenueSaved } from '../slices/priorRevenue';
import type { AppThunk } from '../store';
import { commitLedgerChanges } from './ledger';

export interface ImportRequest {
  /** Must be planned against the current ledger. */
  plan: ImportPlan;
  fileName: string;
  defaults: SaleDefaults;
  resolveCost: CostResolver;
  /** The months whose prior revenue the imported sales replace. */
  replacedMonths: readonly Month[];
  /** What stays of a replaced total that the file covers only in part. */
  priorRevenueRemainders?: readonly PriorRevenue[];
}

/** Stores the whole import, and what undoing it needs, in one commit. */
export function commitImport({
  plan,
  fileName,
  defaults,
  resolveCost,
  replacedMonths,
  priorRevenueRemainders = [],
}: ImportRequest): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const { changes, undoLog } = buildImportRecords(plan, {
      defaults,
      resolveCost,
      channels: state.channels,
      timestamp: services.clock.getNow().toISOString(),
      generateId,
    });
    const replacedPriorRevenue = replacedMonths.flatMap(month => state.priorRevenue[month] ?? []);
    return dispatch(
      commitLedgerChanges(
        changes,
        priorRevenueRemoved(replacedMonths),
        priorRevenueSaved(priorRevenueRemainders),
        importCommitted({ ...undoLog, date: selectToday(state), fileName, replacedPriorRevenue }),
      ),
    );
  };
}

export function undoLastImport(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const { lastImport } = state;
    if (!lastImport) {
      return true;
    }
    return dispatch(
      commitLedgerChanges(
        buildUndoChanges(lastImport, state, services.clock.getNow().toISOString()),
        priorRevenueSaved(lastImport.replacedPriorRevenue),
        importUndone(),
      ),
    );
  };
}

/** Gives each sale with an unknown cost the one from `resolveCost`, if there is one. */
export function fillMissingCosts(resolveCost: CostResolver): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const timestamp = services.clock.getNow().toISOString();
    const edits = listRecords(state.sales)
      .filter(hasMissingCost)
      .flatMap(previousSale => {
        const unitCost = resolveCost(previousSale);
        if (unitCost === null) {
          return [];
        }
        const sale = updateSale(previousSale, { unitCost }, timestamp);
        return { previousSale, sale, refunds: selectSaleRefunds(state, sale.id) };
      });
    return dispatch(commitLedgerChanges(buildEditChanges(edits)));
  };
}
