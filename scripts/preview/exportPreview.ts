import path from 'node:path';

import { API_URL } from '../../e2e/support/environment';
import { runExpo } from '../../e2e/support/expo';

/** Builds the production web bundle of an Expo project, and returns its directory. */
export async function exportPreview(projectDirectory = 'dev/preview'): Promise<string> {
  // Metro's cache keeps inlined EXPO_PUBLIC_ values, which an earlier export may have set otherwise.
  await runExpo(projectDirectory, ['export', '--platform', 'web', '--clear'], {
    EXPO_PUBLIC_API_URL: API_URL,
  });
  return path.join(projectDirectory, 'dist');
}
