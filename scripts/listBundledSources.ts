import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the modules that the source maps in `outputDirectory` name. */
export function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap(
      (path): string[] => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources,
    );
}
