import { strFromU8, unzipSync } from 'fflate';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DARK_COLORS, GRADIENTS, LIGHT_COLORS } from '../../src/theme/colors';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { listAttributes, parseXml, readJson, readText, readXml } from './projectFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const NOTIFEE_ARCHIVE_PATH =
  'node_modules/@notifee/react-native/android/libs/app/notifee/core/202108261754/core-202108261754.aar';

const packageManifest = readJson('package.json');
const buildScript = readText('android/app/build.gradle');
const activitySource = readText('android/app/src/main/java/br/com/sobra/MainActivity.kt');
const mainManifest = readXml('android/app/src/main/AndroidManifest.xml');
const [application] = listAttributes(mainManifest, 'application');

function readLibraryManifests() {
  const sourceManifests = Object.keys(packageManifest.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readXml);
  const notifeeFiles = unzipSync(readFileSync(NOTIFEE_ARCHIVE_PATH));
  return [...sourceManifests, parseXml(strFromU8(notifeeFiles['AndroidManifest.xml']))];
}

/** Drops the package, which a library's manifest may leave implicit. */
const getSimpleName = (element: Record<string, string>) =>
  element['android:name'].split('.').at(-1);

/** Applies `tools:node="remove"` to the app's and the npm packages' elements, as the manifest merger does. */
function mergeElements(buildType: string, tagName: string) {
  const buildTypeManifest = readXml(`android/app/src/${buildType}/AndroidManifest.xml`);
  const elements = [buildTypeManifest, mainManifest, ...readLibraryManifests()].flatMap(manifest =>
    listAttributes(manifest, tagName),
  );
  const removedNames = elements
    .filter(element => element['tools:node'] === 'remove')
    .map(getSimpleName);
  return elements.filter(element => !removedNames.includes(getSimpleName(element)));
}

function listPermissions(buildType: string) {
  const names = mergeElements(buildType, 'uses-permission').map(getSimpleName);
  return [...new Set(names)].sort();
}

function readColors(directory: string) {
  const elements = readXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`).getElementsByTagName(
    'color',
  );
  return Object.fromEntries(
    Array.from(elements, color => [color.getAttribute('name'), color.textContent]),
  );
}

describe('privacy', () => {
  test('a release has no INTERNET or other unused permission', () => {
    expect(listPermissions('release')).toEqual([
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('a debug build can reach Metro', () => {
    expect(listPermissions('debug')).toContain('INTERNET');
  });

  test('backup is off', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', tagName => {
    const rules = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);

    expect(listAttributes(rules.getElementsByTagName(tagName)[0], 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
    );
  });

  test.each([
    ['MetricsOptOut', 'true'],
    ['EnableSafeBrowsing', 'false'],
  ])("WebView's %s is %s", (name, value) => {
    expect(listAttributes(mainManifest, 'meta-data')).toContainEqual({
      'android:name': `android.webkit.WebView.${name}`,
      'android:value': value,
    });
  });

  test('the app switcher gets no screenshot', () => {
    expect(activitySource).toMatch(/super\.onCreate\(\w+\)\s+hideContentFromRecents\(\)/);
    expect(activitySource).toMatch(
      /setRecentsScreenshotEnabled\(false\)\s+} else {\s+.*FLAG_SECURE/,
    );
  });
});

describe('libraries', () => {
  test("only the document viewer's provider has the fileprovider authority", () => {
    const providers = mergeElements('release', 'provider').filter(
      provider => provider['android:authorities'] === '${applicationId}.fileprovider',
    );

    expect(providers).toMatchObject([{ 'android:name': '.DocumentViewerFileProvider' }]);
  });

  test("Notifee's local Maven repository is declared", () => {
    const [, directory] = readText('android/build.gradle').match(/uri\("\$rootDir\/(.+)"\)/);

    expect(readdirSync(join('android', directory, 'app/notifee'))).toEqual(['core']);
  });

  test('the fragment factory and the splash screen are set before super.onCreate', () => {
    expect(activitySource).toMatch(
      /= RNScreensFragmentFactory\(\).*RNBootSplash\.init.*super\.onCreate/s,
    );
  });

  test.each([
    'newArchEnabled=true',
    'hermesEnabled=true',
    'edgeToEdgeEnabled=true',
    'android.builtInKotlin=false',
    'android.newDsl=false',
  ])('Gradle has %s', property => {
    expect(readText('android/gradle.properties').split(/\r?\n/)).toContain(property);
  });
});

describe('identity', () => {
  test('the identifier is br.com.sobra', () => {
    expect(buildScript).toContain('applicationId "br.com.sobra"');
  });

  test('the version is that of package.json', () => {
    expect(buildScript).toContain(`versionName "${packageManifest.version}"`);
  });

  test('the activity starts the registered component', () => {
    expect(activitySource).toContain(
      `getMainComponentName(): String = "${readJson('app.json').name}"`,
    );
  });

  test('a release is never signed with the debug key', () => {
    expect(buildScript).toMatch(
      /release {\s+signingConfig = signingConfigs\.findByName\("release"\)\n/,
    );
  });

  test.each(['keystore.properties', '*.jks', '*.keystore'])('Git ignores %s', pattern => {
    expect(readText('.gitignore').split(/\r?\n/)).toContain(pattern);
  });
});

describe('resources', () => {
  const xmlPaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true }).filter(path =>
    path.endsWith('.xml'),
  );

  test.each(xmlPaths)('%s is well formed', path => {
    expect(() => readXml(join(RESOURCE_DIRECTORY, path))).not.toThrow();
  });

  test.each(Object.values(FONT_FAMILIES))('%s is an asset', fontFamily => {
    const [, directory] = buildScript.match(/assets\.srcDirs \+= "(.+)"/);

    expect(readdirSync(join('android/app', directory, 'fonts'))).toContain(`${fontFamily}.ttf`);
  });

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])('every image exists at %s', density => {
    expect(readdirSync(`${RESOURCE_DIRECTORY}/mipmap-${density}`)).toEqual(['ic_launcher.png']);
    expect(readdirSync(`${RESOURCE_DIRECTORY}/drawable-${density}`)).toEqual([
      'ic_launcher_foreground.png',
      'ic_notification.png',
      'splash_logo.png',
    ]);
  });

  test.each(['foreground', 'monochrome'])('the adaptive icon has a %s layer', layer => {
    const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(listAttributes(icon, layer)).toEqual([
      { 'android:drawable': '@drawable/ic_launcher_foreground' },
    ]);
  });

  test.each([
    ['values', LIGHT_COLORS, GRADIENTS.header.backgroundColor],
    ['values-night', DARK_COLORS, DARK_COLORS.gradientStart],
  ])("%s has the theme's colors", (directory, { primary, background }, splashColor) => {
    expect(readColors(directory)).toEqual({ primary, background, splash_background: splashColor });
  });

  test('Portuguese and English are declared', () => {
    const locales = listAttributes(
      readXml(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`),
      'locale',
    );

    expect(application['android:localeConfig']).toBe('@xml/locales_config');
    expect(locales.map(locale => locale['android:name'])).toEqual(['pt-BR', 'en']);
  });
});
