import { existsSync, readdirSync, readFileSync } from 'node:fs';

// The development client's native code is linked into debug builds only.
const DEVELOPMENT_CLIENT_PATTERN = /\/expo-dev-[^/]+$/;
const PACKAGE_DIRECTORY_PATTERN = /^(?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;

function hasNativeCode(packageDirectory: string): boolean {
  return readdirSync(packageDirectory).some(
    (fileName) => fileName === 'expo-module.config.json' || fileName.endsWith('.podspec'),
  );
}

function listNativePackageDirectories(): string[] {
  const lockfile: { packages: Record<string, { dev?: boolean }> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  return Object.entries(lockfile.packages)
    .filter(([directory, { dev }]) => !dev && existsSync(directory) && hasNativeCode(directory))
    .map(([directory]) => directory)
    .filter((directory) => !DEVELOPMENT_CLIENT_PATTERN.test(directory));
}

/** Returns the directories of the packages with a bundled module or with linked native code. */
export function listShippedPackageDirectories(bundledSourcePaths: string[]): string[] {
  const bundledDirectories = bundledSourcePaths.flatMap(
    (sourcePath) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
  return [...new Set([...bundledDirectories, ...listNativePackageDirectories()])];
}
