import type { StoredData } from '../../domain/storedData';
import { generateId } from '../ids';
import { splitIntoPartitions } from './partitions';
import type { SecureStore } from './secureStore';
import { removeUnreferencedRows, writeSnapshot, type Snapshot } from './snapshot';

const COMMIT_ID_LENGTH = 8;

/** Runs one operation at a time. Each one either takes effect whole or rejects with the stored data unchanged. */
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
    const previous = snapshot;
    snapshot = await writeSnapshot(
      secureStore,
      previous,
      splitIntoPartitions(data),
      generateId().slice(0, COMMIT_ID_LENGTH),
    );
    if (snapshot !== previous) {
      // The data is committed. If the cleanup fails, the next commit repeats it.
      await Promise.allSettled([removeUnreferencedRows(secureStore, snapshot)]);
    }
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
