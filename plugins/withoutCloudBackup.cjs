const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = '    let delegate = ReactNativeDelegate()';

// expo-sqlite keeps its files in Documents/SQLite, and iOS backs up Documents unless a folder says otherwise.
const EXCLUDE_JOURNALS = `    var journalFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var journalFolderValues = URLResourceValues()
    journalFolderValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: journalFolder, withIntermediateDirectories: true)
    try? journalFolder.setResourceValues(journalFolderValues)

`;

/** Keeps the journal out of iCloud. On Android, `allowBackup` in app.json does the same. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH)) throw new Error('AppDelegate.swift has changed; update withoutCloudBackup.cjs');
    if (!contents.includes(EXCLUDE_JOURNALS)) {
      mod.modResults.contents = contents.replace(LAUNCH, EXCLUDE_JOURNALS + LAUNCH);
    }
    return mod;
  });
