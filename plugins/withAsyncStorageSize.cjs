// AsyncStorage limits its Android database to 6 MB. A project record holds its whole crop path,
// so a few hundred projects would reach that limit.

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_LIMIT_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });
};
