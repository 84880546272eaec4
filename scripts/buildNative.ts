import { assertProductionSources } from './assertProductionSources';
import { runExpoExport } from './runExpoExport';
import { writeLicenseNotices } from './writeLicenseNotices';

const OUTPUT_DIRECTORY = 'dist-native';
/** React Native's Hermes compiler for Linux is an x86-64 binary. */
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

runExpoExport([
  '--platform=ios',
  '--platform=android',
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ...process.argv.slice(2),
]);
assertProductionSources(OUTPUT_DIRECTORY);
writeLicenseNotices(OUTPUT_DIRECTORY);
