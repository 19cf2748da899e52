import { findBundleViolations } from '../../../scripts/release/bundle-rules';

function buildBundle({ sizeBytes = 6_500_000, extraPath = 'src/app-root.tsx' } = {}) {
  return { platform: 'ios', sizeBytes, sourcePaths: ['index.tsx', extraPath] };
}

test('accepts a bundle of exactly 6.5 MB', () => {
  expect(findBundleViolations(buildBundle())).toEqual([]);
});

test('rejects a bundle above 6.5 MB', () => {
  expect(findBundleViolations(buildBundle({ sizeBytes: 6_500_001 }))).toEqual([
    'sizeBytes must be at most 6500000, received 6500001',
  ]);
});

test.each(['dev/fakes/clock.ts', 'test/support/builders.ts'])('rejects %s', (extraPath) => {
  expect(findBundleViolations(buildBundle({ extraPath }))).toEqual([
    `contains the development module ${extraPath}`,
  ]);
});

test("accepts a library's own dev directory", () => {
  const bundle = buildBundle({ extraPath: 'node_modules/expo/src/dev/index.ts' });

  expect(findBundleViolations(bundle)).toEqual([]);
});

test('rejects a source map whose paths are not relative to the project root', () => {
  const bundle = { ...buildBundle(), sourcePaths: ['project/index.tsx'] };

  expect(findBundleViolations(bundle)).toEqual(['source map does not list index.tsx']);
});
