import type { Lesson, Library } from '@/lib/library/schemas';
import { DEFAULT_TEACHING_OPTIONS } from '@/lib/player/teachingDefaults';
import type { TeachingOptions } from '@/lib/player/teachingOptions';
import type { Attempt } from '@/lib/results/schemas';
import { decodeSession } from '@/lib/storage/sessionFiles';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import type { AccessSettings } from '@/lib/students/accessSettings';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { openLesson } from './playLesson';
import { createLibrary, createStudent } from './records';
import { renderApp } from './renderApp';

interface StudentAppOptions {
  access?: Partial<AccessSettings>;
  lesson?: Partial<Lesson>;
  teaching?: Partial<TeachingOptions>;
  /** Replaces the library that `lesson` and `teaching` configure. */
  library?: Library;
  services?: FakeServices;
}

/** Starts the app on Student Home, as Sam. */
export async function renderStudentHome(options: StudentAppOptions = {}): Promise<FakeServices> {
  const { access, lesson, teaching, services = createFakeServices() } = options;
  const teachingOptions = teaching && { ...DEFAULT_TEACHING_OPTIONS, ...teaching };
  const library = options.library ?? createLibrary({ teachingOptions, ...lesson });
  const student = createStudent({
    accessSettings: access && { ...DEFAULT_ACCESS_SETTINGS, ...access },
  });
  await renderApp({
    url: '/student',
    services,
    data: { ...library, students: [student] },
    settings: { mode: 'student' },
  });
  return services;
}

/** Starts the app and opens the lesson, whose first card then accepts input. */
export async function renderPlayer(options?: StudentAppOptions): Promise<FakeServices> {
  const services = await renderStudentHome(options);
  await openLesson();
  return services;
}

/** Reads the stored attempts of the running session. */
export async function readActiveAttempts({ keyValueStore }: FakeServices): Promise<Attempt[]> {
  const stored = decodeSession(await keyValueStore.getItem('activeSession'));
  if (!('data' in stored)) throw new Error(`The active session has status "${stored.status}"`);
  return stored.data.attempts;
}
