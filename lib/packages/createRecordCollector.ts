import { boolean, number, object, string, type ObjectSchema } from 'yup';

import { LANGUAGE_CODES } from '@/constants/languages';
import { MAX_STUDENT_NAME_LENGTH, MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@/constants/limits';
import { createTextSchema, idSchema } from '@/lib/fieldSchemas';
import { cardSchema, categorySchema, lessonSchema, type Library } from '@/lib/library/schemas';
import { sessionSchema, type Session } from '@/lib/results/schemas';
import { THEMES, type Preferences } from '@/lib/settings/settings';
import { isObject } from '@/lib/storage/storedValue';
import { studentSchema, type Student } from '@/lib/students/schemas';

import { createValidator } from './createValidator';
import { FORMAT_VERSION, type PackageContent, type PackageType } from './packageContent';
import type { PackageEntry } from './packageEntry';
import { PackageError, wrapParseErrors } from './PackageError';

/** The top-level fields. The members of the collections are validated one by one. */
const headerSchema = object({
  formatVersion: number().oneOf([FORMAT_VERSION]).required(),
  packageType: string().oneOf(['lessons', 'results', 'backup'] as const),
  studentName: createTextSchema(MAX_STUDENT_NAME_LENGTH).default(''),
});

const preferencesSchema: ObjectSchema<Partial<Preferences>> = object({
  activeStudentId: idSchema,
  soundOn: boolean(),
  textScale: number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE),
  reduceMotion: boolean(),
  theme: string().oneOf(THEMES),
  language: string().oneOf(LANGUAGE_CODES),
});

const REQUIRED_ARRAYS: Record<PackageType, string[]> = {
  lessons: ['cards', 'categories', 'lessons'],
  results: ['sessions'],
  backup: ['cards', 'categories', 'lessons', 'students', 'sessions'],
};

export interface ParsedPackage {
  content: PackageContent;
  /** Records that failed their schema and are not in `content`. */
  invalidRecordCount: number;
}

interface RecordCollector {
  /** Ignores the members of unknown fields. */
  addEntry(entry: PackageEntry): void;
  /** Throws a `PackageError` unless the entries form a package. */
  finishPackage(): ParsedPackage;
}

/** A category may name its image only in `imagePath`, whose file name is the hash. */
function inferImageHash(category: unknown): unknown {
  if (!isObject(category) || typeof category.imagePath !== 'string') return category;
  const pathHash = /([0-9a-f]{64})\.jpg$/.exec(category.imagePath)?.[1];
  return { ...category, imageHash: category.imageHash ?? pathHash };
}

/** Lessons can be corrected and sent again, but results and backups may be the only copy. */
function canOmitInvalidRecords(content: PackageContent): boolean {
  return content.packageType === 'results'
    ? content.sessions.length > 0
    : content.packageType === 'backup';
}

export function createRecordCollector(): RecordCollector {
  const validateCard = createValidator(cardSchema);
  const validateCategory = createValidator(categorySchema);
  const validateLesson = createValidator(lessonSchema);
  const validateStudent = createValidator(studentSchema);
  const validateSession = createValidator(sessionSchema);
  const validatePreferences = createValidator(preferencesSchema);

  const header = new Map<string, unknown>();
  const settings: Partial<Preferences> = {};
  const library: Library = { cards: [], categories: [], lessons: [] };
  const students: Student[] = [];
  const sessions: Session[] = [];
  const recordErrors: string[] = [];

  function addMember(field: string, key: string, value: unknown): void {
    if (field === 'cards') library.cards.push(validateCard(value));
    if (field === 'categories') library.categories.push(validateCategory(inferImageHash(value)));
    if (field === 'lessons') library.lessons.push(validateLesson(value));
    if (field === 'students') students.push(validateStudent(value));
    if (field === 'sessions') sessions.push(validateSession(value));
    if (field === 'settings') Object.assign(settings, validatePreferences({ [key]: value }));
  }

  function buildContent(): PackageContent {
    const { packageType = header.has('lessons') ? 'lessons' : 'results', studentName } =
      createValidator(headerSchema)(Object.fromEntries(header));
    const missingField = REQUIRED_ARRAYS[packageType].find(
      (name) => !Array.isArray(header.get(name)),
    );
    if (missingField) throw new PackageError('invalid', `"${missingField}" is not an array`);

    if (packageType === 'lessons') return { packageType, ...library };
    if (packageType === 'results') return { packageType, studentName, sessions };
    return { packageType, ...library, students, settings, sessions };
  }

  return {
    addEntry(entry) {
      try {
        if (entry.type === 'field') header.set(entry.field, entry.value);
        else addMember(entry.field, entry.key, entry.value);
      } catch (error) {
        recordErrors.push(`Invalid record in "${entry.field}": ${String(error)}`);
      }
    },
    finishPackage() {
      const content = wrapParseErrors('header', buildContent);
      const [firstError] = recordErrors;
      if (firstError && !canOmitInvalidRecords(content))
        throw new PackageError('invalid', firstError);
      return { content, invalidRecordCount: recordErrors.length };
    },
  };
}
