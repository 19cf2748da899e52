import { createLicenseList } from '../../../scripts/release/license-list';
import { parseLicenseFile } from '../../../scripts/release/license-text';
import { listShippedPackageDirectories } from '../../../scripts/release/shipped-packages';

test('separates the copyright notice from the terms', () => {
  const content = 'MIT License\r\n\r\nCopyright (c) 2020 Ada\r\n\r\nPermission is\r\ngranted.\r\n';

  expect(parseLicenseFile(content)).toEqual({
    copyright: 'Copyright (c) 2020 Ada',
    text: 'Permission is granted.',
  });
});

test('keeps a wrapped line of the terms that starts with "copyright"', () => {
  const content = 'IN NO EVENT SHALL THE AUTHORS OR\nCOPYRIGHT HOLDERS BE LIABLE.';

  expect(parseLicenseFile(content).text).toBe(
    'IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE.',
  );
});

test('stores the terms of two MIT packages once', () => {
  const { texts } = createLicenseList(['node_modules/react', 'node_modules/zod']);

  expect(texts).toEqual([expect.stringMatching(/^Permission is hereby granted/)]);
});

test("includes the Inter font's licence", () => {
  const { texts } = createLicenseList(['node_modules/@expo-google-fonts/inter']);

  expect(texts).toContainEqual(expect.stringContaining('SIL OPEN FONT LICENSE'));
});

test('attributes a bundled module to the innermost package', () => {
  const directories = listShippedPackageDirectories(['node_modules/a/node_modules/@b/c/index.js']);

  expect(directories).toContain('node_modules/a/node_modules/@b/c');
});

test('lists a package with native code even when no module of it is bundled', () => {
  expect(listShippedPackageDirectories([])).toContain('node_modules/expo-system-ui');
});

test('gives a package without a licence file the standard terms of its licence', () => {
  const { texts } = createLicenseList(['node_modules/formik']);

  expect(texts).toEqual([expect.stringMatching(/^Apache License Version 2.0/)]);
});

test('a wrapped line of the terms that starts with "Copyright Holder" is no notice', () => {
  const content = 'Copyright 2020 Inter\n\nunless granted by the\nCopyright Holder. This applies';

  expect(parseLicenseFile(content).copyright).toBe('Copyright 2020 Inter');
});
