const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUSION_CODE = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)

`;

function addBackupExclusion(source) {
  if (!source.includes(ANCHOR)) throw new Error(`AppDelegate.swift does not contain "${ANCHOR}"`);
  return source.includes(EXCLUSION_CODE) ? source : source.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
}

/**
 * Keeps the document directory, which holds unsent certificates and invoices, out of iOS backups.
 * expo-file-system has no option for this.
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
};
