import type { PlatformServices } from '../../platform/types';
import { removeOrphanAttachments } from '../attachments/attachmentDirectory';
import { clearCache } from '../files/cache';
import type { StorageEngine } from './storageEngine';

/**
 * Removes records, attachments, cached files, keys and notifications. `engine` is null when the data failed to load.
 * Clearing the rows is the commit point: a rejection means that nothing was erased, and the next launch
 * removes or replaces whatever a later step left.
 */
export async function eraseAllData(
  services: PlatformServices,
  engine: StorageEngine | null,
): Promise<void> {
  await (engine ? engine.erase() : services.keyValueStorage.clear());
  await Promise.allSettled([
    removeOrphanAttachments(services.fileSystem, []),
    clearCache(services.fileSystem),
    services.keyStorage.deleteKey(),
    services.biometrics.disable(),
    services.notifications.cancelAll(),
  ]);
}
