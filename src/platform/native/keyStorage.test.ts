import { items, library as keychain } from '../../../test/native/mocks/keychain';
import { keyStorage } from './keyStorage';

jest.mock(
  'react-native-keychain',
  () => jest.requireActual('../../../test/native/mocks/keychain').library,
);

const SERVICES = ['br.com.sobra.data-key.primary', 'br.com.sobra.data-key.secondary'];
const KEYSTORE_ERROR = new Error('Authentication tag verification failed');

const listStoredKeys = () => SERVICES.map(service => items.get(service)?.password);

test('writes two device-only copies that need no authentication', async () => {
  await keyStorage.writeKey('key');

  expect(keychain.setGenericPassword.mock.calls).toEqual(
    SERVICES.map(service => [
      'sobra',
      'key',
      {
        service,
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    ]),
  );
});

test('rejects a write that cannot be read back', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keyStorage.writeKey('key')).rejects.toThrow('did not return the key');
});

test('resolves null when no key exists', async () => {
  expect(await keyStorage.readKey()).toBeNull();
});

describe('with a stored key', () => {
  beforeEach(async () => {
    await keyStorage.writeKey('key');
    keychain.setGenericPassword.mockClear();
  });

  test('retries a failed read without rewriting anything', async () => {
    keychain.getGenericPassword.mockRejectedValueOnce(KEYSTORE_ERROR);

    expect(await keyStorage.readKey()).toBe('key');
    expect(keychain.setGenericPassword).not.toHaveBeenCalled();
  });

  test.each(SERVICES)('restores a missing %s from the other copy', async service => {
    items.delete(service);

    await keyStorage.readKey();

    expect(listStoredKeys()).toEqual(['key', 'key']);
  });

  test.each(SERVICES)('returns the key although %s stays unreadable', async failingService => {
    keychain.getGenericPassword.mockImplementation(async ({ service }) =>
      service === failingService ? Promise.reject(KEYSTORE_ERROR) : items.get(service),
    );

    expect(await keyStorage.readKey()).toBe('key');
  });

  test('rejects when one copy is missing and the other is unreadable', async () => {
    keychain.getGenericPassword.mockResolvedValueOnce(false).mockRejectedValue(KEYSTORE_ERROR);

    await expect(keyStorage.readKey()).rejects.toBe(KEYSTORE_ERROR);
  });

  test('leaves no copy of the old key after an interrupted replacement', async () => {
    const storeItem = keychain.setGenericPassword.getMockImplementation();
    keychain.setGenericPassword.mockImplementationOnce(storeItem).mockRejectedValue(KEYSTORE_ERROR);

    await expect(keyStorage.writeKey('new key')).rejects.toBe(KEYSTORE_ERROR);

    expect(listStoredKeys()).toEqual(['new key', undefined]);
  });

  test('deletes both copies', async () => {
    await keyStorage.deleteKey();

    expect(items.size).toBe(0);
  });
});
