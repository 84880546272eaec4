import { readFileSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';

import { BYTES_PER_MEGABYTE } from '@/constants/limits';

import { assertProductionSources } from './assertProductionSources';
import { runExpoExport } from './runExpoExport';
import { writeLicenseNotices } from './writeLicenseNotices';

const OUTPUT_DIRECTORY = 'dist';

/** The development server shares public/index.html, but needs eval and has no service worker. */
function writeProductionHtml(): void {
  const htmlPath = `${OUTPUT_DIRECTORY}/index.html`;
  const html = readFileSync(htmlPath, 'utf8')
    .replace("'unsafe-eval'", "'wasm-unsafe-eval'")
    .replace('</body>', '<script src="/register-service-worker.js" defer></script></body>');
  writeFileSync(htmlPath, html);
}

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json'],
    // These file names already contain a content hash.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10 * BYTES_PER_MEGABYTE,
    navigateFallback: '/index.html',
    clientsClaim: true,
    // A new version activates only after every window has closed, so a running lesson or an open
    // editor is never reloaded and can still load the route chunks of its own version.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Incomplete precache: ${warnings.join(' ')}`);
}

runExpoExport([
  '--platform=web',
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
  ...process.argv.slice(2),
]);
assertProductionSources(OUTPUT_DIRECTORY);
writeLicenseNotices(OUTPUT_DIRECTORY);
writeProductionHtml();
void writeServiceWorker();
