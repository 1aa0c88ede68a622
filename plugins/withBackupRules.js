const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidResource = require('./withAndroidResource');

/**
 * Limits Android's backups and device transfers to the directory of the main database, which
 * leaves out the confession notes, their key and the downloads.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withBackupRules = (config) => {
  const configWithRules = withPlugins(
    config,
    ['backup_rules.xml', 'data_extraction_rules.xml'].map((fileName) => [
      withAndroidResource,
      { sourcePath: `plugins/${fileName}`, resourcePath: `xml/${fileName}` },
    ]),
  );

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

module.exports = withBackupRules;
