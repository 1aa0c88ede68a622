import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { excludeDirectoryFromBackup } from './noBackupDirectory';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: function Directory(parent, name) {
    return { uri: `${parent}/${name}/` };
  },
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requireOptionalNativeModule.mockReturnValue(null);
});

afterEach(() => jest.restoreAllMocks());

test.each([true, false])('returns %s when iOS reads that flag back', (isExcluded) => {
  const excludeDirectory = jest.fn(() => isExcluded);
  requireOptionalNativeModule.mockReturnValue({ excludeDirectory });

  expect(excludeDirectoryFromBackup()).toBe(isExcluded);
  expect(excludeDirectory).toHaveBeenCalledWith('file:///documents/no-backup/');
});

test('returns false on iOS when the native module is absent', () => {
  expect(excludeDirectoryFromBackup()).toBe(false);
});

test('returns false instead of stopping the launch when the native function throws', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  requireOptionalNativeModule.mockReturnValue({
    excludeDirectory() {
      throw new Error('The volume is out of space');
    },
  });

  expect(excludeDirectoryFromBackup()).toBe(false);
});

test('needs no native module on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(excludeDirectoryFromBackup()).toBe(true);
});
