// Covers the launch tasks and the adapters that are too small for a test file of their own.
import notifee from '@notifee/react-native';
import { viewDocument } from '@react-native-documents/viewer';
import { Appearance, Dimensions, Platform } from 'react-native';
import { hide } from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeServices } from './createNativeServices';
import { removePickerCopies } from './documentPicker';
import { IosDatePicker } from './IosDatePicker';
import { removeTemporaryPdfs } from './pdfRenderer';

jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock('@notifee/react-native', () => ({ onBackgroundEvent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./biometrics', () => ({}));
jest.mock('./crypto', () => ({}));
jest.mock('./documentPicker', () => ({ removePickerCopies: jest.fn() }));
jest.mock('./fileSystem', () => ({}));
jest.mock('./HtmlView', () => ({}));
jest.mock('./keyStorage', () => ({}));
jest.mock('./keyValueStorage', () => ({}));
jest.mock('./pdfRenderer', () => ({ removeTemporaryPdfs: jest.fn() }));

const FILE = { path: '/caches/sobra/1/nota #2.xml', mimeType: 'text/xml' };
const FILE_URI = 'file:///caches/sobra/1/nota%20%232.xml';

const services = createNativeServices();

test('registers the background notification handler', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test("removes the previous process's temporary files", () => {
  expect(removePickerCopies).toHaveBeenCalledTimes(1);
  expect(removeTemporaryPdfs).toHaveBeenCalledTimes(1);
});

test("selects the platform's date picker", () => {
  expect(services.DatePicker).toBe(
    Platform.select({ android: AndroidDatePicker, ios: IosDatePicker }),
  );
});

test('lists the language tags in order of preference', () => {
  expect(services.locale.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

test('fades the splash screen out', () => {
  services.splashScreen.hide();

  expect(hide).toHaveBeenCalledWith({ fade: true });
});

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('maps %s feedback to %s', (type, expected) => {
  services.haptics.triggerFeedback(type);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});

describe('viewFile', () => {
  const { viewFile } = services.documents;

  test('opens an encoded file URI', async () => {
    expect(await viewFile(FILE)).toBe('opened');
    expect(viewDocument).toHaveBeenLastCalledWith({
      uri: FILE_URI,
      mimeType: 'text/xml',
      headerTitle: 'nota #2.xml',
    });
  });

  test('reports that no app opens the type', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    expect(await viewFile(FILE)).toBe('noViewer');
  });

  test('rejects on any other error', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(viewFile(FILE)).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('shareFile', () => {
  const { shareFile } = services.documents;

  test('shares a typed file URI and allows cancellation', async () => {
    await shareFile(FILE);

    expect(Share.open).toHaveBeenLastCalledWith({
      url: FILE_URI,
      type: 'text/xml',
      failOnCancel: false,
    });
  });

  test('rejects on an error', async () => {
    Share.open.mockRejectedValueOnce(new Error('activityError'));

    await expect(shareFile(FILE)).rejects.toThrow('activityError');
  });
});

describe('appearance', () => {
  const { getColorScheme, getFontScale, setColorScheme, subscribe } = services.appearance;

  function setFontScale(fontScale: number) {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  }

  test.each([
    ['dark', 'dark'],
    ['light', 'light'],
    [null, 'light'],
  ])('reads the system scheme %s as %s', (systemScheme, expected) => {
    jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(systemScheme);

    expect(getColorScheme()).toBe(expected);
  });

  test.each([
    ['dark', 'dark'],
    ['system', 'auto'],
  ])('applies the preference %s as %s', (preference, expected) => {
    const setSystemScheme = jest.spyOn(Appearance, 'setColorScheme');

    setColorScheme(preference);

    expect(setSystemScheme).toHaveBeenLastCalledWith(expected);
  });

  test('reports text size changes until unsubscribed', () => {
    const fontScales: number[] = [];
    const unsubscribe = subscribe(() => fontScales.push(getFontScale()));

    setFontScale(1.3);
    unsubscribe();
    setFontScale(1.5);

    expect(fontScales).toEqual([1.3]);
  });
});
