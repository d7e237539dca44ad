import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyStorage } from '../types';

/** The key is stored twice because, on Android, a failed read can make the library regenerate that service's Keystore key. */
const SERVICES = ['br.com.sobra.data-key.primary', 'br.com.sobra.data-key.secondary'];
const USERNAME = 'sobra';
/** The Android Keystore fails intermittently on some devices. */
const MAX_READ_ATTEMPTS = 3;

async function readCopy(service: string): Promise<string | null> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (attempt === MAX_READ_ATTEMPTS) {
        throw error;
      }
    }
  }
}

async function writeCopy(service: string, key: string): Promise<void> {
  await setGenericPassword(USERNAME, key, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if ((await readCopy(service)) !== key) {
    throw new Error(`service ${service} did not return the key that was written to it`);
  }
}

/** Reads both copies and rewrites a missing or unreadable one from the other. */
async function readKey(): Promise<string | null> {
  let key: string | null = null;
  const servicesToRepair: string[] = [];
  const errors: unknown[] = [];

  for (const service of SERVICES) {
    const copy = await readCopy(service).catch((error: unknown) => {
      errors.push(error);
      return null;
    });
    key ??= copy;
    if (copy === null) {
      servicesToRepair.push(service);
    }
  }

  if (key !== null) {
    // A failed repair does not prevent the launch; the next one repeats it.
    await Promise.allSettled(servicesToRepair.map(service => writeCopy(service, key)));
  } else if (errors.length > 0) {
    throw errors[0];
  }
  return key;
}

async function deleteKey(): Promise<void> {
  for (const service of SERVICES) {
    await resetGenericPassword({ service });
  }
}

async function writeKey(key: string): Promise<void> {
  // Deleting first means that an interrupted write cannot leave two different keys.
  await deleteKey();
  for (const service of SERVICES) {
    await writeCopy(service, key);
  }
}

export const keyStorage: KeyStorage = { readKey, writeKey, deleteKey };
