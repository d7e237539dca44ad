// Reads the installed sources, so it also fails after an install that skipped `postinstall`.
import { readText } from './projectFiles';

const readAndroidSource = (packageName: string, path: string) =>
  readText(`node_modules/${packageName}/android/src/main/java/${path}`);

test("the PDF library does not log a report's HTML", () => {
  const source = readAndroidSource('react-native-html-to-pdf', 'com/htmltopdf/HtmlToPdfModule.kt');

  expect(source).not.toMatch(/Log\..*\$\{?(options|htmlString)/);
});

test('the keychain library prompts on every read of the biometric item', () => {
  const source = readAndroidSource(
    'react-native-keychain',
    'com/oblador/keychain/cipherStorage/CipherStorageKeystoreAesGcm.kt',
  );

  expect(source).toContain('if (requiresAuth) throw UserNotAuthenticatedException()');
});

test('Notifee does not fall back to the legacy React Native host', () => {
  const source = readAndroidSource(
    '@notifee/react-native',
    'io/invertase/notifee/HeadlessTask.java',
  );

  expect(source).not.toContain('getMethod("getBridgelessEnabled")');
});
