const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Neither expo-sqlite nor expo-file-system can set this flag. On a folder it covers the contents.
const swift = `    do {
      var charts = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: charts, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try charts.setResourceValues(values)
    } catch {
      NSLog("Charts could not be excluded from backup: %@", error.localizedDescription)
    }`;

/** The key never leaves the tablet, so a database restored from an iOS backup could not be read. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: swift,
      tag: 'exclude-charts-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
