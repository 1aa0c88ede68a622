import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { lightColors, nightColors } from '../src/constants/colors';
import { runExpo } from './support/expo';

const APP_ID = 'org.example.monastery';
const PROJECT_ENTRIES = ['app.config.ts', 'package.json', 'index.ts', 'assets', 'plugins'];
const RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Lampada/Info.plist';
const DATABASE_ONLY_RULES = { include: [{ $: { domain: 'file', path: 'SQLite' } }] };

let projectDirectory;
let androidManifest;

function readOutput(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** A property list or an XML file, without the white space between its tags. */
function readMarkup(relativePath) {
  return readOutput(relativePath).replace(/>\s+</g, '><');
}

function readGradleProperty(key) {
  const properties = AndroidConfig.Properties.parsePropertiesFile(
    readOutput('android/gradle.properties'),
  );
  return properties.find((property) => property.key === key)?.value;
}

function getApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
}

/** The XML resource that this attribute of the manifest's application element refers to. */
function readReferencedXml(attributeName) {
  const reference = getApplication().$[attributeName];
  return XML.parseXMLAsync(readOutput(`${RESOURCES}/${reference.slice(1)}.xml`));
}

function listPermissions({ isBlocked }) {
  return androidManifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

// One worker runs the whole file, so that prebuild runs once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  // Prebuild writes into its project, so it runs in a copy.
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'lampada-prebuild-'));
  for (const entry of PROJECT_ENTRIES) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));

  await runExpo(projectDirectory, ['prebuild', '--no-install'], {
    LAMPADA_APP_ID: APP_ID,
    LAMPADA_BUILD_NUMBER: '7',
  });
  androidManifest = await XML.parseXMLAsync(readOutput('android/app/src/main/AndroidManifest.xml'));
});

test.afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.describe('Android', () => {
  test('takes its id and build number from the environment', () => {
    const buildScript = readOutput('android/app/build.gradle');

    expect(buildScript).toContain(`applicationId '${APP_ID}'`);
    expect(buildScript).toContain('versionCode 7');
  });

  test('requests only the permissions that the features need', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('blocks the unused permissions of libraries, and not DETECT_SCREEN_CAPTURE', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has a media playback service and no recording service', () => {
    const serviceTypes = getApplication().service.map(
      ({ $ }) => $['android:foregroundServiceType'],
    );

    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  test('allows backups', () => {
    expect(getApplication().$['android:allowBackup']).toBe('true');
  });

  test('up to version 11 backs up only the main database', async () => {
    expect(await readReferencedXml('android:fullBackupContent')).toEqual({
      'full-backup-content': DATABASE_ONLY_RULES,
    });
  });

  test('from version 12 backs up and transfers only the main database', async () => {
    expect(await readReferencedXml('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [DATABASE_ONLY_RULES],
        'device-transfer': [DATABASE_ONLY_RULES],
      },
    });
  });

  test('builds SQLite with SQLCipher', () => {
    expect(readGradleProperty('expo.sqlite.useSQLCipher')).toBe('true');
  });

  test('finds the core library of Notifee in a local Maven repository', () => {
    const [{ url }] = JSON.parse(readGradleProperty('android.extraMavenRepos'));
    const metadataPath = 'app/notifee/core/maven-metadata.xml';

    expect(existsSync(path.join(projectDirectory, 'android/app', url, metadataPath))).toBe(true);
  });

  test('has the notification icon', () => {
    expect(readOutput(`${RESOURCES}/drawable-xxxhdpi/notification_icon.png`)).toBe(
      readOutput('assets/icons/notification.png'),
    );
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readMarkup(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(
      /<background .*@color\/iconBackground.*<foreground .*<monochrome /,
    );
    expect(readOutput(`${RESOURCES}/values/colors.xml`)).toContain('"iconBackground">#2A140C<');
  });

  test('has a splash screen in the background colour of each theme', () => {
    expect(readOutput(`${RESOURCES}/values/colors.xml`)).toContain(
      `"splashscreen_background">${lightColors.background}<`,
    );
    expect(readOutput(`${RESOURCES}/values-night/colors.xml`)).toContain(
      `"splashscreen_background">${nightColors.background}<`,
    );
  });

  test('draws no scrim behind the navigation buttons', () => {
    expect(readOutput(`${RESOURCES}/values/styles.xml`)).toMatch(
      /"android:enforceNavigationBarContrast"[^>]*>false</,
    );
  });

  test('draws the time picker in the primary colour', () => {
    expect(readOutput(`${RESOURCES}/values/colors.xml`)).toContain(
      `"timePicker_numbersSelectorColor">${lightColors.primary}<`,
    );
  });

  test('allows cleartext HTTP in debug builds only', () => {
    expect(getApplication().$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(readOutput('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });
});

test.describe('iOS', () => {
  test('takes its id and build number from the environment', () => {
    expect(readOutput('ios/Lampada.xcodeproj/project.pbxproj')).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`,
    );
    expect(readMarkup(INFO_PLIST)).toContain('<key>CFBundleVersion</key><string>7</string>');
  });

  test('has audio as its only background mode', () => {
    expect(readMarkup(INFO_PLIST)).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>',
    );
  });

  test('explains Face ID', () => {
    expect(readMarkup(INFO_PLIST)).toContain(
      '<key>NSFaceIDUsageDescription</key><string>Face ID unlocks your private confession notes.',
    );
  });

  test('has the microphone string that expo-audio needs', () => {
    expect(readMarkup(INFO_PLIST)).toMatch(
      /<key>NSMicrophoneUsageDescription<\/key><string>[^<]*never uses the microphone/,
    );
  });

  test('declares no tracking', () => {
    const privacyManifest = readMarkup('ios/Lampada/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).not.toContain('<true/>');
  });

  test('declares the content of prayer requests as collected', () => {
    const dataTypes = readMarkup('ios/Lampada/PrivacyInfo.xcprivacy').match(
      /(?<=<key>NSPrivacyCollectedDataType<\/key><string>NSPrivacyCollectedDataType)\w+/g,
    );

    expect(dataTypes).toEqual(['Name', 'OtherUserContent']);
  });

  test('builds SQLite with SQLCipher', () => {
    expect(JSON.parse(readOutput('ios/Podfile.properties.json'))).toMatchObject({
      'expo.sqlite.useSQLCipher': 'true',
    });
  });

  test('has a splash screen in the background colour of each theme', () => {
    const { colors } = JSON.parse(
      readOutput('ios/Lampada/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    const toHexColor = ({ red, green, blue }) =>
      `#${Buffer.from([red, green, blue].map((value) => Math.round(value * 255)))
        .toString('hex')
        .toUpperCase()}`;

    expect(
      colors.map(({ color, appearances }) => [
        appearances?.[0].value,
        toHexColor(color.components),
      ]),
    ).toEqual([
      [undefined, lightColors.background],
      ['dark', nightColors.background],
    ]);
  });

  test('refuses cleartext HTTP outside the local network', () => {
    expect(readMarkup(INFO_PLIST)).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });
});

for (const apiUrl of ['http://monastery.example.org', '']) {
  test(`bundling a release fails when the API URL is "${apiUrl}"`, async () => {
    // Gradle and Xcode run this command for a release build.
    const bundling = runExpo(
      projectDirectory,
      [
        'export:embed',
        '--platform',
        'android',
        '--dev',
        'false',
        '--bundle-output',
        'index.bundle',
      ],
      { EXPO_PUBLIC_API_URL: apiUrl },
    );

    await expect(bundling).rejects.toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  });
}
