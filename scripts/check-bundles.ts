// Checks the output of `npm run export:bundles` for size and for development modules.
import { findBundleViolations } from './release/bundle-rules';
import { readExportedBundles } from './release/exported-bundles';

for (const bundle of readExportedBundles()) {
  console.log(
    `${bundle.platform}: ${bundle.sizeBytes} bytes, ${bundle.sourcePaths.length} modules`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${bundle.platform}: ${violation}`);
    process.exitCode = 1;
  }
}
