import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path/posix';
import plist from 'plist';
import xcode from 'xcode';
import { hasBackgroundTimeoutExpired } from '../../src/domain/lockout';
import { DARK_COLORS, GRADIENTS } from '../../src/theme/colors';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { listAttributes, readJson, readText, readXml } from './projectFiles';

const ASSET_DIRECTORY = 'ios/Sobra/Images.xcassets';
const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map(family => `${family}.ttf`);
const USAGE_KEYS = [
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const info = plist.parse(readText('ios/Sobra/Info.plist'));
const sceneDelegateSource = readText('ios/Sobra/SceneDelegate.swift');
const project = xcode.project('ios/Sobra.xcodeproj/project.pbxproj').parseSync();
const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));

const removeQuotes = (value = '') => value.replaceAll('"', '');

/** Returns the files under the group or file `id`, each with its path and the ids of its groups and itself. */
function listFiles(id: string, directory: string) {
  const { path, children } = objectsById[id];
  const ownPath = join(directory, removeQuotes(path));
  const files = children?.flatMap(child => listFiles(child.value, ownPath)) ?? [
    { path: ownPath, ids: [] },
  ];
  return files.map(file => ({ ...file, ids: [id, ...file.ids] }));
}

function listPhasePaths(phaseType: string): string[] {
  const phase = Object.values(objectsById).find(({ isa }) => isa === phaseType);
  const fileIds = phase.files.map(({ value }) => objectsById[value].fileRef);
  return listFiles(project.getFirstProject().firstProject.mainGroup, 'ios')
    .filter(({ ids }) => ids.some(id => fileIds.includes(id)))
    .map(({ path }) => path);
}

function readPngHeader(path: string) {
  const bytes = readFileSync(path);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] >= 4,
  };
}

const sourcePaths = listPhasePaths('PBXSourcesBuildPhase');
const resourcePaths = listPhasePaths('PBXResourcesBuildPhase');

describe('project', () => {
  test('every file that it builds exists', () => {
    expect([...sourcePaths, ...resourcePaths].filter(path => !existsSync(path))).toEqual([]);
  });

  test('compiles the Swift files', () => {
    expect(sourcePaths.map(path => basename(path, '.swift'))).toEqual([
      'AppDelegate',
      'SceneDelegate',
      'PrivacyCover',
      'SystemSheetDismisser',
    ]);
  });

  test.each(['Debug', 'Release'])("%s has the app's identifier and version", configuration => {
    const getSetting = (name: string) => project.getBuildProperty(name, configuration, 'Sobra');

    expect(getSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('br.com.sobra');
    expect(getSetting('MARKETING_VERSION')).toBe(readJson('package.json').version);
  });

  test('the scene starts the registered component', () => {
    expect(sceneDelegateSource).toContain(`withModuleName: "${readJson('app.json').name}"`);
  });
});

describe('privacy', () => {
  test('an inactive scene is covered', () => {
    expect(sceneDelegateSource).toMatch(/func sceneWillResignActive.*\s+privacyCover\.show/);
    expect(sceneDelegateSource).toMatch(/func sceneDidBecomeActive.*\s+privacyCover\.hide/);
  });

  test('system sheets close at the timeout that locks the app', () => {
    const source = readText('ios/Sobra/SystemSheetDismisser.swift');
    const timeoutMs = Number(source.match(/timeoutSeconds: TimeInterval = (\d+)/)[1]) * 1000;

    expect(hasBackgroundTimeoutExpired(new Date(0), new Date(timeoutMs - 1))).toBe(false);
    expect(hasBackgroundTimeoutExpired(new Date(0), new Date(timeoutMs))).toBe(true);
  });

  test('the bundled privacy manifest declares no tracking and no collected data', () => {
    const path = resourcePaths.find(resourcePath => resourcePath.endsWith('.xcprivacy'));

    expect(plist.parse(readText(path))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("the Files app cannot see the app's documents", () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('only Face ID and Photos have permission texts', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
  });
});

describe('languages', () => {
  test('Portuguese is the default and English is declared', () => {
    expect(info).toMatchObject({
      CFBundleDevelopmentRegion: 'pt-BR',
      CFBundleLocalizations: ['pt-BR', 'en'],
    });
  });

  test.each(['pt-BR', 'en'])('every permission text is bundled in %s', language => {
    const path = resourcePaths.find(resourcePath => resourcePath.includes(`/${language}.lproj/`));
    const entries = readText(path).matchAll(/^"(\w+)" = ".+";$/gm);

    expect(Array.from(entries, ([, key]) => key)).toEqual(USAGE_KEYS);
  });
});

describe('resources', () => {
  test.each(FONT_FILE_NAMES)('%s is bundled from src/assets', fileName => {
    expect(resourcePaths).toContain(`src/assets/fonts/${fileName}`);
  });

  test('the text and icon fonts are registered', () => {
    expect(new Set(info.UIAppFonts)).toEqual(
      new Set([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf']),
    );
  });

  test('the default icon is 1024 pixels square and opaque', () => {
    const [{ filename }] = readJson(`${ASSET_DIRECTORY}/AppIcon.appiconset/Contents.json`).images;

    expect(readPngHeader(`${ASSET_DIRECTORY}/AppIcon.appiconset/${filename}`)).toEqual({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe('launch screen', () => {
  const storyboard = readXml(`ios/Sobra/${info.UILaunchStoryboardName}.storyboard`);

  test('stays until JavaScript hides it', () => {
    expect(sceneDelegateSource).toContain(`initWithStoryboard("${info.UILaunchStoryboardName}"`);
  });

  test('shows the logo at 96 points', () => {
    const [{ name }] = listAttributes(storyboard, 'image');

    expect(readPngHeader(`${ASSET_DIRECTORY}/${name}.imageset/${name}@3x.png`).width).toBe(96 * 3);
  });

  test("has a light and a dark green from the header's gradient", () => {
    const [{ name }] = listAttributes(storyboard, 'namedColor');
    const hexColors = readJson(`${ASSET_DIRECTORY}/${name}.colorset/Contents.json`)
      .colors.map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

    expect(hexColors).toEqual([GRADIENTS.header.backgroundColor, DARK_COLORS.gradientStart]);
  });
});
