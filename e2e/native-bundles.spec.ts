import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { runExpo } from './support/expo';

const OUTPUT_DIRECTORY = '.output/native';
const PLATFORMS = ['ios', 'android'];
const EXPORT_TIMEOUT_MS = 900_000;

/** The paths of the bundled modules, from the project's root and with a leading slash. */
function listBundledModules(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

// One worker runs the whole file, so that the export runs once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

  await runExpo(
    '.',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    { EXPO_PUBLIC_API_URL: 'https://monastery.example.org' },
  );
});

for (const platform of PLATFORMS) {
  test.describe(`the ${platform} bundle`, () => {
    test('has the routes and the native services', () => {
      expect(listBundledModules(platform)).toEqual(
        expect.arrayContaining(['/src/app/_layout.tsx', '/src/platform/createNativeServices.ts']),
      );
    });

    test('has no development or test code', () => {
      const developmentModules = listBundledModules(platform).filter((modulePath) =>
        /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/.test(modulePath),
      );

      expect(developmentModules).toEqual([]);
    });

    test('has no react-native-web', () => {
      const webModules = listBundledModules(platform).filter((modulePath) =>
        modulePath.includes('/react-native-web/'),
      );

      expect(webModules).toEqual([]);
    });
  });
}
