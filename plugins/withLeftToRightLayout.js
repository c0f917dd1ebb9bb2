const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * The app is in English, but Android would mirror its layout, pager and crop handles on a device
 * whose language is written right to left.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return manifestConfig;
  });
};
