const TOOLING_SOURCE_PATTERN = /^(dev|test|bench|scripts)\/|^src\/.*\.test\.tsx?$/;
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)\//;

/** `sources` are relative to the project root. */
export function findToolingSources(sources) {
  return sources.filter(source => TOOLING_SOURCE_PATTERN.test(source));
}

export function listPackageNames(sources) {
  return [...new Set(sources.flatMap(source => source.match(PACKAGE_NAME_PATTERN)?.[1] ?? []))];
}

/** `autolinkingConfig` is the output of `react-native config`. */
export function findUnlinkedPackages(packageNames, autolinkingConfig, platform) {
  return packageNames.filter(name => !autolinkingConfig.dependencies[name]?.platforms[platform]);
}

/** Returns the names of the packages that need generated code and have none among `generatedPaths`. */
export function findMissingCodegen(manifests, generatedPaths) {
  return manifests
    .filter(({ codegenConfig }) => codegenConfig && !codegenConfig.includesGeneratedCode)
    .filter(({ codegenConfig }) => !generatedPaths.some(path => path.includes(codegenConfig.name)))
    .map(({ name }) => name);
}
