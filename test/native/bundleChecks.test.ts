import {
  findMissingCodegen,
  findToolingSources,
  findUnlinkedPackages,
  listPackageNames,
} from '../../scripts/bundleChecks.mjs';

test.each([
  'dev/scenarios/demoPin.ts',
  'test/builders.ts',
  'bench/main.ts',
  'src/domain/money.test.ts',
])('reports %s as a development file', source => {
  expect(findToolingSources(['index.js', 'node_modules/library/dev/log.js', source])).toEqual([
    source,
  ]);
});

test('lists each bundled package once', () => {
  const sources = [
    'index.js',
    'node_modules/zod/a.js',
    'node_modules/zod/b.js',
    'node_modules/@notifee/react-native/index.js',
  ];

  expect(listPackageNames(sources)).toEqual(['zod', '@notifee/react-native']);
});

test('reports the packages that are not linked for a platform', () => {
  const dependencies = {
    linked: { platforms: { ios: {} } },
    androidOnly: { platforms: { android: {}, ios: null } },
  };

  expect(
    findUnlinkedPackages(['linked', 'androidOnly', 'transitive'], { dependencies }, 'ios'),
  ).toEqual(['androidOnly', 'transitive']);
});

test('reports the packages whose native interfaces were not generated', () => {
  const manifests = [
    { name: 'generated', codegenConfig: { name: 'FirstSpec' } },
    { name: 'missing', codegenConfig: { name: 'SecondSpec' } },
    { name: 'prebuilt', codegenConfig: { name: 'ThirdSpec', includesGeneratedCode: true } },
    { name: 'legacy' },
  ];

  expect(findMissingCodegen(manifests, ['jni/FirstSpec.h'])).toEqual(['missing']);
});
