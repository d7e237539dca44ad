import { hash } from 'node:crypto';
import * as fc from 'fast-check';
import {
  createCompleteStore,
  exportBackupBytes,
  listAttachmentFiles,
  restoreBackupBytes,
  verifyBackupBytes,
} from '../../../test/backup';
import { createFakeServices } from '../../../test/fakes/services';
import type { Bytes } from '../../platform/types';
import { MAX_ATTACHMENT_BYTES } from '../attachments/attachmentFiles';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { readEntries } from './entryReader';
import { createEntryWriter } from './entryWriter';
import { MAX_FRAME_LENGTH } from './frames';
import { MAX_BACKUP_BYTES, openBackupFile, type BackupKey } from './header';

type Entry = [name: string, text: string];

const SEEDED_RUNS = { seed: 2026, numRuns: 250 };

let target: Awaited<ReturnType<typeof createCompleteStore>>;
let validBytes: Bytes;
/** Each line keeps its line feed; the header has index 0. */
let validLines: string[];
let backupKey: BackupKey;
const validEntries: Entry[] = [];

const splitLines = (bytes: Bytes) => decodeUtf8(bytes).split(/(?<=\n)/);
const joinLines = (lines: string[]) => encodeUtf8(lines.join(''));
const createIndexArbitrary = (items: { length: number }) => fc.noBias(fc.nat(items.length - 1));

beforeAll(async () => {
  target = await createCompleteStore('Target');
  const source = await createCompleteStore('Source');
  validBytes = await exportBackupBytes(source);
  validLines = splitLines(validBytes);
  const { file, key } = await verifyBackupBytes(source.services, validBytes);
  backupKey = key;
  await readEntries(source.services, file, key, {
    onEntry: (name, content) => void validEntries.push([name, decodeUtf8(content)]),
  });
});

async function encryptEntries(entries: Entry[]) {
  const services = createFakeServices();
  const writer = await createEntryWriter(services, '/cache/backup', backupKey);
  for (const [index, [name, text]] of entries.entries()) {
    const writeEntry = index === entries.length - 1 ? writer.writeLastEntry : writer.writeEntry;
    await writeEntry(name, encodeUtf8(text));
  }
  return services.fileSystem.readBytes('/cache/backup');
}

function editEntry(entryName: string, editValue: (value) => unknown) {
  return validEntries.map(([name, text]): Entry => [
    name,
    name === entryName ? JSON.stringify(editValue(JSON.parse(text))) : text,
  ]);
}

function editFirstRecord(entryName: string, changes: object) {
  return editEntry(entryName, ([first, ...others]) => [{ ...first, ...changes }, ...others]);
}

/** Replaces a field of the header and recomputes its checksum. */
function editHeader(fieldIndex: number, value: string) {
  const text = validLines[0].split(' ').slice(0, -1).with(fieldIndex, value).join(' ');
  return joinLines(validLines.with(0, `${text} ${hash('sha256', text, 'base64')}\n`));
}

async function expectRefusal(bytes: Bytes, reason = 'damaged') {
  const { services } = target;
  const captureDevice = () =>
    [
      ...services.keyValueStorage.rows,
      services.keyStorage.key,
      ...listAttachmentFiles(services),
    ].join();
  const expectedDevice = captureDevice();

  await expect(restoreBackupBytes(target, bytes)).rejects.toMatchObject({ reason });

  expect(captureDevice()).toBe(expectedDevice);
}

async function expectRefusals<Value>(
  arbitrary: fc.Arbitrary<Value>,
  buildBytes: (value: Value) => Bytes | Promise<Bytes>,
) {
  await fc.assert(
    fc.asyncProperty(arbitrary, async value => expectRefusal(await buildBytes(value))),
    SEEDED_RUNS,
  );
}

test('accepts the unchanged entries, encrypted again', async () => {
  const { summary } = await verifyBackupBytes(
    createFakeServices(),
    await encryptEntries(validEntries),
  );

  expect(summary.profile.displayName).toBe('Source');
});

describe('refuses 250 seeded backups, with the data untouched, that have', () => {
  test('a flipped bit', async () => {
    await expectRefusals(fc.tuple(createIndexArbitrary(validBytes), fc.nat(7)), ([index, bit]) =>
      validBytes.with(index, validBytes[index] ^ (1 << bit)),
    );
  });

  test('a flipped bit in the header', async () => {
    await expectRefusals(fc.tuple(createIndexArbitrary(validLines[0]), fc.nat(7)), ([index, bit]) =>
      validBytes.with(index, validBytes[index] ^ (1 << bit)),
    );
  });

  test('a truncation', async () => {
    await expectRefusals(createIndexArbitrary(validBytes), length => validBytes.slice(0, length));
  });

  test('reordered frames', async () => {
    const [header, ...frames] = validLines;
    const reorderedFrames = fc
      .shuffledSubarray(frames, { minLength: frames.length })
      .filter(shuffled => shuffled.join() !== frames.join());

    await expectRefusals(reorderedFrames, lines => joinLines([header, ...lines]));
  });

  test('missing frames', async () => {
    const [header, ...frames] = validLines;

    await expectRefusals(fc.subarray(frames, { maxLength: frames.length - 1 }), lines =>
      joinLines([header, ...lines]),
    );
  });

  test('valid encryption around an invalid record field', async () => {
    const recordFields = validEntries
      .filter(([name]) => /\/\d{4}-\d\d$/.test(name))
      .flatMap(([name, text]) => Object.keys(JSON.parse(text)[0]).map(field => [name, field]));
    const invalidValue = fc.constantFrom<unknown>(0.5, 1e300, {}, [], ['text']);

    await expectRefusals(
      fc.tuple(fc.constantFrom(...recordFields), invalidValue),
      ([[name, field], value]) => encryptEntries(editFirstRecord(name, { [field]: value })),
    );
  });
});

test('refuses a truncation at each frame boundary', async () => {
  for (const lineCount of validLines.keys()) {
    await expectRefusal(joinLines(validLines.slice(0, lineCount)));
  }
});

test('refuses a frame from another backup with the same passphrase', async () => {
  const otherLines = splitLines(await exportBackupBytes(await createCompleteStore()));

  await expectRefusal(joinLines(validLines.with(1, otherLines[1])));
});

test.each(['\n', 'A'])('refuses %j after the last frame', async suffix => {
  await expectRefusal(joinLines([...validLines, suffix]));
});

test.each(['', '%PDF-1.7\n', '{"sales":[]}', 'SOBRA-BACKUP'])('refuses the file %j', async text => {
  await expectRefusal(encodeUtf8(text));
});

const omitEntry = (prefix: string) => validEntries.filter(([name]) => !name.startsWith(prefix));

const INVALID_CONTENTS: Record<string, () => Entry[]> = {
  'no profile': () => omitEntry('profile'),
  'a null profile': () => editEntry('profile', () => null),
  'no metadata': () => omitEntry('metadata'),
  'a repeated entry': () => [...validEntries, validEntries[0]],
  'a PIN': () => [...validEntries, ['security', '{}']],
  'text that is not JSON': () => [...omitEntry('channels'), ['channels', '[']],
  'an impossible date': () => editFirstRecord('sales/2026-09', { date: '2026-09-31' }),
  'a record in another month': () => editFirstRecord('sales/2026-09', { date: '2026-08-01' }),
  'a duplicate id': () => editEntry('withdrawals/2026-10', ([record]) => [record, record]),
  'a wrong netProfit': () => editFirstRecord('sales/2026-10', { netProfit: 1 }),
  'a refund of no sale': () => omitEntry('sales/2026-10'),
  'a refund without its expense': () => omitEntry('expenses/'),
  'a refund that differs from its expense': () => editFirstRecord('refunds/2026-10', { amount: 1 }),
  'an expense of no refund': () => editFirstRecord('expenses/2026-10', { refundId: 'removed' }),
  'a DAS payment under another month': () =>
    editEntry('dasPayments', payments => ({ '2026-01': payments['2026-08'] })),
  'a path outside the attachment directory': () =>
    editFirstRecord('refunds/2026-10', { attachmentPath: '../manifest' }),
  'an undeclared missing attachment': () => omitEntry('attachments/'),
  'an attachment of no refund': () => [...validEntries, ['attachments/extra', '%PDF-1.7']],
  'an attachment above 10 MB': () =>
    validEntries.map(([name, text]) => [
      name,
      name.startsWith('attachments/') ? 'a'.repeat(MAX_ATTACHMENT_BYTES + 1) : text,
    ]),
};

test.each(Object.entries(INVALID_CONTENTS))(
  'refuses valid encryption around %s',
  async (_name, buildEntries) => {
    await expectRefusal(await encryptEntries(buildEntries()));
  },
);

test('reports a newer format version', async () => {
  await expectRefusal(editHeader(1, '2'), 'newerVersion');
});

describe('limits', () => {
  test.each(['5000001', '0', '1.5', 'many'])(
    'the header check refuses an iteration count of %s',
    async count => {
      const services = createFakeServices();
      await services.fileSystem.writeBytes('/cache/backup', editHeader(2, count));

      await expect(openBackupFile(services, '/cache/backup')).rejects.toThrow(
        'iterationCount must be',
      );
    },
  );

  test('a file above 2 GB is refused unread', async () => {
    const services = createFakeServices();
    jest.spyOn(services.fileSystem, 'getSize').mockResolvedValue(MAX_BACKUP_BYTES + 1);

    await expect(openBackupFile(services, '/cache/absent')).rejects.toMatchObject({
      reason: 'damaged',
    });
  });

  test('a line above 1 MB is refused before it ends', async () => {
    const bytes = joinLines([validLines[0], 'A'.repeat(3 * MAX_FRAME_LENGTH)]);

    await expect(verifyBackupBytes(createFakeServices(), bytes)).rejects.toThrow('a frame exceeds');
  });
});
