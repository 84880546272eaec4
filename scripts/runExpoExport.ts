import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** With V8's default of 16 MB, Babel's short-lived objects cause constant garbage collection. */
const YOUNG_GENERATION_FLAG = '--max-semi-space-size=64';

/** Runs `expo export` offline and without telemetry. Throws when the export fails. */
export function runExpoExport(exportArguments: string[]): void {
  const nodeArguments = [
    YOUNG_GENERATION_FLAG,
    require.resolve('expo/bin/cli'),
    'export',
    // Metro's default on two cores is one worker.
    `--max-workers=${availableParallelism()}`,
    ...exportArguments,
  ];
  execFileSync(process.execPath, nodeArguments, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
