import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.LAMPADA_APP_ID ?? 'org.lampada.app';
const BUILD_NUMBER = Number(process.env.LAMPADA_BUILD_NUMBER ?? 1);

// Tokens of src/constants/colors.ts; Expo cannot import TypeScript from here.
const LIGHT_BACKGROUND = '#FAF8F5';
const NIGHT_BACKGROUND = '#1C1917';
const PRIMARY_COLOR = '#82620A';

const FACE_ID_USAGE = 'Face ID unlocks your private confession notes.';

// Expo sets NODE_ENV to production when it bundles a release, which cannot use cleartext HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release, but is "${apiUrl}".`);
}

const config: ExpoConfig = {
  name: 'Lampada',
  slug: 'lampada',
  scheme: 'lampada',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // `pod install` adds the required-reason APIs that the libraries declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      // The names and the note of a prayer request.
      NSPrivacyCollectedDataTypes: [
        'NSPrivacyCollectedDataTypeName',
        'NSPrivacyCollectedDataTypeOtherUserContent',
      ].map((dataType) => ({
        NSPrivacyCollectedDataType: dataType,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#2A140C',
    },
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at startup on Android 14.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 125,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/icons/splash.png', backgroundColor: NIGHT_BACKGROUND },
      },
    ],
    [
      'expo-audio',
      {
        enableBackgroundPlayback: true,
        recordAudioAndroid: false,
        // expo-audio links the recording APIs, for which App Store Connect requires this string.
        microphonePermission: 'Lampada plays recordings and never uses the microphone.',
      },
    ],
    // Lets the app's own background show behind Android's navigation buttons in either theme.
    ['expo-navigation-bar', { enforceContrast: false }],
    // With options, this plugin can remove the background audio mode that expo-audio adds.
    'expo-video',
    ['expo-sqlite', { useSQLCipher: true }],
    // Its own backup rules would leave the main database out of backups.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_USAGE }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    [
      'expo-build-properties',
      // Notifee's core library is in a local Maven repository. The path starts at android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          timePicker: {
            headerBackground: { light: PRIMARY_COLOR },
            numbersSelectorColor: { light: PRIMARY_COLOR },
          },
        },
      },
    ],
    './plugins/withBackupRules',
    './plugins/withNotificationIcon',
  ],
};

export default config;
