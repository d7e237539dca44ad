import { concatBytes, splitBytes } from '../bytes';
import { decodeJson, encodeJson } from './json';
import {
  buildManifestRow,
  buildRowKey,
  listRowKeys,
  MANIFEST_KEY,
  readManifest,
  type Manifest,
  type PartitionIndex,
} from './manifest';
import type { Partitions } from './partitions';
import { MAX_ROW_PLAINTEXT_BYTES, type Row, type SecureStore } from './secureStore';

/** Stored inside the manifest, because it changes together with a record and would add a row to that commit. */
const INLINE_PARTITION_NAME = 'backupStatus';

/** One committed state of the storage: each partition's value and the rows that hold it. */
export interface Snapshot {
  partitions: Partitions;
  index: PartitionIndex;
}

export const EMPTY_SNAPSHOT: Snapshot = { partitions: new Map(), index: {} };

function listLiveRowKeys(index: PartitionIndex): string[] {
  return Object.entries(index).flatMap(([name, location]) => listRowKeys(name, location));
}

export async function readSnapshot(secureStore: SecureStore): Promise<Snapshot> {
  const { partitions: index, inlineValues } = await readManifest(secureStore);
  const plaintexts = await secureStore.readRows(listLiveRowKeys(index));
  const partitions: Partitions = new Map(Object.entries(inlineValues));
  for (const [name, [, rowCount]] of Object.entries(index)) {
    const rows = plaintexts.splice(0, rowCount);
    partitions.set(name, decodeJson(rows.reduce((joined, row) => concatBytes([joined, row]))));
  }
  return { partitions, index };
}

export function hasChanges(previous: Partitions, next: Partitions): boolean {
  return (
    previous.size !== next.size ||
    Array.from(next.keys()).some(name => previous.get(name) !== next.get(name))
  );
}

/**
 * Writes the partitions whose reference differs from `previous`.
 * Row keys include `commitId` and the manifest goes last, so an interrupted write leaves `previous` intact.
 */
export async function writeSnapshot(
  secureStore: SecureStore,
  previous: Snapshot,
  partitions: Partitions,
  commitId: string,
): Promise<Snapshot> {
  const index: PartitionIndex = {};
  const inlineValues: Manifest['inlineValues'] = {};
  const rows: Row[] = [];
  partitions.forEach((value, name) => {
    if (name === INLINE_PARTITION_NAME) {
      inlineValues[name] = value;
      return;
    }
    const previousLocation = previous.index[name];
    if (previousLocation && previous.partitions.get(name) === value) {
      index[name] = previousLocation;
      return;
    }
    const chunks = splitBytes(encodeJson(value), MAX_ROW_PLAINTEXT_BYTES);
    index[name] = [commitId, chunks.length];
    chunks.forEach((plaintext, rowIndex) =>
      rows.push({ key: buildRowKey(name, commitId, rowIndex), plaintext }),
    );
  });

  await secureStore.writeRows([...rows, buildManifestRow({ partitions: index, inlineValues })]);
  return { partitions, index };
}

/** Lists the rows of `previous` that `next` no longer references. */
export function listReplacedRowKeys(previous: Snapshot, next: Snapshot): string[] {
  return Object.keys(previous.index).flatMap(name => {
    const location = previous.index[name];
    return location && location !== next.index[name] ? listRowKeys(name, location) : [];
  });
}

export async function removeUnreferencedRows(
  secureStore: SecureStore,
  snapshot: Snapshot,
): Promise<void> {
  const liveKeys = new Set(listLiveRowKeys(snapshot.index)).add(MANIFEST_KEY);
  const storedKeys = await secureStore.listKeys();
  await secureStore.removeRows(storedKeys.filter(key => !liveKeys.has(key)));
}
