// Builds and checks everything of a release that needs no Android or iOS SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  findMissingCodegen,
  findToolingSources,
  findUnlinkedPackages,
  listPackageNames,
} from './bundleChecks.mjs';

const ENTRY_FILE = 'index.js';
const PLATFORMS = ['android', 'ios'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runReactNative(...args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function assertEmpty(items, description) {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

/** Writes the bundle to `bundlePath` and returns its source paths, relative to the project root. */
function buildBundle(platform, bundlePath) {
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    // As in the native builds, which leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}/assets`,
  );
  const sources = readJson(`${bundlePath}.map`).sections.flatMap(({ map }) => map.sources);
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

/** Returns the paths of the generated files. */
function runCodegen(platform, outputDirectory) {
  runReactNative('codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`);
  return readdirSync(outputDirectory, { recursive: true });
}

function isNativeLibrary(packageName) {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

function buildPlatform(platform, autolinkingConfig) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const sources = buildBundle(platform, bundlePath);
  if (!sources.includes(ENTRY_FILE)) {
    throw new Error(
      `the ${platform} source map must list ${ENTRY_FILE}, got ${sources.length} other paths`,
    );
  }
  assertEmpty(findToolingSources(sources), `the ${platform} bundle holds development files`);
  compileBytecode(bundlePath, bytecodePath);

  const libraryNames = listPackageNames(sources).filter(isNativeLibrary);
  assertEmpty(
    findUnlinkedPackages(libraryNames, autolinkingConfig, platform),
    `${platform} autolinking omits`,
  );

  const manifests = libraryNames.map(name => readJson(`node_modules/${name}/package.json`));
  const generatedPaths = runCodegen(platform, `${outputDirectory}/codegen`);
  assertEmpty(findMissingCodegen(manifests, generatedPaths), `${platform} codegen omits`);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${bytecodePath}: ${megabytes} MB, ${sources.length} modules, ${libraryNames.length} native libraries`,
  );
}

const autolinkingConfig = JSON.parse(runReactNative('config'));
for (const platform of PLATFORMS) {
  buildPlatform(platform, autolinkingConfig);
}
