import { createHash } from 'node:crypto';

import { fromByteArray } from 'base64-js';

import type { Library } from '@/lib/library/schemas';
import type { ExportContent } from '@/lib/packages/exportContent';
import type { ImportPlan } from '@/lib/packages/importPlan';
import type { MergeChoice } from '@/lib/packages/mergeLessons';
import { classifySessions } from '@/lib/packages/mergeResults';
import type { PackageContent, ProgressReporter } from '@/lib/packages/packageContent';
import { MAX_BUFFERED_PACKAGE_BYTES } from '@/lib/packages/packageLimits';
import type { StagedPackage } from '@/lib/packages/stagedPackage';
import type { Session } from '@/lib/results/schemas';
import { getImagePath } from '@/lib/storage/filePaths';
import { matchStudents } from '@/lib/students/matchStudents';
import type { InputFile } from '@/services/fileTransfer';
import { exportPackage } from '@/store/exportPackage';
import {
  importLessons,
  importResults,
  restoreBackup,
  type CommitOptions,
  type ImportThunk,
} from '@/store/importThunks';
import { beginImport } from '@/store/importTransaction';
import { stageImportFiles } from '@/store/stageImportFiles';
import type { AppStore } from '@/store/types';

import { createFakeInputFile, type FakeInputFile } from './fakes/createFakeInputFile';
import { createFakeJpeg } from './fakes/createFakeJpeg';
import type { FakeServices } from './fakes/createFakeServices';
import { createLibrary, createSession } from './records';

export const JSON_READERS = ['buffered', 'streamed'] as const;

export async function ignoreProgress(): Promise<void> {}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Gives each card the hash of `createFakeJpeg(card.id)`. */
export function assignImageHashes(library: Library = createLibrary()): Library {
  const cards = library.cards.map((card) => ({
    ...card,
    imageHash: hashBytes(createFakeJpeg(card.id)),
  }));
  return { ...library, cards };
}

/** Stores the images of a library that came from `assignImageHashes`. */
export function storeCardImages(services: FakeServices, library: Library): void {
  for (const { id, imageHash } of library.cards) {
    services.fileStore.files.set(getImagePath(imageHash), createFakeJpeg(id));
  }
}

/** Returns the JSON value of a lesson package with an image for each card. */
export function createLessonsJson(
  library: Library = createLibrary(),
): Library & { formatVersion: number; images: Record<string, string> } {
  const { cards, categories, lessons } = assignImageHashes(library);
  const images = cards.map(({ id, imageHash }) => [imageHash, fromByteArray(createFakeJpeg(id))]);
  return { formatVersion: 1, cards, categories, lessons, images: Object.fromEntries(images) };
}

export function createResultsJson(sessions: Session[], studentName = ''): object {
  return { formatVersion: 1, studentName, sessions };
}

/** A `streamed` file reports a size that selects the streaming reader. */
export function createPackageFile(
  content: string | object,
  reader: (typeof JSON_READERS)[number] = 'buffered',
): FakeInputFile {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  const overrides = reader === 'streamed' ? { sizeBytes: MAX_BUFFERED_PACKAGE_BYTES + 1 } : {};
  return createFakeInputFile('package.cubbysort', text, overrides);
}

export function createLessonsFile(library?: Library): FakeInputFile {
  return createPackageFile(createLessonsJson(library));
}

export function createResultsFile(...sessionFields: Partial<Session>[]): FakeInputFile {
  return createPackageFile(createResultsJson(sessionFields.map(createSession)));
}

export function listContentFiles(services: FakeServices): string[] {
  return [...services.fileStore.files.keys()]
    .filter((path) => /^(images|audio|sessions)\//.test(path))
    .sort();
}

export function getLastExportText(services: FakeServices): string {
  const file = services.fileExporter.deliveredFiles.at(-1);
  if (!file) throw new Error('fileExporter.deliveredFiles is empty');
  return file.text;
}

export async function exportToText(
  { store, services }: { store: AppStore; services: FakeServices },
  content: ExportContent,
): Promise<string> {
  await store.dispatch(
    exportPackage(content, {
      subject: 'Test',
      destination: 'shareSheet',
      reportProgress: ignoreProgress,
    }),
  );
  return getLastExportText(services);
}

function commitContent(
  content: PackageContent,
  mergeChoice: MergeChoice,
  options: CommitOptions,
): ImportThunk {
  if (content.packageType === 'lessons') return importLessons(content, mergeChoice, options);
  if (content.packageType === 'backup') return restoreBackup(content, options);
  return (dispatch, getState) => {
    const { sessions, data } = getState();
    const { added } = classifySessions(sessions.summaries, content.sessions);
    return dispatch(importResults(content.sessions, matchStudents(added, data.students), options));
  };
}

/** Imports a package of any type without screens. Rejects if the file or the commit is refused. */
export async function importFile(
  store: AppStore,
  file: InputFile,
  mergeChoice: MergeChoice = 'replace',
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<StagedPackage & { plan: ImportPlan }> {
  const transaction = store.dispatch(beginImport());
  try {
    const {
      packages: [staged],
      rejectedFiles,
    } = await store.dispatch(stageImportFiles([file], transaction, reportProgress));
    if (!staged) throw rejectedFiles[0]?.error;
    const options = { transaction, undoMessage: 'Imported' };
    return {
      ...staged,
      plan: await store.dispatch(commitContent(staged.content, mergeChoice, options)),
    };
  } finally {
    await transaction.closeImport();
  }
}
