import { buildRefund } from '../../../test/builders';
import { listFilePaths, PDF_CONTENT } from '../../../test/refundFixtures';
import { createTestStore, openStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import type { Refund } from '../../domain/records';
import { getStoredAttachment, type Attachment } from '../../services/attachments/attachment';
import { decodeUtf8 } from '../../services/utf8';
import type { AppStore } from '../store';
import { copyAttachmentToCache, deleteRefund, saveRefund, storeAttachment } from './refunds';

const RECEIPT = { name: 'nota.pdf', mimeType: 'application/pdf', content: PDF_CONTENT } as const;

async function saveWithAttachment(store: AppStore, attachment: Attachment, previous?: Refund) {
  const fields = await store.dispatch(storeAttachment(attachment));
  await store.dispatch(saveRefund(buildRefund(fields), previous));
  return listRecords(store.getState().refunds)[0];
}

async function createStoreWithReceipt() {
  const { store, services } = await createTestStore();
  const refund = await saveWithAttachment(store, RECEIPT);
  const [filePath] = listFilePaths(services);
  return { store, services, refund, filePath, attachment: getStoredAttachment(refund)! };
}

describe('saveRefund', () => {
  test('moves the expense with an edited refund', async () => {
    const refund = buildRefund();
    const { store } = await createTestStore({ refunds: [refund] });

    await store.dispatch(saveRefund({ ...refund, date: '2026-09-30', amount: 70_00 }, refund));

    expect(listRecords(store.getState().expenses)).toMatchObject([
      { category: 'refunds', refundId: refund.id, date: '2026-09-30', amount: 70_00 },
    ]);
  });

  test('keeps the file of an unchanged attachment', async () => {
    const { store, services, refund, filePath, attachment } = await createStoreWithReceipt();

    await saveWithAttachment(store, attachment, refund);

    expect(listFilePaths(services)).toEqual([filePath]);
  });

  test('keeps only the new file of a replaced attachment', async () => {
    const { store, services, refund } = await createStoreWithReceipt();

    const { attachmentPath } = await saveWithAttachment(store, RECEIPT, refund);

    expect(listFilePaths(services)).toEqual([`/documents/attachments/${attachmentPath}`]);
  });

  test('deletes the file of a removed attachment', async () => {
    const { store, services, refund } = await createStoreWithReceipt();

    await store.dispatch(saveRefund(buildRefund(), refund));

    expect(listFilePaths(services)).toEqual([]);
  });

  test('restarts with the previous file when a replacement is not stored', async () => {
    const { store, services, refund, filePath } = await createStoreWithReceipt();
    jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

    await saveWithAttachment(store, RECEIPT, refund);
    const { store: restartedStore } = await openStore(services);

    expect(listRecords(restartedStore.getState().refunds)).toEqual([refund]);
    expect(listFilePaths(services)).toEqual([filePath]);
  });
});

describe('storeAttachment', () => {
  test('encrypts the file', async () => {
    const { services, filePath } = await createStoreWithReceipt();

    expect(decodeUtf8(await services.fileSystem.readBytes(filePath))).not.toContain('Comprovante');
  });

  test('removes the partial file of a failed write', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.fileSystem, 'writeBytes').mockImplementation(async (path, bytes) => {
      services.fileSystem.files.set(path, bytes.slice(0, 8));
      throw new Error('ENOSPC');
    });

    await expect(store.dispatch(storeAttachment(RECEIPT))).rejects.toThrow('ENOSPC');

    expect(listFilePaths(services)).toEqual([]);
  });
});

describe('deleteRefund', () => {
  test('keeps the file until the deletion is stored', async () => {
    const { store, services, refund, filePath } = await createStoreWithReceipt();
    jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await store.dispatch(deleteRefund(refund))).toBe(false);

    expect(listFilePaths(services)).toEqual([filePath]);
  });
});

describe('copyAttachmentToCache', () => {
  test('decrypts a stored file after a restart', async () => {
    const { services, attachment } = await createStoreWithReceipt();
    const { store } = await openStore(services);

    const file = await store.dispatch(copyAttachmentToCache(attachment));

    expect([...(await services.fileSystem.readBytes(file!.path))]).toEqual([...PDF_CONTENT]);
  });

  test.each([
    ['Devolução 12.10.PDF', 'Devolucao-12-10.pdf'],
    ['foto.png', 'foto.pdf'],
    ['../../nota', 'nota.pdf'],
  ])('names the copy of the PDF %s as %s', async (name, expectedName) => {
    const { store } = await createTestStore();

    const file = await store.dispatch(copyAttachmentToCache({ ...RECEIPT, name }));

    expect(file!.path.split('/')).toEqual(['', 'cache', expect.any(String), expectedName]);
  });
});
