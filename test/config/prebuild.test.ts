// Introspection skips plugins that write files, so these tests generate the native projects.
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './run-expo';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'fuel-split-prebuild-'));

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', projectDirectory, '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('iOS excludes the database directory from backups before React Native is created', () => {
  expect(readGeneratedFile('ios/FuelSplit/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*"SQLite".*createDirectory.*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
  );
});

test("iOS removes the development client's local network keys from a release build", () => {
  expect(readGeneratedFile('ios/FuelSplit.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('iOS refuses unencrypted connections to the internet', () => {
  expect(readGeneratedFile('ios/FuelSplit/Info.plist')).toMatch(
    /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
  );
});

test('iOS has the German permission prompts', () => {
  expect(readGeneratedFile('ios/FuelSplit/Supporting/de.lproj/InfoPlist.strings')).toContain(
    'Fuel Split misst die Strecke deiner Fahrten',
  );
});

test.each(['cloud-backup', 'device-transfer'])('Android excludes all app data from %s', (mode) => {
  const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  const [, section] = rules.match(new RegExp(`<${mode}>(.*)</${mode}>`, 's'));

  const domains = [...section.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(
    ([, domain]) => domain,
  );

  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});
