import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertProductionSources } from './assertProductionSources';

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'cubby-sort-export-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function writeSourceMap(sources) {
  writeFileSync(join(outputDirectory, 'index.js.map'), JSON.stringify({ sources }));
}

it('accepts a dependency that has a directory named dev', () => {
  writeSourceMap(['/index.ts', '/node_modules/library/dev/index.js']);

  expect(() => assertProductionSources(outputDirectory)).not.toThrow();
});

it.each(['/dev/devStates.ts', '/test/records.ts', '/app/index.test.tsx'])(
  'rejects a bundle that contains %s',
  (source) => {
    writeSourceMap(['/index.ts', source]);

    expect(() => assertProductionSources(outputDirectory)).toThrow(source);
  },
);

it('rejects an export without source maps', () => {
  expect(() => assertProductionSources(outputDirectory)).toThrow('No source map');
});
