import type { StoredData } from '../../domain/storedData';
import type { PlatformServices } from '../../platform/types';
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

async function loadCipher({ keyStorage, crypto }: StorageServices): Promise<Cipher> {
  const key = await keyStorage.readKey();
  if (key === null) {
    throw new Error('keyStorage holds no data key');
  }
  return createCipher(crypto, crypto.decodeBase64(key));
}

async function generateCipher(services: StorageServices): Promise<Cipher> {
  const { keyStorage, crypto } = services;
  await verifyCipher(crypto);
  await keyStorage.writeKey(crypto.encodeBase64(crypto.getRandomBytes(KEY_BYTE_COUNT)));
  return loadCipher(services);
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
    return createEmptyDatabase(services, await generateCipher(services));
  }

  const cipher = await loadCipher(services);
  const secureStore = createSecureStore(services, cipher);
  const snapshot = await readSnapshot(secureStore);
  // Authentication proves that this app wrote the rows, so launch skips the schemas.
  const initialData = joinPartitions(snapshot.partitions) as StoredData;
  return { initialData, engine: createStorageEngine(secureStore, snapshot), cipher };
}

/**
 * Returns a database on which `engine.replace` overwrites unreadable data. It generates a key when the stored one
 * cannot be read, so call it only after the owner has confirmed the replacement.
 */
export async function openReplacementDatabase(services: StorageServices): Promise<Database> {
  return createEmptyDatabase(
    services,
    await loadCipher(services).catch(() => generateCipher(services)),
  );
}
