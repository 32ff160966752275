const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const SWIFT_STATEMENTS = `var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)

    `;

/**
 * Keeps PDFs and exports out of iCloud backups. AsyncStorage already excludes the records.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    const { modResults } = delegateConfig;
    if (!modResults.contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift must contain "${ANCHOR}"`);
    }
    if (!modResults.contents.includes(SWIFT_STATEMENTS)) {
      modResults.contents = modResults.contents.replace(ANCHOR, `${SWIFT_STATEMENTS}${ANCHOR}`);
    }
    return delegateConfig;
  });
