import { execSync, spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: {
    state: { type: 'string', default: '*' },
    viewport: { type: 'string', default: '*' },
    theme: { type: 'string', default: 'light,dark' },
    workers: { type: 'string', default: '1' },
    'skip-build': { type: 'boolean', default: false },
  },
});

/** Converts comma-separated names, in which `*` is a wildcard, to a regular expression group. */
function createNamePattern(names: string): string {
  return `(${names.replaceAll(',', '|').replaceAll('*', '\\S*')})`;
}

if (!values['skip-build']) execSync('npm run --silent build:sample', { stdio: 'inherit' });

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots',
    `--workers=${values.workers}`,
    `--grep=state=${createNamePattern(values.state)} viewport=${createNamePattern(values.viewport)}`,
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_THEME: values.theme } },
);
process.exitCode = status ?? 1;
