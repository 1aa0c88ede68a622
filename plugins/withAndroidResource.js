const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies `sourcePath`, relative to the project, to `resourcePath` under Android's res directory.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sourcePath: string, resourcePath: string }>}
 */
const withAndroidResource = (config, { sourcePath, resourcePath }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, sourcePath),
        path.join(platformProjectRoot, 'app/src/main/res', resourcePath),
      );
      return modConfig;
    },
  ]);

module.exports = withAndroidResource;
