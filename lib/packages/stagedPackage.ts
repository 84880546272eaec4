import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { ParsedPackage } from './createRecordCollector';
import type { ResultsContent } from './packageContent';
import type { MissingMedia } from './packageMedia';
import type { RepairedContent } from './repairContent';

/** A package whose media are stored and whose records wait for the user's confirmation. */
export interface StagedPackage extends ParsedPackage, RepairedContent {
  missingMedia: MissingMedia;
  /** Images and clips of stored records that the device lacks and the package has. */
  restoredMediaCount: number;
}

function isResultsPackage(
  staged: StagedPackage,
): staged is StagedPackage & { content: ResultsContent } {
  return staged.content.packageType === 'results';
}

/** Joins all results packages into one, placed last so that a backup's students precede it. */
export function combineResultsPackages(packages: readonly StagedPackage[]): StagedPackage[] {
  const [resultsPackages, otherPackages] = partition(packages, isResultsPackage);
  const [first] = resultsPackages;
  if (!first) return otherPackages;
  // Each file from a student repeats the earlier sessions, so an overlap is not a repair.
  const sessions = uniqBy(
    resultsPackages.flatMap(({ content }) => content.sessions),
    'id',
  );
  const repairs = {
    ...first.repairs,
    duplicateCount: sumBy(resultsPackages, (staged) => staged.repairs.duplicateCount),
    rescoredSessionCount: sumBy(resultsPackages, (staged) => staged.repairs.rescoredSessionCount),
  };
  const invalidRecordCount = sumBy(resultsPackages, 'invalidRecordCount');
  const content = { ...first.content, sessions };
  return [...otherPackages, { ...first, content, repairs, invalidRecordCount }];
}
