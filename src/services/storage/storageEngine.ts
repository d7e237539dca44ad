import type { StoredData } from '../../domain/storedData';
import { generateId } from '../ids';
import { splitIntoPartitions } from './partitions';
import type { SecureStore } from './secureStore';
import {
  hasChanges,
  listReplacedRowKeys,
  removeUnreferencedRows,
  writeSnapshot,
  type Snapshot,
} from './snapshot';

const COMMIT_ID_LENGTH = 8;

/** Runs one operation at a time. Each one takes effect whole or not at all. */
export interface StorageEngine {
  /** Sets the data that the next `commit` writes. */
  stage(data: StoredData): void;
  /** Resolves once the latest staged data is stored. After a rejection the data stays staged. */
  commit(): Promise<void>;
  /** Stores `data` in place of everything. On success the engine rejects later writes, and the app must restart. */
  replace(data: StoredData): Promise<void>;
  /** Removes every row. On success the engine rejects later writes, and the app must restart. */
  erase(): Promise<void>;
}

export function createStorageEngine(
  secureStore: SecureStore,
  loadedSnapshot: Snapshot,
): StorageEngine {
  let snapshot = loadedSnapshot;
  let stagedData: StoredData | null = null;
  /** True until the first commit, and after a failed cleanup. */
  let mayHaveOrphanRows = true;
  /** A write that rejects may still have taken effect, so the stored data can differ from `snapshot`. */
  let hasUnconfirmedWrite = false;
  let isClosed = false;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queue.then(operation);
    queue = Promise.allSettled([result]);
    return result;
  }

  async function writeData(data: StoredData): Promise<void> {
    if (isClosed) {
      throw new Error('the storage engine accepts no write after replace or erase');
    }
    const partitions = splitIntoPartitions(data, snapshot.partitions);
    if (!hasUnconfirmedWrite && !hasChanges(snapshot.partitions, partitions)) {
      return;
    }

    const previous = snapshot;
    const needsScan = mayHaveOrphanRows || hasUnconfirmedWrite;
    hasUnconfirmedWrite = true;
    snapshot = await writeSnapshot(
      secureStore,
      previous,
      partitions,
      generateId().slice(0, COMMIT_ID_LENGTH),
    );
    hasUnconfirmedWrite = false;

    // The data is committed, whether or not the cleanup succeeds.
    const [cleanup] = await Promise.allSettled([
      needsScan
        ? removeUnreferencedRows(secureStore, snapshot)
        : secureStore.removeRows(listReplacedRowKeys(previous, snapshot)),
    ]);
    mayHaveOrphanRows = cleanup.status === 'rejected';
  }

  function closeEngine(): void {
    isClosed = true;
    stagedData = null;
  }

  return {
    stage(data) {
      stagedData = data;
    },

    commit: () =>
      enqueueOperation(async () => {
        const data = stagedData;
        if (!data) {
          return;
        }
        await writeData(data);
        if (stagedData === data) {
          stagedData = null;
        }
      }),

    replace: data =>
      enqueueOperation(async () => {
        await writeData(data);
        closeEngine();
      }),

    erase: () =>
      enqueueOperation(async () => {
        await secureStore.clearRows();
        closeEngine();
      }),
  };
}
