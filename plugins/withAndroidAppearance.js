const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require("expo/config-plugins");

const { Manifest, Styles } = AndroidConfig;

/** The app has no dark theme. Some vendors invert a light app's colours unless forceDarkAllowed is false. */
function withLightTheme(config) {
  return withAndroidStyles(config, (modConfig) => {
    const parent = Styles.getAppThemeGroup();
    const item = { add: true, parent, name: "android:forceDarkAllowed", value: "false", targetApi: "29" };
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, item);
    Styles.getStyleParent(modConfig.modResults, parent).$.parent = "Theme.AppCompat.Light.NoActionBar";
    return modConfig;
  });
}

/** The app is in English. A right-to-left system language would mirror the map's markers, but not its drawing. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    Manifest.getMainApplicationOrThrow(modConfig.modResults).$["android:supportsRtl"] = "false";
    return modConfig;
  });
}

module.exports = function withAndroidAppearance(config) {
  return withLeftToRightLayout(withLightTheme(config));
};
