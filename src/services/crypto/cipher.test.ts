import { nodeCrypto } from '../../../test/fakes/services';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { CIPHER_OVERHEAD, createCipher, KEY_BYTE_COUNT } from './cipher';
import { verifyCipher } from './verifyCipher';

const PLAINTEXT = encodeUtf8('Conceição');

const createRandomCipher = () =>
  createCipher(nodeCrypto, nodeCrypto.getRandomBytes(KEY_BYTE_COUNT));

test('decrypts its own message', async () => {
  const cipher = await createRandomCipher();
  const message = await cipher.encrypt(PLAINTEXT, 'row');

  expect(decodeUtf8(await cipher.decrypt(message, 'row'))).toBe('Conceição');
});

test('uses a new nonce for each message', async () => {
  const cipher = await createRandomCipher();

  expect(await cipher.encrypt(PLAINTEXT, 'row')).not.toEqual(
    await cipher.encrypt(PLAINTEXT, 'row'),
  );
});

test('rejects other associated data', async () => {
  const cipher = await createRandomCipher();
  const message = await cipher.encrypt(PLAINTEXT, 'row');

  await expect(cipher.decrypt(message, 'other')).rejects.toMatchObject({ name: 'OperationError' });
});

test('rejects a change to any byte', async () => {
  const cipher = await createRandomCipher();
  const message = await cipher.encrypt(PLAINTEXT, 'row');

  for (const [index, byte] of message.entries()) {
    await expect(cipher.decrypt(message.with(index, byte ^ 1), 'row')).rejects.toMatchObject({
      name: 'OperationError',
    });
  }
});

test('rejects a message too short for a full tag', async () => {
  const cipher = await createRandomCipher();

  await expect(cipher.decrypt(new Uint8Array(CIPHER_OVERHEAD - 1), 'row')).rejects.toThrow(
    RangeError,
  );
});

test('rejects a 128-bit key', async () => {
  await expect(createCipher(nodeCrypto, new Uint8Array(16))).rejects.toThrow(RangeError);
});

test("verifyCipher rejects a provider that ignores a view's offset", async () => {
  const { subtle } = nodeCrypto;
  const faultySubtle = {
    importKey: subtle.importKey.bind(subtle),
    decrypt: subtle.decrypt.bind(subtle),
    encrypt: (params, key, data) => subtle.encrypt(params, key, new Uint8Array(data.buffer)),
  };

  await expect(verifyCipher({ ...nodeCrypto, subtle: faultySubtle })).rejects.toThrow(
    'known-answer',
  );
});
