import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface ExportOptions {
  apiUrl: string;
  outputDirectory: string;
  projectDirectory?: string;
}

/** Builds the production bundle of the browser preview. */
export function exportPreview({
  apiUrl,
  outputDirectory,
  projectDirectory = 'dev/preview',
}: ExportOptions): void {
  // Metro's transform cache keeps inlined EXPO_PUBLIC_ values, so an export for another apiUrl must clear it.
  const options = ['--platform', 'web', '--clear', '--output-dir', path.resolve(outputDirectory)];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}
