import { parse } from 'papaparse';

import { createI18n } from '@/locales/i18n';
import {
  createLocalTime,
  createSessionWithAttempts,
  createSummary,
  WRONG_CHOICE,
} from '@/test/resultRecords';

import { createCsvFormatter } from './resultsCsv';

const { formatAttemptRows, formatHeader, formatSessionRows } = createCsvFormatter(createI18n().t);

function parseFirstRow(type, rowsText) {
  return parse(formatHeader(type) + rowsText, { header: true }).data[0];
}

function exportSummary(fields) {
  return parseFirstRow('sessions', formatSessionRows([createSummary(fields)]));
}

it('starts with a byte order mark', () => {
  expect(formatHeader('sessions')).toMatch(/^\uFEFFStudent,/);
});

it('writes a session under the right headings, in local time', () => {
  const fields = {
    startedAt: createLocalTime(4, 23, 5),
    correct: 5,
    promptedCount: 2,
    answeredCount: 8,
    total: 8,
    inputMethod: 'switch',
    note: 'Tired',
  };
  expect(exportSummary(fields)).toEqual({
    Student: 'Sam',
    Lesson: 'Fruit or vehicle?',
    Started: '2027-01-04 23:05',
    Completed: '1',
    Correct: '5',
    'With help': '2',
    Answered: '8',
    Cards: '8',
    Percent: '63',
    Input: 'Switch',
    Imported: '0',
    'Left out': '0',
    Note: 'Tired',
    'Session ID': 'session',
  });
});

it('writes an attempt under the right headings', () => {
  const attempt = { ...WRONG_CHOICE, chosenTargetIndex: 1, correctTargetIndex: 0, isRetry: true };
  const session = createSessionWithAttempts([attempt], {
    startedAt: createLocalTime(4),
    inputMethod: 'touch',
  });
  expect(parseFirstRow('attempts', formatAttemptRows([session], new Map()))).toEqual({
    Student: 'Sam',
    Lesson: 'Fruit or vehicle?',
    Started: '2027-01-04 09:00',
    Order: '1',
    Card: 'Banana',
    'Chosen category': 'Vehicles',
    'Correct category': 'Fruit',
    Correct: '0',
    'With help': '0',
    Retry: '1',
    'Response time (ms)': '2000',
    'Chosen position': '2',
    'Correct position': '1',
    Input: 'Touch',
    Completed: '1',
    'Left out': '0',
    'Session ID': 'session',
  });
});

it('gives an abandoned session no percentage', () => {
  expect(exportSummary({ status: 'abandoned' }).Percent).toBe('');
});

it('writes no blank line for a session without attempts', () => {
  expect(formatAttemptRows([createSessionWithAttempts([])], new Map())).toBe('');
});

it.each(['تفاحة', 'תפוח 2', 'りんご', 'सेब', '🍌', 'a, "b"\nc'])('preserves the text %j', (note) => {
  expect(exportSummary({ note }).Note).toBe(note);
});

it.each(['=1+1', '+1', '-ing', '@SUM(A1)', '=1+1\nsecond line', ' =1', '＝1'])(
  'keeps %j from being read as a formula',
  (note) => {
    expect(exportSummary({ note }).Note).toBe(`'${note}`);
  },
);
