import takeWhile from 'lodash/takeWhile';

import { countCharacters } from '@/lib/text/normalizeText';
import { formatDate } from '@/locales/formatDate';

import { describeScore, type Translator } from '../describeResults';
import { isDisqualifiedByPosition, isRoundedUpToGoal } from '../evaluateGoal';
import { joinDetails } from '../joinDetails';
import type { MasteryGoal } from '../masteryGoal';
import type { SessionSummary } from '../summarizeSession';
import type { Report } from './buildReport';
import { buildRow, buildSection, buildTable, buildTextElement } from './reportElements';

/** Sessions and notes share these rows, so that notes never add a third page. */
const MAX_ROW_COUNT = 20;
/** Holds for full-width characters too. */
const NOTE_CHARACTERS_PER_ROW = 60;

function selectListedSessions({ periodSummaries, hasNotes }: Report): SessionSummary[] {
  let rowCount = 0;
  return takeWhile(periodSummaries, ({ note = '' }) => {
    const noteRowCount = hasNotes ? Math.ceil(countCharacters(note) / NOTE_CHARACTERS_PER_ROW) : 0;
    rowCount += 1 + noteRowCount;
    return rowCount <= MAX_ROW_COUNT;
  });
}

function buildSessionRow(
  summary: SessionSummary,
  goal: MasteryGoal,
  { t, language }: Translator,
): string {
  const score = describeScore(summary, t);
  const details = joinDetails(
    score.label,
    summary.promptedCount > 0 && t('progress.report.prompted', { total: summary.promptedCount }),
    summary.isExcludedFromProgress && t('results.excluded'),
    isRoundedUpToGoal(summary, goal) && t('progress.chart.justUnderGoal'),
    isDisqualifiedByPosition(summary, goal) && t('progress.chart.singlePosition'),
  );
  const time = formatDate(summary.startedAt, 'dateAndTime', language);
  return buildRow([time, summary.lessonTitle, score.value, details]);
}

export function buildSessionsSection(report: Report, translator: Translator): string {
  const { t } = translator;
  const headings = [
    t('progress.columns.started'),
    t('results.lesson'),
    t('results.session.score'),
    t('results.session.attempts'),
  ];
  const summaries = selectListedSessions(report);
  const rows = summaries.flatMap((summary) => {
    const sessionRow = buildSessionRow(summary, report.goal, translator);
    if (!report.hasNotes || !summary.note) return [sessionRow];
    const note = buildTextElement('p', summary.note, 'note muted');
    return [sessionRow, `<tr><td colspan="${headings.length}">${note}</td></tr>`];
  });
  const count = report.periodSummaries.length - summaries.length;
  return buildSection(t('results.sessions'), [
    buildTable('sessions', headings, rows),
    count > 0 && buildTextElement('p', t('progress.report.earlierSessions', { count }), 'muted'),
  ]);
}
