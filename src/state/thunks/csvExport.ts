import { getYear, type Month } from '../../domain/dates';
import type { RecordKind } from '../../domain/storedData';
import type { OutgoingFile } from '../../platform/types';
import { generateRecordsCsv } from '../../services/export/recordsCsv';
import { createCachePath } from '../../services/files/cache';
import { encodeUtf8 } from '../../services/utf8';
import { selectChannelNames } from '../selectors/channels';
import { selectExportedRecords } from '../selectors/csvExport';
import { findRecord } from '../selectors/records';
import type { TreasuryPeriod } from '../selectors/treasury';
import type { AppThunk } from '../store';

const FILE_NAMES: Record<RecordKind, string> = {
  sales: 'vendas',
  expenses: 'despesas',
  refunds: 'devolucoes',
  withdrawals: 'retiradas',
};

/** Writes the `kind` records of the `period` that holds `month` to a CSV file in the cache. */
export function exportRecords(
  kind: RecordKind,
  period: TreasuryPeriod,
  month: Month,
): AppThunk<Promise<OutgoingFile>> {
  return async (_dispatch, getState, { services: { fileSystem } }) => {
    const state = getState();
    const periodName = { month, year: getYear(month), all: 'tudo' }[period];
    const path = await createCachePath(
      fileSystem,
      `sobra-${FILE_NAMES[kind]}-${periodName}`,
      'csv',
    );
    const chunks = generateRecordsCsv(kind, selectExportedRecords(state, period, month)[kind], {
      channelNames: selectChannelNames(state),
      findSale: refund => findRecord(state.sales, refund.saleId),
    });
    await fileSystem.writeBytes(path, new Uint8Array());
    for (const chunk of chunks) {
      await fileSystem.appendBytes(path, encodeUtf8(chunk));
    }
    return { path, mimeType: 'text/csv' };
  };
}
