const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH_RETURN = "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

const EXCLUSION_CODE = `if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/** Keeps the document directory out of iCloud backups. expo-file-system has no API for this. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUSION_CODE)) return modConfig;
    if (!contents.includes(LAUNCH_RETURN))
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN}"`);
    modConfig.modResults.contents = contents.replace(
      LAUNCH_RETURN,
      `${EXCLUSION_CODE}\n\n    ${LAUNCH_RETURN}`,
    );
    return modConfig;
  });
};
