import { createContext, useContext } from 'react';
import type { Database } from '../services/storage/database';

/** What restore and erase need. Unlike the store, it also exists on the recovery screen. */
export interface AppSession {
  /** Null when the stored data failed to load. */
  database: Database | null;
  /** Discards the store and loads the stored data again, as a launch does. */
  restartApp(options?: { isUnlocked: boolean }): void;
}

export const AppSessionContext = createContext<AppSession | null>(null);

export function useAppSession(): AppSession {
  const session = useContext(AppSessionContext);
  if (!session) {
    throw new Error('useAppSession requires an AppSessionContext provider');
  }
  return session;
}
