// Writes the licence list from the output of `npm run export:bundles`.
// With --check, it writes nothing and fails when the committed list differs.
import { readFileSync, writeFileSync } from 'node:fs';

import { readExportedBundles } from './release/exported-bundles';
import { createLicenseList } from './release/license-list';
import { listShippedPackageDirectories } from './release/shipped-packages';

const OUTPUT_PATH = 'src/screens/licenses/licenses.json';

const sourcePaths = readExportedBundles().flatMap((bundle) => bundle.sourcePaths);
const licenseList = createLicenseList(listShippedPackageDirectories(sourcePaths));
const content = `${JSON.stringify(licenseList, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, content);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== content) {
  console.error(`${OUTPUT_PATH} is outdated. Run \`npm run generate:licenses\`.`);
  process.exitCode = 1;
}
console.log(`${licenseList.packages.length} packages, ${licenseList.texts.length} licence texts`);
