import { TextInput } from 'react-native';
import { toLocalNoon } from '../../src/domain/dates';
import type { Appearance, Biometrics, Clock, PlatformServices } from '../../src/platform/types';
import type { PreviewOptions } from '../previewOptions';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserCrypto } from './crypto';
import { documents, pdfRenderer } from './documents';
import { fileSystem } from './fileSystem';
import { notifications } from './notifications';
import { keyStorage, keyValueStorage } from './storage';

/** With `today`, the clock starts at noon of that date and keeps running. */
function createClock({ today }: PreviewOptions): Clock {
  const offsetMs = today ? toLocalNoon(today).getTime() - Date.now() : 0;
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

function createAppearance({ theme, fontScale }: PreviewOptions): Appearance {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  return {
    getColorScheme: () => ((theme ? theme === 'dark' : darkQuery.matches) ? 'dark' : 'light'),
    getFontScale: () => Number(fontScale ?? 1),
    subscribe(listener) {
      darkQuery.addEventListener('change', listener);
      return () => darkQuery.removeEventListener('change', listener);
    },
    setColorScheme() {},
  };
}

function createBiometrics({ biometrics }: PreviewOptions): Biometrics {
  return {
    getAvailableType: async () => (biometrics === 'on' ? 'fingerprint' : null),
    enable: async ({ title }) => confirm(title),
    authenticate: async ({ title }) => (confirm(title) ? 'success' : 'failure'),
    disable: async () => {},
  };
}

export function createBrowserServices(options: PreviewOptions): PlatformServices {
  return {
    keyValueStorage,
    keyStorage,
    crypto: browserCrypto,
    biometrics: createBiometrics(options),
    fileSystem,
    documents,
    pdfRenderer,
    notifications,
    clock: createClock(options),
    locale: {
      getLanguageTags: () => (options.language ? [options.language] : navigator.languages),
    },
    appearance: createAppearance(options),
    haptics: { triggerFeedback() {} },
    splashScreen: { hide() {} },
    DatePicker: BrowserDatePicker,
    HtmlView: BrowserHtmlView,
    SheetTextInput: TextInput,
  };
}
