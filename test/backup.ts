import { listRecords } from '../src/domain/collection';
import type { Bytes } from '../src/platform/types';
import { readAttachment } from '../src/services/attachments/attachmentFiles';
import { openBackupFile } from '../src/services/backup/header';
import { applyBackup } from '../src/services/backup/applyBackup';
import { verifyBackup } from '../src/services/backup/verifyBackup';
import { openDatabase, type Database } from '../src/services/storage/database';
import { decodeUtf8, encodeUtf8 } from '../src/services/utf8';
import type { AppStore } from '../src/state/store';
import { exportBackup } from '../src/state/thunks/backup';
import { commitLedgerChanges } from '../src/state/thunks/ledger';
import { storeAttachment } from '../src/state/thunks/refunds';
import {
  buildExpense,
  buildRefund,
  buildSale,
  buildWithdrawal,
  type DataOverrides,
} from './builders';
import type { FakeServices } from './fakes/services';
import { createTestStore } from './store';

export const TEST_PASSPHRASE = 'pão de queijo';

interface TestApp {
  services: FakeServices;
  store: AppStore;
  database: Database;
}

/** Builds data with a value in every stored field. */
function buildCompleteData(displayName: string): DataOverrides {
  const sale = buildSale({ description: 'Capa 6,1" azul 📱', unitCost: 12_00, channelId: 'pix' });
  const noRevenue = { withInvoice: 0, withoutInvoice: 0 };
  return {
    profile: { displayName },
    sales: [buildSale({ date: '2026-09-02', unitCost: null }), sale],
    expenses: [buildExpense({ note: 'Fita adesiva' })],
    refunds: [buildRefund({ saleId: sale.id })],
    withdrawals: [buildWithdrawal()],
    dasPayments: { '2026-08': { id: '2026-08', amount: 82_05, paidOn: '2026-09-18' } },
    priorRevenue: {
      '2026-01': {
        id: '2026-01',
        revenue: {
          resale: { withInvoice: 500_00, withoutInvoice: 900_00 },
          manufacturing: noRevenue,
          service: noRevenue,
        },
      },
    },
    lastImport: {
      date: '2026-10-01',
      fileName: 'vendas.csv',
      addedSaleIds: [sale.id],
      addedRefundIds: [],
      changedSales: [],
      replacedPriorRevenue: [],
    },
    alertLog: [
      { id: 'alert', kind: 'dasDue', period: '2026-08', shownAt: '2026-09-18T12:00:00.000Z' },
    ],
  };
}

export async function addRefundWithAttachment(
  store: AppStore,
  content: Bytes,
  refund = buildRefund(),
) {
  const fields = await store.dispatch(
    storeAttachment({ name: 'nota.pdf', mimeType: 'application/pdf', content }),
  );
  await store.dispatch(commitLedgerChanges({ refunds: { added: [{ ...refund, ...fields }] } }));
}

/** Opens a store that holds every record type and one attachment. */
export async function createCompleteStore(displayName = 'Conceição & Filhos') {
  const app = await createTestStore(buildCompleteData(displayName));
  await addRefundWithAttachment(app.store, encodeUtf8(`%PDF-1.7 ${displayName}`));
  return app;
}

export async function exportBackupBytes(
  { store, services }: TestApp,
  passphrase = TEST_PASSPHRASE,
) {
  const { file } = await store.dispatch(exportBackup({ passphrase, iterationCount: 1 }));
  return services.fileSystem.readBytes(file.path);
}

export async function verifyBackupBytes(
  services: FakeServices,
  bytes: Bytes,
  passphrase = TEST_PASSPHRASE,
) {
  const path = `${services.fileSystem.cacheDirectory}/picked`;
  services.fileSystem.files.set(path, bytes);
  return verifyBackup(services, await openBackupFile(services, path), passphrase);
}

/** Restores without keeping a PIN. `database` is null on the recovery screen. */
export async function restoreBackupBytes(
  { services, database }: { services: FakeServices; database: Database | null },
  bytes: Bytes,
) {
  await applyBackup(services, await verifyBackupBytes(services, bytes), { database });
}

/** Returns the stored data, or null when there is none. Each attachment's text replaces its path, which is random. */
export async function readStoredData(services: FakeServices) {
  const { initialData, cipher } = await openDatabase(services);
  if (!initialData) {
    return null;
  }
  const refunds = await Promise.all(
    listRecords(initialData.refunds).map(async ({ attachmentPath, ...refund }) => ({
      ...refund,
      attachmentText:
        attachmentPath &&
        (await readAttachment(services.fileSystem, cipher, attachmentPath).then(
          decodeUtf8,
          () => null,
        )),
    })),
  );
  return { ...initialData, refunds };
}

/** `readStoredData` without the fields that stay on a device. */
export async function readPortableData(services: FakeServices) {
  const { security, backupStatus, ...portableData } = (await readStoredData(services))!;
  return portableData;
}

export function listAttachmentFiles(services: FakeServices) {
  return [...services.fileSystem.files.keys()].filter(path => path.includes('/attachments/'));
}
