import type { ExportedBundle } from './exported-bundles';

const MAX_BUNDLE_SIZE_BYTES = 6_500_000;
const ENTRY_PATH = 'index.tsx';
const DEVELOPMENT_DIRECTORIES = ['dev/', 'test/', 'scripts/'];

/** Returns one message per rule that a production bundle breaks. */
export function findBundleViolations({ sizeBytes, sourcePaths }: ExportedBundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_DIRECTORIES.some((prefix) => sourcePath.startsWith(prefix)))
    .map((sourcePath) => `contains the development module ${sourcePath}`);
  // A change in the source map's path format would otherwise disable the rule above.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    violations.push(`source map does not list ${ENTRY_PATH}`);
  }
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    violations.push(`sizeBytes must be at most ${MAX_BUNDLE_SIZE_BYTES}, received ${sizeBytes}`);
  }
  return violations;
}
