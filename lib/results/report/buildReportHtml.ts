import type { TFunction } from 'i18next';
import escape from 'lodash/escape';

import { buildHtmlDocument } from '@/lib/print/buildHtmlDocument';
import { formatDate } from '@/locales/formatDate';
import type { PaperSize } from '@/services/printer';

import { isCountedInProgress } from '../accuracy';
import {
  describeCardDifficulty,
  describeMostFrequentError,
  describeGoal,
  describeGoalProgress,
  describeLessonFigures,
  describePositionBias,
  type Translator,
} from '../describeResults';
import { joinDetails } from '../joinDetails';
import type { MasteryGoal } from '../masteryGoal';
import { buildChartHtml } from './buildChartHtml';
import type { LessonReport, Report } from './buildReport';
import { buildSessionsSection } from './buildSessionsSection';
import { REPORT_CSS } from './reportCss';
import { buildRow, buildSection, buildTable, buildTextElement } from './reportElements';

// With the row limit of the sessions section, these keep any report within two pages of A4 or Letter.
const MAX_CHART_COUNT = 2;
const MAX_LESSON_ROW_COUNT = 8;

interface ReportOptions {
  imageUris: ReadonlyMap<string, string>;
  paperSize: PaperSize;
  createdAtMs: number;
}

function buildSubtitle({ periodSummaries, goal }: Report, { t, language }: Translator): string {
  const [firstDate = '', lastDate = ''] = [periodSummaries.at(-1), periodSummaries[0]].map(
    (summary) => summary && formatDate(summary.startedAt, 'date', language),
  );
  const sessionCount = periodSummaries.length;
  const countedSessionCount = periodSummaries.filter(isCountedInProgress).length;
  const text = joinDetails(
    firstDate === lastDate ? firstDate : t('progress.report.dateRange', { firstDate, lastDate }),
    t('progress.report.sessionCount', { count: sessionCount }),
    countedSessionCount < sessionCount &&
      t('progress.report.countedSessions', { count: countedSessionCount }),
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
    buildTextElement('p', describeMostFrequentError(analysis.confusionMatrix, t)),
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
  const figures = hardestCards.map((card) => {
    const { label, imageHash = '' } = card;
    const uri = imageUris.get(imageHash);
    const image = uri ? `<img alt="" src="${uri}">` : '<div class="placeholder"></div>';
    const caption = describeCardDifficulty(card, t);
    return `<figure>${image}${buildTextElement('b', label)}${buildTextElement('p', caption, 'muted')}</figure>`;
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
    .map(({ title, goalProgress }) =>
      buildRow([title, describeGoalProgress(goalProgress, goal, translator)]),
    );
  const count = otherLessons.length - rows.length;
  return buildSection(t('progress.report.otherLessons'), [
    buildTable('lessons', [t('results.lesson'), t('progress.goal.title')], rows),
    count > 0 && buildTextElement('p', t('progress.report.moreLessons', { count }), 'muted'),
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
