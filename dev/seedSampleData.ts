import { toByteArray } from 'base64-js';

import { MAX_TEXT_SCALE } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import { createPinLock } from '@/lib/pin/pinLock';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import { getImagePath } from '@/lib/storage/filePaths';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import type { Student } from '@/lib/students/schemas';
import type { Services } from '@/services/services';
import { createStudent } from '@/test/records';
import { seedStorage } from '@/test/seedStorage';

import { SAMPLE_PIN, type DevOptions, type DevState } from './devStates';
import { listEmojiNames, type Catalog } from './sample/catalog';
import { createCatalogLibrary } from './sample/createCatalogLibrary';
import { LONG_CONTENT_CATALOG } from './sample/longContentCatalog';
import { SAMPLE_CATALOG } from './sample/sampleCatalog';
import { getSampleImage } from './sample/sampleImages';
import { simulateTerm } from './sample/simulateTerm';

const LONG_STUDENT_NAME = 'Samantha Featherstonehaugh-Cholmondeleys';
const CLASSMATES = [
  createStudent({ id: 'noor', name: 'Noor' }),
  createStudent({ id: 'leo', name: 'Leo' }),
];

function selectCatalog(states: DevState[]): Catalog {
  if (states.includes('empty')) return { categories: [], descriptionsByCardId: {}, lessons: [] };
  return states.includes('longContent') ? LONG_CONTENT_CATALOG : SAMPLE_CATALOG;
}

function selectStudentName(states: DevState[]): string {
  if (states.includes('unnamedStudent')) return '';
  return states.includes('longContent') ? LONG_STUDENT_NAME : 'Sam';
}

function createStudents({ states, accessSettings }: DevOptions): Student[] {
  if (states.includes('empty')) return [];
  const activeStudent = createStudent({
    id: 'sam',
    name: selectStudentName(states),
    accessSettings: { ...DEFAULT_ACCESS_SETTINGS, ...accessSettings },
  });
  return states.includes('classroom') ? [activeStudent, ...CLASSMATES] : [activeStudent];
}

function createPastTimestamp(ageDays: number): string {
  return new Date(Date.now() - ageDays * DAY_MS).toISOString();
}

async function writeImages({ fileStore }: Services, catalog: Catalog): Promise<void> {
  for (const { hash, jpegBase64 } of listEmojiNames(catalog).map(getSampleImage)) {
    await fileStore.writeBytes(getImagePath(hash), toByteArray(jpegBase64));
  }
}

export async function seedSampleData(services: Services, options: DevOptions): Promise<void> {
  const { crypto } = services;
  const { states } = options;
  const catalog = selectCatalog(states);
  const library = createCatalogLibrary(catalog);
  const students = createStudents(options);
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    activeStudentId: students[0]?.id,
    ...(states.includes('studentMode') && { mode: 'student' }),
    ...(states.includes('spanish') && { language: 'es' }),
    ...(states.includes('largeText') && { textScale: MAX_TEXT_SCALE }),
    ...(states.includes('backupDue') && { backupOutdatedAt: createPastTimestamp(30) }),
    ...(states.includes('pin') && {
      pinLock: {
        ...(await createPinLock(SAMPLE_PIN, crypto.createId(), crypto.hashBytes)),
        ...(states.includes('pinResetDue') && { resetRequestedAt: createPastTimestamp(1) }),
      },
    }),
  };
  const hasResults = states.includes('results') || states.includes('classroom');

  if (!states.includes('missingImages')) await writeImages(services, catalog);
  await seedStorage(services, {
    data: { ...library, students, settings },
    sessions: hasResults ? simulateTerm(library, students, Date.now()) : [],
  });
}
