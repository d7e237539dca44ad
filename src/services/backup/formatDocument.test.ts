import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  addRefundWithAttachment,
  createCompleteStore,
  TEST_PASSPHRASE,
} from '../../../test/backup';
import { nodeCrypto } from '../../../test/fakes/services';
import { listRecords } from '../../domain/collection';
import type { RootState } from '../../state/rootReducer';
import { exportBackup } from '../../state/thunks/backup';
import { splitIntoEntries } from './dataEntries';
import { decodeUtf8 } from '../utf8';

const DOCUMENT = readFileSync(join(__dirname, '../../../docs/backup-format.md'), 'utf8');
const ATTACHMENT = nodeCrypto.getRandomBytes(2_000_000);

const directory = mkdtempSync(join(tmpdir(), 'sobra-'));
let state: RootState;
let backupLines: string[];

function runScript(passphrase: string, outputDirectory: string) {
  return spawnSync(process.execPath, ['read-backup.mjs', 'backup', outputDirectory], {
    cwd: directory,
    input: passphrase,
  });
}

const readEntry = (entryName: string) => readFileSync(join(directory, 'output', entryName));

beforeAll(async () => {
  const { store, services } = await createCompleteStore();
  await addRefundWithAttachment(store, ATTACHMENT);
  const { file } = await store.dispatch(exportBackup({ passphrase: TEST_PASSPHRASE }));
  const bytes = await services.fileSystem.readBytes(file.path);
  state = store.getState();
  backupLines = decodeUtf8(bytes).split('\n');

  writeFileSync(join(directory, 'backup'), bytes);
  writeFileSync(join(directory, 'read-backup.mjs'), DOCUMENT.match(/```js\n(.*?)```/s)![1]);
  runScript(`${TEST_PASSPHRASE}\n`, 'output');
});

afterAll(() => rmSync(directory, { recursive: true }));

test('the documented script reads every record', () => {
  const { security, backupStatus, session, _persist, ...data } = state;
  const expectedEntries = splitIntoEntries(data);

  const actualEntries = [...expectedEntries.keys()].map(name => [
    name,
    JSON.parse(readEntry(name).toString()),
  ]);

  expect(actualEntries).toEqual([...expectedEntries]);
});

test('the documented script reads an attachment of several frames', () => {
  const { attachmentPath } = listRecords(state.refunds).at(-1)!;

  expect(readEntry(`attachments/${attachmentPath}`).equals(ATTACHMENT)).toBe(true);
});

test('the documented script fails on a wrong passphrase', () => {
  expect(runScript('wrong passphrase', 'unused').status).toBe(1);
});

test('a backup holds no PIN', () => {
  expect(() => readEntry('security')).toThrow('ENOENT');
});

test('the header states version 1 and 600,000 iterations', () => {
  expect(backupLines[0]).toMatch(/^SOBRA-BACKUP 1 600000 /);
});

test('no frame exceeds 1,000,000 characters', () => {
  expect(Math.max(...backupLines.map(line => line.length))).toBeLessThanOrEqual(1_000_000);
});
