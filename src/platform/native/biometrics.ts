// The library has no plain prompt, so authentication reads a sentinel item that biometrics protect.
import { AppState } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import type { BiometricPrompt, Biometrics } from '../types';
import { hasErrorCode } from './errorCode';

type Authentication = ReturnType<Biometrics['authenticate']>;

const SERVICE = 'br.com.sobra.biometrics';
const USERNAME = 'sobra';
const SENTINEL = 'enabled';
const FINGERPRINT_TYPES = [BIOMETRY_TYPE.FINGERPRINT, BIOMETRY_TYPE.TOUCH_ID];
/** Any other storage would return the sentinel without a prompt. */
const PROTECTED_STORAGE_TYPES = [STORAGE_TYPE.AES_GCM, 'keychain'];
/** The codes of an item that no longer decrypts, as after Android's screen lock is removed and set again. */
const INVALID_ITEM_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INTERNAL_ERROR,
];

let pendingAuthentication: Authentication | null = null;

function buildOptions({ title, cancelLabel }: BiometricPrompt): GetOptions {
  return {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

/** A prompt requested in the background never settles on Android, and blocks every later keychain call. */
function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function readSentinel(prompt: BiometricPrompt): Authentication {
  await waitUntilActive();
  try {
    const item = await getGenericPassword(buildOptions(prompt));
    const isValid =
      item && item.password === SENTINEL && PROTECTED_STORAGE_TYPES.includes(item.storage);
    return isValid ? 'success' : 'invalidated';
  } catch (error) {
    return INVALID_ITEM_CODES.some(code => hasErrorCode(error, code)) ? 'invalidated' : 'failure';
  }
}

async function deleteSentinel(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export const biometrics: Biometrics = {
  async getAvailableType() {
    const type = await getSupportedBiometryType().catch(() => null);
    if (!type) {
      return null;
    }
    return FINGERPRINT_TYPES.includes(type) ? 'fingerprint' : 'face';
  },

  async enable(prompt) {
    try {
      // Android would otherwise reuse an invalidated Keystore key.
      await deleteSentinel();
      const result = await setGenericPassword(USERNAME, SENTINEL, {
        ...buildOptions(prompt),
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
      return result && PROTECTED_STORAGE_TYPES.includes(result.storage);
    } catch {
      return false;
    }
  },

  authenticate(prompt) {
    // The library queues calls, so a second one would prompt again after the unlock.
    pendingAuthentication ??= readSentinel(prompt).finally(() => {
      pendingAuthentication = null;
    });
    return pendingAuthentication;
  },

  disable: deleteSentinel,
};
