const withAndroidResource = require('./withAndroidResource');

/**
 * Adds the status bar icon that src/platform/notifier.ts names. Its 96 px are 24 dp at xxxhdpi.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withNotificationIcon = (config) =>
  withAndroidResource(config, {
    sourcePath: 'assets/icons/notification.png',
    resourcePath: 'drawable-xxxhdpi/notification_icon.png',
  });

module.exports = withNotificationIcon;
