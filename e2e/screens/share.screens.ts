import type { Page } from '@playwright/test';

import { SAMPLE_PIN } from '@/dev/devStates';
import { createSession, createStudent } from '@/test/records';

import { defineScreens } from '../support/defineScreens';
import { createJsonFile, renderLessonsJson } from '../support/packageFiles';
import { chooseFiles, getButton, pressButton, pressInOrder } from '../support/pageActions';

const STORED_SESSION = createSession({ id: 'sam-habitats-10' });
const SESSIONS = [
  createSession({ id: 'sam-at-home' }),
  createSession({ id: 'noor-at-home', studentId: 'other-noor', studentName: 'Noor' }),
  STORED_SESSION,
];

async function pickImportFile(page: Page, json: object): Promise<void> {
  await chooseFiles(getButton(page, /^Import a file/), createJsonFile(json));
}

async function openImport(page: Page, json: object): Promise<void> {
  await pickImportFile(page, json);
  await getButton(page, /^(Import|Choose another file)$/).waitFor();
}

async function openLessonsImport(page: Page): Promise<void> {
  await openImport(page, await renderLessonsJson());
}

async function confirmLessonsImport(page: Page): Promise<void> {
  await openLessonsImport(page);
  await pressButton(page, 'Import');
}

async function finishLessonsImport(page: Page): Promise<void> {
  await confirmLessonsImport(page);
  await pressButton(page, 'Done');
}

async function openExportSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByText('File size').waitFor();
}

defineScreens([
  { name: 'share', url: '/share', states: ['results', 'classroom'] },
  { name: 'share-choose-lessons', url: '/export/lessons' },
  {
    name: 'share-export-lessons',
    url: '/export/lessons?lessonId=habitats',
    runSteps: (page) => page.getByText('File size').waitFor(),
  },
  {
    name: 'share-export-results',
    url: '/share',
    states: ['results', 'classroom'],
    runSteps: (page) => openExportSheet(page, /^Export results/),
  },
  {
    name: 'share-backup',
    url: '/share',
    states: ['results'],
    runSteps: (page) => openExportSheet(page, /^Back up everything/),
  },
  { name: 'share-import-lessons', url: '/share', runSteps: openLessonsImport },
  {
    name: 'share-import-results',
    url: '/share',
    states: ['results', 'classroom'],
    runSteps: (page) => openImport(page, { formatVersion: 1, sessions: SESSIONS }),
  },
  {
    name: 'share-import-backup',
    url: '/share',
    async runSteps(page) {
      const backupFields = {
        packageType: 'backup',
        students: [createStudent()],
        sessions: SESSIONS,
      };
      await openImport(page, { ...backupFields, ...(await renderLessonsJson()) });
    },
  },
  {
    name: 'share-import-report',
    url: '/share',
    async runSteps(page) {
      await openImport(page, { ...(await renderLessonsJson()), images: {} });
      await pressButton(page, 'Import');
      await getButton(page, 'Done').waitFor();
    },
  },
  {
    name: 'share-import-several-files',
    url: '/share',
    async runSteps(page) {
      const contents = [await renderLessonsJson(), { formatVersion: 1, sessions: SESSIONS }, {}];
      const files = contents.map((json) => createJsonFile(json));
      await chooseFiles(getButton(page, /^Import a file/), files);
    },
    expectedText: 'Skip this file',
  },
  {
    name: 'share-after-import',
    url: '/share',
    runSteps: finishLessonsImport,
    expectedText: 'Undo the last import',
  },
  {
    name: 'share-undo-import',
    url: '/share',
    async runSteps(page) {
      await finishLessonsImport(page);
      await pressButton(page, /^Undo the last import/);
    },
    expectedText: 'Undo the last import?',
  },
  {
    name: 'share-import-rejected',
    url: '/share',
    runSteps: (page) => openImport(page, { formatVersion: 2 }),
  },
  { name: 'share-no-results', url: '/share', runSteps: pressInOrder(/^Export results/) },
  { name: 'share-no-lessons', url: '/export/lessons', states: ['empty'] },
  {
    name: 'share-send-results',
    url: '/student',
    states: ['studentMode', 'results'],
    runSteps: (page) => openExportSheet(page, 'Send results'),
  },
  {
    name: 'share-choose-file',
    url: '/share',
    states: ['pin'],
    runSteps: pressInOrder(/^Import a file/, ...SAMPLE_PIN),
  },
  {
    name: 'share-import-reading',
    url: '/share',
    states: ['stalledMediaWrites'],
    runSteps: async (page) => pickImportFile(page, await renderLessonsJson()),
    expectedText: 'Reading the file',
  },
  {
    name: 'share-import-saving',
    url: '/share',
    states: ['stalledWrites'],
    runSteps: confirmLessonsImport,
    expectedText: 'Loading',
  },
  {
    name: 'share-import-write-failure',
    url: '/share',
    states: ['failingWrites'],
    async runSteps(page) {
      await openImport(page, { formatVersion: 1, sessions: SESSIONS });
      await pressButton(page, 'Import');
    },
    expectedText: "couldn't be saved",
  },
  {
    name: 'share-import-unreadable',
    url: '/share',
    states: ['failingInputs'],
    runSteps: pressInOrder(/^Import a file/),
    expectedText: 'Nothing was imported',
  },
  {
    name: 'share-export-progress',
    url: '/export/lessons?lessonId=habitats',
    states: ['stalledExports'],
    runSteps: pressInOrder('Save to a folder'),
    expectedText: 'Making the file',
  },
  {
    name: 'share-export-failure',
    url: '/export/lessons?lessonId=habitats',
    states: ['failingExports'],
    runSteps: pressInOrder('Save to a folder'),
    expectedText: "couldn't be made",
  },
  {
    name: 'share-export-incomplete',
    url: '/export/lessons?lessonId=habitats',
    states: ['missingImages'],
    runSteps: pressInOrder('Save to a folder'),
    expectedText: 'Some things were left out',
  },
  {
    name: 'share-backup-progress',
    url: '/share',
    states: ['results', 'stalledExports'],
    runSteps: pressInOrder(/^Back up everything/, 'Save to a folder'),
    expectedText: 'Making the file',
  },
  {
    name: 'share-backup-shared',
    url: '/share',
    states: ['results'],
    async runSteps(page) {
      await pressButton(page, /^Back up everything/);
      await pressButton(page.getByRole('dialog'), 'Share');
    },
    expectedText: 'I saved the backup',
  },
  {
    name: 'share-results-read-failure',
    url: '/share',
    states: ['results', 'failingSessionIndex'],
    runSteps: pressInOrder(/^Export results/),
    expectedText: 'Try again',
  },
  {
    name: 'share-import-nothing-new',
    url: '/share',
    states: ['results'],
    runSteps: (page) => pickImportFile(page, { formatVersion: 1, sessions: [STORED_SESSION] }),
    expectedText: 'Nothing new in this file',
  },
  {
    name: 'share-ask-name',
    url: '/student',
    states: ['studentMode', 'results', 'unnamedStudent'],
    runSteps: pressInOrder('Send results'),
    expectedText: 'What is your name?',
  },
  {
    name: 'share-export-email-limit',
    url: '/export/lessons?lessonId=road-or-sky',
    states: ['oversizedImages'],
    expectedText: 'Too large for most email',
  },
  {
    name: 'share-export-size-limit',
    url: '/export/lessons',
    states: ['oversizedImages'],
    async runSteps(page) {
      await page.getByRole('checkbox', { name: 'Everything' }).click();
      await pressButton(page, 'Continue');
    },
    expectedText: '200 MB',
  },
]);
