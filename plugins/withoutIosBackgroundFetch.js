const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager always declares the "fetch" background mode, which the app does not use. */
module.exports = function withoutIosBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
