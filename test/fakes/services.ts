import { randomBytes, webcrypto } from 'node:crypto';
import type { BiometryType, CryptoProvider } from '../../src/platform/types';
import { createFakeDocuments } from './documents';
import { createFakeFileSystem } from './fileSystem';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeNotifications } from './notifications';

export const TEST_TODAY = '2026-10-14';

export const nodeCrypto: CryptoProvider = {
  subtle: webcrypto.subtle,
  getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  encodeBase64: bytes =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
  decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
};

function createFakeKeyStorage() {
  const keyStorage = {
    key: null as string | null,
    readKey: async (): Promise<string | null> => keyStorage.key,
    async writeKey(key: string) {
      keyStorage.key = key;
    },
    async deleteKey() {
      keyStorage.key = null;
    },
  };
  return keyStorage;
}

/** A clock that stands still at 10:00 local time on `today` until it is advanced or set. */
function createFakeClock(today: string) {
  let now = new Date(`${today}T10:00:00`);
  return {
    getNow: () => now,
    setNow(localTimestamp: string) {
      now = new Date(localTimestamp);
    },
    advanceTime(durationMs: number) {
      now = new Date(now.getTime() + durationMs);
    },
  };
}

/** A device without biometrics until `availableType` is set. */
function createFakeBiometrics() {
  const biometrics = {
    availableType: null as BiometryType | null,
    nextResult: 'success' as 'success' | 'failure' | 'invalidated',
    isEnabled: false,
    promptCount: 0,
    getAvailableType: async (): Promise<BiometryType | null> => biometrics.availableType,
    async enable(): Promise<boolean> {
      biometrics.isEnabled =
        biometrics.availableType !== null && biometrics.nextResult !== 'failure';
      return biometrics.isEnabled;
    },
    async authenticate(): Promise<'success' | 'failure' | 'invalidated'> {
      biometrics.promptCount += 1;
      return biometrics.nextResult;
    },
    async disable() {
      biometrics.isEnabled = false;
    },
  };
  return biometrics;
}

/** Every platform service apart from the components, which `renderApp` adds. It imports no React Native code. */
export function createFakeServices({ today = TEST_TODAY, languageTag = 'en-US' } = {}) {
  const clock = createFakeClock(today);
  const fileSystem = createFakeFileSystem();
  const renderedHtml: string[] = [];
  const feedbackTypes: string[] = [];
  return {
    clock,
    fileSystem,
    crypto: nodeCrypto,
    keyValueStorage: createFakeKeyValueStorage(),
    keyStorage: createFakeKeyStorage(),
    biometrics: createFakeBiometrics(),
    documents: createFakeDocuments(fileSystem),
    notifications: createFakeNotifications(clock),
    pdfRenderer: {
      renderedHtml,
      async renderPdf(html: string, outputPath: string) {
        renderedHtml.push(html);
        await fileSystem.writeBytes(outputPath, new TextEncoder().encode('%PDF-1.7'));
      },
    },
    locale: { getLanguageTags: () => [languageTag] },
    appearance: {
      getColorScheme: () => 'light' as const,
      getFontScale: () => 1,
      subscribe: () => () => {},
      setColorScheme() {},
    },
    haptics: {
      feedbackTypes,
      triggerFeedback(type: string) {
        feedbackTypes.push(type);
      },
    },
    splashScreen: { hide() {} },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
