import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getComparisonKey, parseLicenseFile, type ParsedLicense } from './license-text';

export interface LicenseList {
  packages: {
    name: string;
    version: string;
    license: string;
    copyright: string;
    /** Indexes into `texts`. A font package has one text for its code and one for the font. */
    textIndexes: number[];
  }[];
  texts: string[];
}

interface InstalledPackage {
  name: string;
  version: string;
  license: string;
  authorName: string;
  licenseFiles: ParsedLicense[];
}

/** A package that is published without a licence file gets the terms that its `license` names. */
function listLicenseFilePaths(directory: string, license: string): string[] {
  const filePaths = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
  return filePaths.length > 0 ? filePaths : [`scripts/release/standard-licenses/${license}.txt`];
}

function readPackage(directory: string): InstalledPackage {
  const { name, version, license, author } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (typeof license !== 'string') {
    throw new Error(`${directory}/package.json has no license field`);
  }
  return {
    name,
    version,
    license,
    // An author string has the form "Name <email> (url)".
    authorName: (author?.name ?? author ?? '').replace(/\s*[<(].*/, ''),
    licenseFiles: listLicenseFilePaths(directory, license).map((filePath) =>
      parseLicenseFile(readFileSync(filePath, 'utf8')),
    ),
  };
}

export function createLicenseList(packageDirectories: string[]): LicenseList {
  const packagesById = new Map(
    packageDirectories.map(readPackage).map((entry) => [`${entry.name} ${entry.version}`, entry]),
  );
  const installedPackages = [...packagesById]
    .sort(([leftId], [rightId]) => (leftId < rightId ? -1 : 1))
    .map(([, entry]) => entry);

  const texts: string[] = [];
  function registerText(text: string): number {
    const index = texts.map(getComparisonKey).indexOf(getComparisonKey(text));
    return index === -1 ? texts.push(text) - 1 : index;
  }

  const packages = installedPackages.map((entry) => {
    const notices = entry.licenseFiles.map((file) => file.copyright).filter(Boolean);
    return {
      name: entry.name,
      version: entry.version,
      license: entry.license,
      copyright: notices.join('\n') || entry.authorName,
      textIndexes: [...new Set(entry.licenseFiles.map((file) => registerText(file.text)))],
    };
  });
  return { packages, texts };
}
