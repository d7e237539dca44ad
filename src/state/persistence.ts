import type { PersistConfig, PersistState } from 'redux-persist';
import type { StoredData } from '../domain/storedData';
import type { Database } from '../services/storage/database';
import { STORED_FIELDS, type RootState } from './rootReducer';

const RETRY_INTERVAL_MS = 3_000;

interface Persistence {
  /** redux-persist's types omit its `deserialize` option. */
  config: PersistConfig<RootState> & { deserialize: false };
  /** Resolves whether the staged data is stored. A failure schedules a retry. */
  commit(): Promise<boolean>;
  /** Cancels the scheduled retry, and any that a write in flight would schedule. */
  stopRetrying(): void;
}

/** Connects redux-persist to `database`, and calls `onOutcomeChange` when writes begin or cease to fail. */
export function createPersistence(
  { initialData, engine }: Database,
  onOutcomeChange: (isStored: boolean) => void,
): Persistence {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let wasStored = true;

  function stopRetrying(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  async function commitStagedData(): Promise<boolean> {
    const isStored = await engine.commit().then(
      () => true,
      () => false,
    );
    clearTimeout(retryTimer);
    if (!isStored && !isStopped) {
      retryTimer = setTimeout(commitStagedData, RETRY_INTERVAL_MS);
    }
    if (isStored !== wasStored) {
      wasStored = isStored;
      onOutcomeChange(isStored);
    }
    return isStored;
  }

  const storage = {
    getItem: async () => initialData ?? undefined,
    // redux-persist passes the same mutable object on each call; the rest pattern copies it.
    async setItem(_key: string, { _persist, ...data }: StoredData & { _persist: PersistState }) {
      // Storage stays empty until setup completes.
      if (data.profile) {
        engine.stage(data);
        await commitStagedData();
      }
    },
    removeItem: () => engine.erase(),
  };

  return {
    // With a timeout, redux-persist would write the initial state over data that is slow to load.
    config: {
      key: 'root',
      storage,
      whitelist: STORED_FIELDS,
      serialize: false,
      deserialize: false,
      timeout: 0,
    },
    commit: commitStagedData,
    stopRetrying,
  };
}
