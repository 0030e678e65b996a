const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * AsyncStorage stops Android's database at 6 MB unless the build says otherwise, and 250 full scenes
 * take about 10 MB, or 40 MB if every letter is a long emoji.
 */
const DATABASE_MEGABYTES = 128

module.exports = function withRecordRoom(config) {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MEGABYTES)
    )
    return gradle
  })
}
