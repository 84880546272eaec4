import type { TFunction } from 'i18next';
import escape from 'lodash/escape';

import { buildHtmlDocument } from '@/lib/print/buildHtmlDocument';
import { formatDate } from '@/locales/formatDate';
import type { PaperSize } from '@/services/printer';

import {
  describeCommonestError,
  describeGoal,
  describeGoalProgress,
  describeLessonFigures,
  describePositionBias,
  describeScore,
  type Translator,
} from '../describeResults';
import { joinDetails } from '../joinDetails';
import type { MasteryGoal } from '../masteryGoal';
import { buildChartHtml } from './buildChartHtml';
import type { LessonReport, Report } from './buildReport';
import { REPORT_CSS } from './reportCss';

// These limits keep any report within two pages of A4 or Letter.
const MAX_CHART_COUNT = 2;
const MAX_LESSON_ROW_COUNT = 8;
const MAX_SESSION_ROW_COUNT = 20;

interface ReportOptions {
  imageUris: ReadonlyMap<string, string>;
  paperSize: PaperSize;
  createdAtMs: number;
}

/** Escapes `text`, and isolates its direction from that of its surroundings. */
function buildTextElement(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}"><bdi>${escape(text)}</bdi></${tag}>`;
}

function buildTable(className: string, headings: string[], rows: string[][]): string {
  const buildRow = (cells: string[], tag: string): string =>
    `<tr>${cells.map((cell) => buildTextElement(tag, cell)).join('')}</tr>`;
  const rowsHtml = rows.map((row) => buildRow(row, 'td')).join('');
  return `<table class="${className}">${buildRow(headings, 'th')}${rowsHtml}</table>`;
}

function buildSection(
  title: string,
  parts: (string | false | undefined)[],
  className = '',
): string {
  const content = parts.filter(Boolean).join('');
  return `<section class="${className}">${buildTextElement('h2', title)}${content}</section>`;
}

function buildSubtitle({ periodSummaries, goal }: Report, { t, language }: Translator): string {
  const [firstDate = '', lastDate = ''] = [periodSummaries.at(-1), periodSummaries[0]].map(
    (summary) => summary && formatDate(summary.startedAt, 'date', language),
  );
  const text = joinDetails(
    firstDate === lastDate ? firstDate : t('progress.report.dateRange', { firstDate, lastDate }),
    t('progress.report.sessionCount', { count: periodSummaries.length }),
    t('progress.report.goal', { goal: describeGoal(goal, t) }),
  );
  return buildTextElement('p', text);
}

function buildLessonSection(
  lesson: LessonReport,
  goal: MasteryGoal,
  translator: Translator,
): string {
  const { t } = translator;
  const { goalProgress, summaries, analysis } = lesson;
  const status = buildTextElement(
    'b',
    describeGoalProgress(goalProgress, goal, translator),
    goalProgress.status,
  );
  const figures = describeLessonFigures(summaries, analysis.responseTimes, translator).map(
    ({ value, label }) =>
      `<div>${buildTextElement('strong', value)}${buildTextElement('p', label, 'muted')}</div>`,
  );
  const bias = analysis.positionBias && describePositionBias(analysis.positionBias, t);
  const parts = [
    `<div class="figures">${status}${figures.join('')}</div>`,
    buildChartHtml(summaries, goal, translator),
    buildTextElement('p', describeCommonestError(analysis.confusionMatrix, t)),
    bias && `<p class="warning"><b>${escape(bias.title)}</b><br>${escape(bias.message)}</p>`,
  ];
  return buildSection(lesson.title, parts, 'lesson');
}

function buildCardsSection(
  { hardestCards }: Report,
  imageUris: ReportOptions['imageUris'],
  t: TFunction,
): string {
  if (hardestCards.length === 0) return '';
  const figures = hardestCards.map(({ label, imageHash = '', missCount, attemptCount }) => {
    const uri = imageUris.get(imageHash);
    const image = uri ? `<img alt="" src="${uri}">` : '<div class="placeholder"></div>';
    const misses = t('progress.hardestCards.missed', { missCount, attemptCount });
    return `<figure>${image}${buildTextElement('b', label)}${buildTextElement('p', misses, 'muted')}</figure>`;
  });
  return buildSection(t('progress.hardestCards.title'), [
    `<div class="cards">${figures.join('')}</div>`,
  ]);
}

function buildOtherLessonsSection({ lessons, goal }: Report, translator: Translator): string {
  const { t } = translator;
  const otherLessons = lessons.slice(MAX_CHART_COUNT);
  if (otherLessons.length === 0) return '';
  const rows = otherLessons
    .slice(0, MAX_LESSON_ROW_COUNT)
    .map(({ title, goalProgress }) => [
      title,
      describeGoalProgress(goalProgress, goal, translator),
    ]);
  const count = otherLessons.length - rows.length;
  return buildSection(t('progress.report.otherLessons'), [
    buildTable('lessons', [t('results.lesson'), t('progress.goal.title')], rows),
    count > 0 && buildTextElement('p', t('progress.report.moreLessons', { count }), 'muted'),
  ]);
}

function buildSessionsSection({ periodSummaries }: Report, { t, language }: Translator): string {
  const rows = periodSummaries.slice(0, MAX_SESSION_ROW_COUNT).map((summary) => {
    const score = describeScore(summary, t);
    const details = joinDetails(
      score.label,
      summary.promptedCount > 0 && t('progress.report.prompted', { total: summary.promptedCount }),
      summary.isExcludedFromProgress && t('results.excluded'),
      summary.isSinglePosition && t('progress.chart.singlePosition'),
    );
    return [
      formatDate(summary.startedAt, 'dateAndTime', language),
      summary.lessonTitle,
      score.value,
      details,
    ];
  });
  const headings = [
    t('progress.columns.started'),
    t('results.lesson'),
    t('results.session.score'),
    t('results.session.attempts'),
  ];
  const count = periodSummaries.length - rows.length;
  return buildSection(t('results.sessions'), [
    buildTable('sessions', headings, rows),
    count > 0 && buildTextElement('p', t('progress.report.earlierSessions', { count }), 'muted'),
  ]);
}

export function buildReportHtml(
  report: Report,
  { imageUris, paperSize, createdAtMs }: ReportOptions,
  translator: Translator,
): string {
  const { t, language } = translator;
  const { lessons, goal, unreadableCount } = report;
  const title = t('progress.report.heading', { name: report.studentName });
  const parts = [
    `<header>${buildTextElement('h1', title)}${buildSubtitle(report, translator)}</header>`,
    unreadableCount > 0
      ? buildTextElement(
          'p',
          t('results.unreadableSessions', { count: unreadableCount }),
          'warning',
        )
      : '',
    ...lessons
      .slice(0, MAX_CHART_COUNT)
      .map((lesson) => buildLessonSection(lesson, goal, translator)),
    buildCardsSection(report, imageUris, t),
    buildOtherLessonsSection(report, translator),
    buildSessionsSection(report, translator),
    buildTextElement(
      'footer',
      t('progress.report.footer', { date: formatDate(createdAtMs, 'date', language) }),
    ),
  ];
  return buildHtmlDocument({
    title,
    language,
    paperSize,
    css: REPORT_CSS,
    bodyHtml: parts.join('\n'),
  });
}
