import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The flag on a directory covers its contents, the WAL file included. It can be set only on an
// existing directory, so this creates expo-sqlite's default one before any JavaScript runs.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/** Excludes the database directory from iCloud and computer backups on every launch. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws, and so fails the build, when the template loses the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'database-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
