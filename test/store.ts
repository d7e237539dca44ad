import { createPinCredential } from '../src/services/crypto/pin';
import { openDatabase } from '../src/services/storage/database';
import { launchStore } from '../src/state/launch';
import type { AppStore } from '../src/state/store';
import { buildStoredData, type DataOverrides } from './builders';
import { createFakeServices, type FakeServices } from './fakes/services';

export const TEST_PIN = '1234';

const openStores: AppStore[] = [];
afterEach(() => openStores.splice(0).forEach(store => store.dispose()));

/** Stores `overrides` on `services`, encrypted and protected by `TEST_PIN`. */
export async function seedStorage(services: FakeServices, overrides: DataOverrides = {}) {
  const credential = await createPinCredential(services.crypto, TEST_PIN);
  const security = {
    ...credential,
    biometricEnabled: false,
    failedAttempts: 0,
    ...overrides.security,
  };
  const { engine } = await openDatabase(services);
  await engine.replace(buildStoredData({ ...overrides, security }));
  services.keyValueStorage.writes.length = 0;
}

/** Opens the real store on what `services` holds, as a launch does. */
export async function openStore(services: FakeServices) {
  const { store, database } = await launchStore(services);
  openStores.push(store);
  return { store, database, services };
}

export async function createTestStore(
  overrides: DataOverrides = {},
  services = createFakeServices(),
) {
  await seedStorage(services, overrides);
  return openStore(services);
}
