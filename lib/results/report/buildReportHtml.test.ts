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
}) {
  const report = buildReport(
    { studentName, goal: DEFAULT_MASTERY_GOAL, summaries, periodSummaries },
    { sessions, cardsByKey: new Map(), categoriesByKey: new Map(), lessonsByKey: new Map() },
  );
  return buildReportHtml(
    report,
    { imageUris: new Map(), paperSize: 'a4', createdAtMs: 0 },
    createI18n(),
  );
}

it('escapes every name', () => {
  const markup = '<script>alert(1)</script>';
  const session = createSessionWithAttempts([{ ...WRONG_CHOICE, cardLabel: markup }], {
    lessonTitle: markup,
    categorySnapshots: [
      { id: 'fruit', name: markup },
      { id: 'vehicles', name: markup },
    ],
  });
  const html = renderReport({
    summaries: [summarizeSession(session)],
    sessions: [session],
    studentName: markup,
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
