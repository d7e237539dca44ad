import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Month } from '../../domain/dates';
import type { Ledger } from '../../domain/storedData';
import type { RecordLists } from '../../domain/totals';
import { listExportedRecords } from '../../services/export/recordsCsv';
import type { RootState } from '../rootReducer';
import { selectLedger } from './ledger';
import { selectPeriodMonths, type TreasuryPeriod } from './treasury';

const getExportedRecords = weakMapMemoize((ledger: Ledger, ...months: Month[]) =>
  listExportedRecords(ledger, months),
);

/** Returns the records to export for the `period` that holds `month`. */
export function selectExportedRecords(
  state: RootState,
  period: TreasuryPeriod,
  month: Month,
): RecordLists {
  return getExportedRecords(selectLedger(state), ...selectPeriodMonths(state, period, month));
}
