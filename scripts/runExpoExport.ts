import { execFileSync } from 'node:child_process';

/** Runs `expo export` offline and without telemetry. Throws when the export fails. */
export function runExpoExport(exportArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
