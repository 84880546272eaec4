import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { unparse } from 'papaparse';

import type { Category } from '@/lib/library/schemas';
import { calculatePercentage } from '@/lib/player/calculateScore';

import { resolveSessionCategory } from './resolveSessionCategory';
import type { Session } from './schemas';
import type { SessionSummary } from './summarizeSession';

export type CsvType = 'sessions' | 'attempts';

type Cell = string | number | undefined;

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

const COMMON_COLUMNS = ['student', 'lesson', 'started'] as const;
const COLUMNS = {
  sessions: [
    ...COMMON_COLUMNS,
    'completed',
    'correct',
    'prompted',
    'answered',
    'cards',
    'percent',
    'input',
    'imported',
    'excluded',
    'note',
    'sessionId',
  ],
  attempts: [
    ...COMMON_COLUMNS,
    'order',
    'card',
    'chosenCategory',
    'correctCategory',
    'correct',
    'prompted',
    'retry',
    'responseMs',
    'chosenPosition',
    'correctPosition',
    'input',
    'completed',
    'excluded',
    'sessionId',
  ],
} as const;

function formatRows(rows: Cell[][]): string {
  // Names repeat in thousands of rows, so each distinct text is escaped once.
  const escapeText = memoize((text: string) =>
    unparse([[text]], { escapeFormulae: FORMULA_START }),
  );
  const formatCell = (cell: Cell): Cell => (typeof cell === 'string' ? escapeText(cell) : cell);
  return rows.map((cells) => `${cells.map(formatCell).join(',')}\r\n`).join('');
}

/** Returns local time as `YYYY-MM-DD HH:mm`, which a spreadsheet reads as a date in any locale. */
function formatLocalTime(time: string): string {
  const date = new Date(time);
  const shiftedDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return shiftedDate.toISOString().slice(0, 'YYYY-MM-DD HH:mm'.length).replace('T', ' ');
}

/** 1 and 0 can be summed, and mean the same in every language. */
function formatFlag(value: boolean | undefined): number {
  return value ? 1 : 0;
}

function formatPosition(targetIndex: number | undefined): Cell {
  return targetIndex === undefined ? undefined : targetIndex + 1;
}

function getCommonCells(session: Session | SessionSummary): Cell[] {
  return [session.studentName, session.lessonTitle, formatLocalTime(session.startedAt)];
}

export function formatCsvHeader(type: CsvType, t: TFunction): string {
  return (
    BYTE_ORDER_MARK + formatRows([COLUMNS[type].map((column) => t(`progress.columns.${column}`))])
  );
}

export function formatSessionRows(summaries: readonly SessionSummary[], t: TFunction): string {
  return formatRows(
    summaries.map((summary) => {
      const isCompleted = summary.status === 'completed';
      return [
        ...getCommonCells(summary),
        formatFlag(isCompleted),
        summary.correct,
        summary.promptedCount,
        summary.answeredCount,
        summary.total,
        isCompleted ? calculatePercentage(summary.correct, summary.total) : undefined,
        summary.inputMethod && t(`results.inputMethods.${summary.inputMethod}`),
        formatFlag(summary.source === 'imported'),
        formatFlag(summary.isExcludedFromProgress),
        summary.note,
        summary.id,
      ];
    }),
  );
}

function getAttemptRows(
  session: Session,
  categoriesById: ReadonlyMap<string, Category>,
  t: TFunction,
): Cell[][] {
  const commonCells = getCommonCells(session);
  const inputMethod = session.inputMethod && t(`results.inputMethods.${session.inputMethod}`);
  return sortBy(session.attempts, 'order').map((attempt, index) => [
    ...commonCells,
    index + 1,
    attempt.cardLabel,
    resolveSessionCategory(session, attempt.chosenCategoryId, categoriesById).name,
    resolveSessionCategory(session, attempt.correctCategoryId, categoriesById).name,
    formatFlag(attempt.isCorrect),
    formatFlag(attempt.isPrompted),
    formatFlag(attempt.isRetry),
    attempt.responseMs,
    formatPosition(attempt.chosenTargetIndex),
    formatPosition(attempt.correctTargetIndex),
    inputMethod,
    formatFlag(session.status === 'completed'),
    formatFlag(session.isExcludedFromProgress),
    session.id,
  ]);
}

export function formatAttemptRows(
  sessions: readonly Session[],
  categoriesById: ReadonlyMap<string, Category>,
  t: TFunction,
): string {
  return formatRows(sessions.flatMap((session) => getAttemptRows(session, categoriesById, t)));
}
