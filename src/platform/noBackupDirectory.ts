import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeDirectory(directoryUri: string): boolean;
}

/** The parent of every file that stays out of the system backup. */
export function getNoBackupDirectory(): Directory {
  return new Directory(Paths.document, 'no-backup');
}

/** Returns whether the directory is now excluded. On Android the manifest's backup rules do it. */
export function excludeDirectoryFromBackup(): boolean {
  if (Platform.OS !== 'ios') {
    return true;
  }
  const nativeModule = requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');
  try {
    return nativeModule?.excludeDirectory(getNoBackupDirectory().uri) ?? false;
  } catch (error) {
    logError('Setting isExcludedFromBackup', error);
    return false;
  }
}
