import times from 'lodash/times';

import { createI18n } from '@/locales/i18n';
import { createHistory, createSessionWithAttempts, WRONG_CHOICE } from '@/test/resultRecords';

import { DEFAULT_MASTERY_GOAL } from '../masteryGoal';
import { summarizeSession } from '../summarizeSession';
import { buildReport } from './buildReport';
import { buildReportHtml } from './buildReportHtml';

function renderReport({
  summaries,
  periodSummaries = summaries,
  sessions = [],
  studentName = 'Sam',
  hasNotes = false,
}) {
  const report = buildReport(
    { studentName, goal: DEFAULT_MASTERY_GOAL, summaries, periodSummaries, hasNotes },
    { sessions, cardsByKey: new Map(), categoriesByKey: new Map(), lessonsByKey: new Map() },
  );
  return buildReportHtml(
    report,
    { imageUris: new Map(), paperSize: 'a4', createdAtMs: 0 },
    createI18n(),
  );
}

it('escapes every name and note', () => {
  const markup = '<script>alert(1)</script>';
  const session = createSessionWithAttempts([{ ...WRONG_CHOICE, cardLabel: markup }], {
    lessonTitle: markup,
    note: markup,
    categorySnapshots: [
      { id: 'fruit', name: markup },
      { id: 'vehicles', name: markup },
    ],
  });
  const html = renderReport({
    summaries: [summarizeSession(session)],
    sessions: [session],
    studentName: markup,
    hasNotes: true,
  });
  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script>');
});

it('evaluates the goal on sessions before the period too', () => {
  const summaries = createHistory(9, 9, 9);
  expect(renderReport({ summaries, periodSummaries: summaries.slice(0, 1) })).toContain(
    'Goal met: 3 sessions in a row',
  );
});

it('says how many sessions count in progress when one stopped early', () => {
  expect(renderReport({ summaries: createHistory(5, 5, { status: 'abandoned' }) })).toContain(
    '2 count towards progress',
  );
});

it('says how many sessions it does not list', () => {
  expect(renderReport({ summaries: createHistory(...times(25, () => 5)) })).toContain(
    '5 earlier sessions are not listed.',
  );
});

it('says how many lessons it does not show', () => {
  const summaries = createHistory(...times(12, (index) => ({ lessonId: `lesson-${index}` })));
  expect(renderReport({ summaries })).toContain('2 more lessons are not shown.');
});

it('says how many sessions could not be read', () => {
  expect(renderReport({ summaries: createHistory(5, 5), sessions: [] })).toContain(
    'The answers of 2 sessions couldn&#39;t be read.',
  );
});

it.each([
  ['Needed help on 1 of 2', [{}, { isPrompted: true }]],
  ['Missed 1 of 2, needed help on 1', [WRONG_CHOICE, { isPrompted: true }]],
])('describes a hard card as "%s"', (expectedText, attempts) => {
  const session = createSessionWithAttempts(attempts);
  expect(renderReport({ summaries: [summarizeSession(session)], sessions: [session] })).toContain(
    expectedText,
  );
});

it('flags a single position that keeps a session from the goal', () => {
  const summaries = createHistory({ correct: 8, isSinglePosition: true });
  expect(renderReport({ summaries })).toContain('All in one position');
});

it.each([{ status: 'abandoned' }, { isExcludedFromProgress: true }, { correct: 5 }])(
  'does not flag a single position in a session with %j',
  (fields) => {
    const summaries = createHistory({ correct: 8, isSinglePosition: true, ...fields });
    expect(renderReport({ summaries })).not.toContain('All in one position');
  },
);

it('omits the notes unless they are requested', () => {
  expect(renderReport({ summaries: createHistory({ note: 'Tired' }) })).not.toContain('Tired');
});

it('lists fewer sessions to make room for their notes', () => {
  const summaries = createHistory(...times(12, () => ({ note: 'Tired' })));
  expect(renderReport({ summaries, hasNotes: true })).toContain(
    '2 earlier sessions are not listed.',
  );
});
