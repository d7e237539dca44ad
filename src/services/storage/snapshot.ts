import { concatBytes, splitBytes } from '../bytes';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import {
  buildManifestRow,
  buildRowKey,
  listRowKeys,
  MANIFEST_KEY,
  readPartitionIndex,
  type PartitionIndex,
} from './manifest';
import type { Partitions } from './partitions';
import { MAX_ROW_PLAINTEXT_BYTES, type Row, type SecureStore } from './secureStore';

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
  const index = await readPartitionIndex(secureStore);
  const plaintexts = await secureStore.readRows(listLiveRowKeys(index));
  const partitions: Partitions = new Map();
  for (const [name, [, rowCount]] of Object.entries(index)) {
    partitions.set(name, JSON.parse(decodeUtf8(concatBytes(plaintexts.splice(0, rowCount)))));
  }
  return { partitions, index };
}

/**
 * Writes the partitions whose reference differs from `previous`, and returns `previous` when there is no change.
 * Row keys include `commitId` and the manifest goes last, so an interrupted write leaves `previous` intact.
 */
export async function writeSnapshot(
  secureStore: SecureStore,
  previous: Snapshot,
  partitions: Partitions,
  commitId: string,
): Promise<Snapshot> {
  const index: PartitionIndex = {};
  const rows: Row[] = [];
  partitions.forEach((value, name) => {
    const previousLocation = previous.index[name];
    if (previousLocation && previous.partitions.get(name) === value) {
      index[name] = previousLocation;
      return;
    }
    const chunks = splitBytes(encodeUtf8(JSON.stringify(value)), MAX_ROW_PLAINTEXT_BYTES);
    index[name] = [commitId, chunks.length];
    chunks.forEach((plaintext, rowIndex) =>
      rows.push({ key: buildRowKey(name, commitId, rowIndex), plaintext }),
    );
  });

  if (rows.length === 0 && partitions.size === previous.partitions.size) {
    return previous;
  }
  await secureStore.writeRows([...rows, buildManifestRow(index)]);
  return { partitions, index };
}

export async function removeUnreferencedRows(
  secureStore: SecureStore,
  snapshot: Snapshot,
): Promise<void> {
  const liveKeys = new Set(listLiveRowKeys(snapshot.index)).add(MANIFEST_KEY);
  const storedKeys = await secureStore.listKeys();
  await secureStore.removeRows(storedKeys.filter(key => !liveKeys.has(key)));
}
