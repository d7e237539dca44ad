// Runs the library's own JavaScript, with Node's OpenSSL in place of its native objects.
import { createHash, pbkdf2Sync } from 'node:crypto';
import { createCipher } from '../../services/crypto/cipher';
import { verifyCipher } from '../../services/crypto/verifyCipher';
import { crypto } from './crypto';

jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('../../../test/native/mocks/nitroModules'),
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/mocks/base64'),
);

/** Returns the bytes of `text` as a view into the middle of a longer buffer. */
const createView = (text: string) => new Uint8Array(Buffer.from(`<${text}>`)).subarray(1, -1);

test('passes the AES-GCM known-answer check', async () => {
  await expect(verifyCipher(crypto)).resolves.toBeUndefined();
});

test('rejects a message with other associated data', async () => {
  const cipher = await createCipher(crypto, crypto.getRandomBytes(32));
  const message = await cipher.encrypt(createView('sale'), 'first');

  await expect(cipher.decrypt(message, 'second')).rejects.toThrow('unable to authenticate');
});

test('imports a key from a view', async () => {
  const keyBytes = createView('k'.repeat(32));
  const message = await (await createCipher(crypto, keyBytes)).encrypt(createView('sale'), 'row');

  const plaintext = await (await createCipher(crypto, keyBytes.slice())).decrypt(message, 'row');

  expect(String(Buffer.from(plaintext))).toBe('sale');
});

test('derives PBKDF2 bits from views', async () => {
  const key = await crypto.subtle.importKey('raw', createView('senha'), { name: 'PBKDF2' }, false, [
    'deriveBits',
  ]);
  const params = { name: 'PBKDF2', hash: 'SHA-256', salt: createView('salt'), iterations: 10 };

  const bits = await crypto.subtle.deriveBits(params, key, 256);

  expect(Buffer.from(bits)).toEqual(pbkdf2Sync('senha', 'salt', 10, 32, 'sha256'));
});

test('hashes a view', async () => {
  const digest = await crypto.subtle.digest('SHA-256', createView('1234'));

  expect(Buffer.from(digest)).toEqual(createHash('sha256').update('1234').digest());
});

test('returns new random bytes on each call', () => {
  expect(crypto.getRandomBytes(12)).not.toEqual(crypto.getRandomBytes(12));
});
