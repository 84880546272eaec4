import { listBundledSources } from './listBundledSources';

const ENTRY_SOURCE = '/index.ts';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;

/** Throws when a source map in `outputDirectory` lists a development or test module. */
export function assertProductionSources(outputDirectory: string): void {
  const sources = listBundledSources(outputDirectory);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`No source map in "${outputDirectory}" lists the entry point ${ENTRY_SOURCE}`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`"${outputDirectory}" contains tooling modules: ${toolingSources.join(', ')}`);
  }
}
