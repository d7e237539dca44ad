// Stands in for react-native-nitro-modules, with the native objects of react-native-quick-crypto that the app reaches.
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2Sync,
  randomFillSync,
} from 'node:crypto';

const toArrayBuffer = (buffer: Buffer) => new Uint8Array(buffer).buffer;

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
  const create = isCipher ? createCipheriv : createDecipheriv;
  const cipher = create(cipherType, Buffer.from(cipherKey), Buffer.from(iv));
  return {
    setAAD: data => cipher.setAAD(Buffer.from(data)),
    setAuthTag: tag => cipher.setAuthTag(Buffer.from(tag)),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
    update: data => toArrayBuffer(cipher.update(Buffer.from(data))),
    final: () => toArrayBuffer(cipher.final()),
  };
}

function createKeyHandle() {
  let key: ArrayBuffer;
  return {
    init(_keyType, keyData) {
      key = keyData;
      return true;
    },
    exportKey: () => key,
    getSymmetricKeySize: () => key.byteLength,
  };
}

function createHasher() {
  let hash;
  return {
    createHash(algorithm) {
      hash = createHash(algorithm);
    },
    update: data => hash.update(Buffer.from(data)),
    digest: () => toArrayBuffer(hash.digest()),
  };
}

async function deriveKey(password, salt, iterationCount, byteCount, digest) {
  return toArrayBuffer(
    pbkdf2Sync(Buffer.from(password), Buffer.from(salt), iterationCount, byteCount, digest),
  );
}

const FACTORIES = {
  CipherFactory: () => ({ createCipher }),
  Hash: createHasher,
  KeyObjectHandle: createKeyHandle,
  Pbkdf2: () => ({ pbkdf2: deriveKey }),
  Random: () => ({ randomFillSync }),
};

export const NitroModules = { createHybridObject: (name: string) => FACTORIES[name]?.() ?? {} };
