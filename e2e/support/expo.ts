import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = path.resolve('node_modules/expo/bin/cli');

/** Runs the Expo CLI offline in `projectDirectory`. Rejects with its output when it fails. */
export async function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string>,
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
