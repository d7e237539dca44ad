import { hash } from 'node:crypto';
import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { addRefundWithAttachment, TEST_PASSPHRASE } from '../../../test/backup';
import { createDiskFileSystem } from '../../../test/fakes/diskFileSystem';
import { createFakeServices } from '../../../test/fakes/services';
import { createTestStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import { exportBackup } from '../../state/thunks/backup';
import { listAttachmentPaths } from '../attachments/attachmentDirectory';
import { MAX_ATTACHMENT_BYTES, readAttachment } from '../attachments/attachmentFiles';
import { openDatabase } from '../storage/database';
import { eraseAllData } from '../storage/eraseAllData';
import { openBackupFile } from './header';
import { applyBackup } from './applyBackup';
import { verifyBackup } from './verifyBackup';

const ATTACHMENT_COUNT = 10;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

const rootDirectory = mkdtempSync(join(tmpdir(), 'sobra-'));
const services = { ...createFakeServices(), fileSystem: createDiskFileSystem(rootDirectory) };
const expectedHashes: string[] = [];
const retainedBytesByPhase: Record<string, number> = {};

function measureLiveBytes() {
  // The second collection waits for the first one to release its buffers.
  collectGarbage();
  collectGarbage();
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
}

/** Returns a progress listener that records the memory retained when `phase` reaches its last attachment. */
function createMemoryProbe(phase: string) {
  const baseline = measureLiveBytes();
  return (fraction: number) => {
    if (fraction > 0.99) {
      retainedBytesByPhase[phase] ??= measureLiveBytes() - baseline;
    }
  };
}

beforeAll(async () => {
  const { store, database } = await createTestStore({}, services);
  for (let index = 0; index < ATTACHMENT_COUNT; index += 1) {
    const content = services.crypto.getRandomBytes(MAX_ATTACHMENT_BYTES);
    expectedHashes.push(hash('sha256', content));
    await addRefundWithAttachment(store, content);
  }

  const { file } = await store.dispatch(
    exportBackup({
      passphrase: TEST_PASSPHRASE,
      iterationCount: 1,
      onProgress: createMemoryProbe('export'),
    }),
  );
  const savedPath = join(rootDirectory, 'saved');
  renameSync(file.path, savedPath);
  await eraseAllData(services, database.engine);

  const savedFile = await openBackupFile(services, savedPath);
  const backup = await verifyBackup(
    services,
    savedFile,
    TEST_PASSPHRASE,
    createMemoryProbe('verify'),
  );
  await applyBackup(services, backup, {
    database: await openDatabase(services),
    onProgress: createMemoryProbe('restore'),
  });
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test('export, erase and restore give ten byte-identical attachments of 10 MB', async () => {
  const { initialData, cipher } = await openDatabase(services);

  const hashes = [];
  for (const path of listAttachmentPaths(listRecords(initialData!.refunds))) {
    hashes.push(hash('sha256', await readAttachment(services.fileSystem, cipher, path)));
  }

  expect(hashes).toEqual(expectedHashes);
});

test.each(['export', 'verify', 'restore'])(
  '%s retains less than two attachments in memory',
  phase => {
    expect(retainedBytesByPhase[phase]).toBeLessThan(2 * MAX_ATTACHMENT_BYTES);
  },
);
