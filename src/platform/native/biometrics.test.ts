import { AppState } from 'react-native';
import { items, library as keychain } from '../../../test/native/mocks/keychain';
import { biometrics } from './biometrics';

jest.mock(
  'react-native-keychain',
  () => jest.requireActual('../../../test/native/mocks/keychain').library,
);

const SERVICE = 'br.com.sobra.biometrics';
const PROMPT = { title: 'Desbloquear o Sobra', cancelLabel: 'Usar PIN' };
const PROMPT_OPTIONS = {
  service: SERVICE,
  accessControl: 'BiometryCurrentSet',
  authenticationPrompt: { title: 'Desbloquear o Sobra', cancel: 'Usar PIN' },
};

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('getAvailableType', () => {
  test.each([
    ['Fingerprint', 'fingerprint'],
    ['TouchID', 'fingerprint'],
    ['Face', 'face'],
    ['FaceID', 'face'],
    [null, null],
  ])('maps %s to %s', async (libraryType, expected) => {
    keychain.getSupportedBiometryType.mockResolvedValue(libraryType);

    expect(await biometrics.getAvailableType()).toBe(expected);
  });

  test('resolves null on an error', async () => {
    keychain.getSupportedBiometryType.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

    expect(await biometrics.getAvailableType()).toBeNull();
  });
});

describe('enable', () => {
  test('stores a device-only item that needs the current biometrics', async () => {
    expect(await biometrics.enable(PROMPT)).toBe(true);
    expect(keychain.setGenericPassword).toHaveBeenCalledWith('sobra', 'enabled', {
      ...PROMPT_OPTIONS,
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
    });
  });

  test('resolves false on cancellation', async () => {
    keychain.setGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await biometrics.enable(PROMPT)).toBe(false);
  });

  test('resolves false when the library selects a storage without authentication', async () => {
    keychain.setGenericPassword.mockResolvedValue({ storage: 'KeystoreAESGCM_NoAuth' });

    expect(await biometrics.enable(PROMPT)).toBe(false);
  });
});

describe('authenticate', () => {
  beforeEach(() => biometrics.enable(PROMPT));

  test('succeeds after a prompt with the given labels', async () => {
    expect(await biometrics.authenticate(PROMPT)).toBe('success');
    expect(keychain.getGenericPassword).toHaveBeenCalledWith(PROMPT_OPTIONS);
  });

  test.each([
    ['E_AUTH_CANCELED', 'failure'],
    ['E_BIOMETRIC_LOCKOUT', 'failure'],
    ['E_AUTH_ERROR', 'failure'],
    ['E_AUTH_INVALIDATED', 'invalidated'],
    ['E_INTERNAL_ERROR', 'invalidated'],
  ])('maps %s to %s', async (code, expected) => {
    keychain.getGenericPassword.mockRejectedValue({ code });

    expect(await biometrics.authenticate(PROMPT)).toBe(expected);
  });

  test('reports a deleted item as invalidated', async () => {
    await biometrics.disable();

    expect(await biometrics.authenticate(PROMPT)).toBe('invalidated');
  });

  test.each([
    ['another value', { password: 'other', storage: 'KeystoreAESGCM' }],
    ['no authentication', { password: 'enabled', storage: 'KeystoreAESGCM_NoAuth' }],
  ])('refuses an item with %s', async (_description, item) => {
    items.set(SERVICE, item);

    expect(await biometrics.authenticate(PROMPT)).toBe('invalidated');
  });

  test('prompts once for overlapping calls', async () => {
    await Promise.all([biometrics.authenticate(PROMPT), biometrics.authenticate(PROMPT)]);

    expect(keychain.getGenericPassword).toHaveBeenCalledTimes(1);
  });

  test('prompts only after the app becomes active', async () => {
    AppState.currentState = 'background';

    const result = biometrics.authenticate(PROMPT);
    await new Promise(resolve => setTimeout(resolve));
    expect(keychain.getGenericPassword).not.toHaveBeenCalled();

    AppState.listeners.forEach(listener => listener('active'));
    expect(await result).toBe('success');
  });
});
