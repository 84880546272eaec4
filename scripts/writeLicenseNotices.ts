import uniq from 'lodash/uniq';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listBundledSources } from './listBundledSources';

const PACKAGE_DIRECTORY_PATTERN = /^\/((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)\//;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

function formatNotice(packageDirectory: string): string {
  const { name, version, license } = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8'),
  );
  const texts = readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(join(packageDirectory, fileName), 'utf8').trim());
  return [`${name} ${version} (${license})`, ...texts].join('\n\n');
}

/** Writes the license of every package in the bundles of `outputDirectory` to one text file there. */
export function writeLicenseNotices(outputDirectory: string): void {
  const packageDirectories = uniq(
    listBundledSources(outputDirectory).flatMap(
      (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? [],
    ),
  );
  const notices = packageDirectories.sort().map(formatNotice);
  writeFileSync(
    join(outputDirectory, 'third-party-licenses.txt'),
    notices.join(`\n\n${'-'.repeat(80)}\n\n`),
  );
}
