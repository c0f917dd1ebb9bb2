const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises AsyncStorage's 6 MB limit on Android, which the offline copy would outgrow.
 * @type {import("expo/config-plugins").ConfigPlugin<{ sizeMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};
