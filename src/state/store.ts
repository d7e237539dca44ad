import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { toIsoDate } from '../domain/dates';
import type { PlatformServices } from '../platform/types';
import type { Database } from '../services/storage/database';
import { trackFirstChange } from './listeners/trackFirstChange';
import { createPersistence } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { todayChanged, writeSettled } from './slices/session';

interface ThunkContext {
  services: PlatformServices;
  database: Database;
  /** Writes the current state now and resolves whether it is stored. After a failure the state is kept and retried. */
  commit(): Promise<boolean>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Stops persisting, when another store takes this one's place. */
  dispose(): void;
}

/** Resolves a store that already holds the data of `database`. */
export async function createAppStore(
  services: PlatformServices,
  database: Database,
): Promise<AppStore> {
  const persistence = createPersistence(database, isStored =>
    store.dispatch(writeSettled({ isStored })),
  );
  const context: ThunkContext = {
    services,
    database,
    commit() {
      // `flush` stages synchronously, and its promise resolves even when the write fails.
      persistor.flush();
      return persistence.commit();
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistence.config, rootReducer),
    // The two development checks walk every record on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor: Persistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  persistor.flush();
  store.dispatch(todayChanged(toIsoDate(services.clock.getNow())));
  trackFirstChange(store);

  return {
    ...(store as Omit<AppStore, 'dispose'>),
    dispose() {
      persistor.pause();
      persistence.stopRetrying();
    },
  };
}
