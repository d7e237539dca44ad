import {
  addRefundWithAttachment,
  createCompleteStore,
  exportBackupBytes,
  listAttachmentFiles,
  readStoredData,
  restoreBackupBytes,
} from '../../../test/backup';
import { buildRefund } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { cloneServices, FAULT_MODES, injectFault } from '../../../test/faultInjection';
import { openStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import { deleteRefund, saveRefund, storeAttachment } from '../../state/thunks/refunds';
import { deleteSale, editSale } from '../../state/thunks/sales';
import { encodeUtf8 } from '../utf8';
import { eraseAllData } from './eraseAllData';

type App = Awaited<ReturnType<typeof openStore>>;
type Operation = (app: App) => Promise<unknown>;
type FaultMode = (typeof FAULT_MODES)[number];

const NEW_REFUND = buildRefund({ date: '2026-08-03' });
const NEW_CONTENT = encodeUtf8('%PDF-1.7 new');

let seededServices: FakeServices;
let backupBytes: Uint8Array<ArrayBuffer>;

beforeAll(async () => {
  seededServices = (await createCompleteStore('Before')).services;
  const source = await createCompleteStore('After');
  await addRefundWithAttachment(source.store, NEW_CONTENT);
  backupBytes = await exportBackupBytes(source);
});

const getLastSale = ({ store }: App) => listRecords(store.getState().sales).at(-1)!;
const getLastRefund = ({ store }: App) => listRecords(store.getState().refunds).at(-1)!;

const OPERATIONS: Record<string, Operation> = {
  'moving a refunded sale to another month': app =>
    app.store.dispatch(editSale(getLastSale(app), { date: '2026-07-01', hasInvoice: true })),
  'saving a refund with an attachment': app =>
    addRefundWithAttachment(app.store, NEW_CONTENT, NEW_REFUND),
  'replacing an attachment': async app => {
    const refund = getLastRefund(app);
    const fields = await app.store.dispatch(
      storeAttachment({ name: 'nova.pdf', mimeType: 'application/pdf', content: NEW_CONTENT }),
    );
    await app.store.dispatch(saveRefund({ ...refund, ...fields }, refund));
  },
  'deleting a sale with its refund': app => app.store.dispatch(deleteSale(getLastSale(app))),
  'deleting a refund with its attachment': app =>
    app.store.dispatch(deleteRefund(getLastRefund(app))),
  'restoring over loaded data': app => restoreBackupBytes(app, backupBytes),
  'erasing loaded data': app => eraseAllData(app.services, app.database.engine),
  'erasing from the recovery screen': app => eraseAllData(app.services, null),
  'restoring from the recovery screen': ({ services }) =>
    restoreBackupBytes({ services, database: null }, backupBytes),
};

/** Runs `operation` on a copy of `initialServices` with one fault, restarts, and returns what the app then holds. */
async function runWithFault(
  initialServices: FakeServices,
  operation: Operation,
  mode: FaultMode,
  faultIndex: number,
) {
  const app = await openStore(await cloneServices(initialServices));
  const { callNames, disableFault } = injectFault(app.services, mode, faultIndex);
  await Promise.allSettled([operation(app)]);
  const callCount = callNames.length;
  app.store.dispose();
  disableFault();

  await openStore(app.services);
  const state = {
    data: await readStoredData(app.services),
    fileCount: listAttachmentFiles(app.services).length,
  };
  return { state, callCount };
}

async function expectAtomicOperation(
  initialServices: FakeServices,
  operation: Operation,
  mode: FaultMode,
) {
  const before = await runWithFault(initialServices, async () => {}, mode, Infinity);
  const after = await runWithFault(initialServices, operation, mode, Infinity);
  expect(after.state).not.toEqual(before.state);

  for (let faultIndex = 0; faultIndex < after.callCount; faultIndex += 1) {
    const { state } = await runWithFault(initialServices, operation, mode, faultIndex);
    expect([before.state, after.state]).toContainEqual(state);
  }
}

describe.each(FAULT_MODES)(
  'a %s in each call in turn leaves the state from before or after',
  mode => {
    test.each(Object.entries(OPERATIONS))('%s', async (_name, operation) => {
      await expectAtomicOperation(seededServices, operation, mode);
    });

    test('restoring on a new install', async () => {
      await expectAtomicOperation(
        createFakeServices(),
        app => restoreBackupBytes(app, backupBytes),
        mode,
      );
    });
  },
);

test.each(FAULT_MODES)(
  'after a %s in each call in turn, a restore without the data key can be repeated',
  async mode => {
    const keylessServices = await cloneServices(seededServices);
    await keylessServices.keyStorage.deleteKey();

    async function restoreTwice(faultIndex: number) {
      const services = await cloneServices(keylessServices);
      const { callNames, disableFault } = injectFault(services, mode, faultIndex);
      await Promise.allSettled([restoreBackupBytes({ services, database: null }, backupBytes)]);
      const callCount = callNames.length;
      disableFault();
      await restoreBackupBytes({ services, database: null }, backupBytes);
      return { data: await readStoredData(services), callCount };
    }

    const expected = await restoreTwice(Infinity);
    for (let faultIndex = 0; faultIndex < expected.callCount; faultIndex += 1) {
      expect((await restoreTwice(faultIndex)).data).toEqual(expected.data);
    }
  },
);
