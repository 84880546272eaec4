import type { Page } from '@playwright/test';

import { SAMPLE_PIN } from '@/dev/devStates';
import { createSession, createStudent } from '@/test/records';

import { defineScreens } from '../support/defineScreens';
import { createJsonFile, renderLessonsJson } from '../support/packageFiles';
import { chooseFiles, getButton, pressButton, pressInOrder } from '../support/pageActions';

const SESSIONS = [
  createSession({ id: 'sam-at-home' }),
  createSession({ id: 'noor-at-home', studentId: 'other-noor', studentName: 'Noor' }),
  createSession({ id: 'sam-habitats-10' }),
];

async function openImport(page: Page, json: object): Promise<void> {
  await chooseFiles(getButton(page, /^Import a file/), createJsonFile(json));
  await getButton(page, /^(Import|Choose another file)$/).waitFor();
}

async function openLessonsImport(page: Page): Promise<void> {
  await openImport(page, await renderLessonsJson());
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
]);
