import { listRecords } from '../domain/collection';
import type { PlatformServices } from '../platform/types';
import { removeOrphanAttachments } from '../services/attachments/attachmentDirectory';
import { clearCache } from '../services/files/cache';
import { openDatabase, type Database } from '../services/storage/database';
import { createAppStore, type AppStore } from './store';

/** Loads the stored data into a new store and removes unreferenced files. Rejects, changing nothing, when the data cannot be read. */
export async function launchStore(
  services: PlatformServices,
): Promise<{ store: AppStore; database: Database }> {
  const database = await openDatabase(services);
  const store = await createAppStore(services, database);
  // A failed cleanup does not prevent the launch; the next one repeats it.
  await Promise.allSettled([
    clearCache(services.fileSystem),
    removeOrphanAttachments(services.fileSystem, listRecords(store.getState().refunds)),
  ]);
  return { store, database };
}
