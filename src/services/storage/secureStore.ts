import type { Bytes, PlatformServices } from '../../platform/types';
import { CIPHER_OVERHEAD, type Cipher } from '../crypto/cipher';

/** Some Android devices cannot read a row above 1 MB. */
const MAX_ROW_LENGTH = 512_000;
/** The plaintext that fits `MAX_ROW_LENGTH` after encryption and base64. */
export const MAX_ROW_PLAINTEXT_BYTES = (MAX_ROW_LENGTH / 4) * 3 - CIPHER_OVERHEAD;
/** SQLite on Android 11 and earlier binds at most 999 variables. */
const MAX_KEYS_PER_CALL = 800;

export interface Row {
  key: string;
  plaintext: Bytes;
}

/** Key-value storage whose values are encrypted, with the row key as associated data. */
export interface SecureStore {
  /** Returns the plaintexts in the order of `keys`. Rejects if a row is missing or fails authentication. */
  readRows(keys: readonly string[]): Promise<Bytes[]>;
  /** Writes `rows` in order, in one transaction per `MAX_KEYS_PER_CALL` rows. */
  writeRows(rows: readonly Row[]): Promise<void>;
  removeRows(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<string[]>;
  clearRows(): Promise<void>;
}

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += MAX_KEYS_PER_CALL) {
    batches.push(items.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

export function createSecureStore(
  { keyValueStorage, crypto }: Pick<PlatformServices, 'keyValueStorage' | 'crypto'>,
  cipher: Cipher,
): SecureStore {
  async function decryptRow(key: string, value: string | null | undefined): Promise<Bytes> {
    if (!value) {
      throw new Error(`row ${key} is missing from storage`);
    }
    return cipher.decrypt(crypto.decodeBase64(value), key);
  }

  async function encryptRow({ key, plaintext }: Row): Promise<[string, string]> {
    return [key, crypto.encodeBase64(await cipher.encrypt(plaintext, key))];
  }

  return {
    async readRows(keys) {
      const plaintexts: Bytes[] = [];
      for (const batch of splitIntoBatches(keys)) {
        const values = await keyValueStorage.getMany(batch);
        plaintexts.push(...(await Promise.all(batch.map(key => decryptRow(key, values[key])))));
      }
      return plaintexts;
    },

    async writeRows(rows) {
      for (const batch of splitIntoBatches(rows)) {
        await keyValueStorage.setMany(Object.fromEntries(await Promise.all(batch.map(encryptRow))));
      }
    },

    async removeRows(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await keyValueStorage.removeMany(batch);
      }
    },

    listKeys: () => keyValueStorage.getAllKeys(),
    clearRows: () => keyValueStorage.clear(),
  };
}
