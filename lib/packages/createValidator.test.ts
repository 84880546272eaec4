import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { cardSchema, categorySchema, lessonSchema } from '@/lib/library/schemas';
import { sessionSchema } from '@/lib/results/schemas';
import { studentSchema } from '@/lib/students/schemas';
import backupFixture from '@/test/fixtures/packages/backup-v1.json';

import { createValidator } from './createValidator';

const FIELD_VALUES = [
  undefined,
  '',
  ' Cafe\u0301 ',
  '#abc',
  'x'.repeat(70),
  '3',
  -1,
  1.5,
  true,
  {},
  [],
  ['a'],
  ['a', 'a'],
  ['a', 'b'],
  [{}],
];

function getOutcome(validateInput, input) {
  const result = attempt(validateInput, input);
  return isError(result) ? 'rejected' : result;
}

it.each([
  ['card', cardSchema, backupFixture.cards],
  ['category', categorySchema, backupFixture.categories],
  ['lesson', lessonSchema, backupFixture.lessons],
  ['session', sessionSchema, backupFixture.sessions],
  ['student', studentSchema, backupFixture.students],
])('agrees with yup on a %s, whichever field is changed', (_name, schema, [record]) => {
  const validateRecord = createValidator(schema);
  const validateWithYup = (input) => schema.validateSync(input, { stripUnknown: true });
  const inputs = Object.keys(record).flatMap((field) =>
    FIELD_VALUES.map((value) => ({ ...record, [field]: value })),
  );

  const outcomes = inputs.map((input) => getOutcome(validateRecord, input));

  expect(outcomes).toEqual(inputs.map((input) => getOutcome(validateWithYup, input)));
});
