import { string, type StringSchema } from 'yup';

import { countCharacters, normalizeText } from '@/lib/text/normalizeText';

/** Ids and hashes become file names, so they must not contain path syntax. */
export const idSchema = string().matches(/^[A-Za-z0-9_-]{1,64}$/);
export const hashSchema = string().matches(/^[0-9a-f]{64}$/);
export const dateTimeSchema = string()
  .datetime({ allowOffset: true })
  .test({
    name: 'validDate',
    message: ({ path }) => `${path} is not a calendar date`,
    skipAbsent: true,
    test: (value) => !Number.isNaN(Date.parse(value ?? '')),
  });

/** Normalizes user text. A value over `maxLength` fails with the error type `maxLength`. */
export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .transform((value: unknown) => (typeof value === 'string' ? normalizeText(value) : value))
    .test({
      name: 'maxLength',
      message: ({ path }) => `${path} exceeds ${maxLength} code points`,
      skipAbsent: true,
      test: (value) => countCharacters(value ?? '') <= maxLength,
    });
}
