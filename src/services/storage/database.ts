import type { StoredData } from '../../domain/storedData';
import type { Bytes, PlatformServices } from '../../platform/types';
import { createCipher, KEY_BYTE_COUNT, type Cipher } from '../crypto/cipher';
import { verifyCipher } from '../crypto/verifyCipher';
import { joinPartitions } from './partitions';
import { createSecureStore } from './secureStore';
import { EMPTY_SNAPSHOT, readSnapshot } from './snapshot';
import { createStorageEngine, type StorageEngine } from './storageEngine';

type StorageServices = Pick<PlatformServices, 'keyValueStorage' | 'keyStorage' | 'crypto'>;

export interface Database {
  /** The data as of opening; null when nothing is stored. */
  initialData: StoredData | null;
  engine: StorageEngine;
  /** Holds the data key, which also encrypts attachments. */
  cipher: Cipher;
}

interface ReplaceableDatabase {
  engine: Pick<StorageEngine, 'replace'>;
  cipher: Cipher;
}

async function loadCipher({ keyStorage, crypto }: StorageServices): Promise<Cipher> {
  const key = await keyStorage.readKey();
  if (key === null) {
    throw new Error('keyStorage holds no data key');
  }
  return createCipher(crypto, crypto.decodeBase64(key));
}

async function generateKey({ crypto }: StorageServices): Promise<Bytes> {
  await verifyCipher(crypto);
  return crypto.getRandomBytes(KEY_BYTE_COUNT);
}

/** Reads the key back, because rows written under a key that was not stored are lost. */
async function storeKey({ keyStorage, crypto }: StorageServices, keyBytes: Bytes): Promise<void> {
  const key = crypto.encodeBase64(keyBytes);
  await keyStorage.writeKey(key);
  if ((await keyStorage.readKey()) !== key) {
    throw new Error('keyStorage did not return the data key that was written');
  }
}

function createEmptyDatabase(services: StorageServices, cipher: Cipher): Database {
  return {
    initialData: null,
    engine: createStorageEngine(createSecureStore(services, cipher), EMPTY_SNAPSHOT),
    cipher,
  };
}

/** Loads and decrypts everything. When rows exist and cannot be read, it rejects without writing a row or a key. */
export async function openDatabase(services: StorageServices): Promise<Database> {
  const storedKeys = await services.keyValueStorage.getAllKeys();
  if (storedKeys.length === 0) {
    // The rows decide whether this is a first run, because the iOS Keychain keeps a key across reinstalls.
    const keyBytes = await generateKey(services);
    await storeKey(services, keyBytes);
    return createEmptyDatabase(services, await createCipher(services.crypto, keyBytes));
  }

  const cipher = await loadCipher(services);
  const secureStore = createSecureStore(services, cipher);
  const snapshot = await readSnapshot(secureStore);
  // Authentication proves that this app wrote the rows, so launch skips the schemas.
  const initialData = joinPartitions(snapshot.partitions) as StoredData;
  return { initialData, engine: createStorageEngine(secureStore, snapshot), cipher };
}

/**
 * Returns a database on which `engine.replace` overwrites unreadable data. When the stored key cannot be read, it uses
 * a new one. The read failure may be temporary, so the stored key stays in place until `engine.replace` runs.
 */
export async function openReplacementDatabase(
  services: StorageServices,
): Promise<ReplaceableDatabase> {
  const storedCipher = await loadCipher(services).catch(() => null);
  if (storedCipher) {
    return createEmptyDatabase(services, storedCipher);
  }

  const keyBytes = await generateKey(services);
  const cipher = await createCipher(services.crypto, keyBytes);
  const { engine } = createEmptyDatabase(services, cipher);
  return {
    cipher,
    engine: {
      async replace(data) {
        await storeKey(services, keyBytes);
        await engine.replace(data);
      },
    },
  };
}
