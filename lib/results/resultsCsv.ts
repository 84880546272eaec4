import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import { unparse } from 'papaparse';

import type { Category } from '@/lib/library/schemas';
import { calculatePercentage } from '@/lib/player/calculateScore';

import { sortAttempts } from './attempts';
import { resolveSessionCategory } from './resolveSessionCategory';
import type { Session } from './schemas';
import type { SessionSummary } from './summarizeSession';

export type CsvType = 'sessions' | 'attempts';

type Cell = string | number | undefined;

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

const COMMON_COLUMNS = [
  'student',
  'lesson',
  'started',
  'completed',
  'excluded',
  'input',
  'sessionId',
] as const;
const COLUMNS = {
  sessions: ['correct', 'prompted', 'answered', 'cards', 'percent', 'imported', 'note'],
  attempts: [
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
  ],
} as const;

/** Names repeat in thousands of rows, so the returned function escapes each distinct text once. */
function createCellJoiner(): (cells: Cell[]) => string {
  const escapeText = memoize((text: string) =>
    unparse([[text]], { escapeFormulae: FORMULA_START }),
  );
  return (cells) =>
    cells.map((cell) => (typeof cell === 'string' ? escapeText(cell) : cell)).join(',');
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

function getCommonCells(session: Session | SessionSummary, t: TFunction): Cell[] {
  return [
    session.studentName,
    session.lessonTitle,
    formatLocalTime(session.startedAt),
    formatFlag(session.status === 'completed'),
    formatFlag(session.isExcludedFromProgress),
    session.inputMethod && t(`results.inputMethods.${session.inputMethod}`),
    session.id,
  ];
}

function getScoreCells(summary: SessionSummary): Cell[] {
  const { correct, total } = summary;
  return [
    correct,
    summary.promptedCount,
    summary.answeredCount,
    total,
    summary.status === 'completed' ? calculatePercentage(correct, total) : undefined,
    formatFlag(summary.source === 'imported'),
    summary.note,
  ];
}

function getAttemptCells(
  session: Session,
  categoriesById: ReadonlyMap<string, Category>,
): Cell[][] {
  return sortAttempts(session.attempts).map((attempt, index) => [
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
  ]);
}

/** Writes each row of `getRows` after the COMMON_COLUMNS of its session. */
function formatRows<T extends Session | SessionSummary>(
  sessions: readonly T[],
  getRows: (session: T) => Cell[][],
  t: TFunction,
): string {
  const joinCells = createCellJoiner();
  const lines: string[] = [];
  for (const session of sessions) {
    const commonText = joinCells(getCommonCells(session, t));
    for (const cells of getRows(session)) lines.push(`${commonText},${joinCells(cells)}\r\n`);
  }
  return lines.join('');
}

export function formatCsvHeader(type: CsvType, t: TFunction): string {
  const headings = [...COMMON_COLUMNS, ...COLUMNS[type]].map((column) =>
    t(`progress.columns.${column}`),
  );
  return `${BYTE_ORDER_MARK}${unparse([headings])}\r\n`;
}

export function formatSessionRows(summaries: readonly SessionSummary[], t: TFunction): string {
  return formatRows(summaries, (summary) => [getScoreCells(summary)], t);
}

export function formatAttemptRows(
  sessions: readonly Session[],
  categoriesById: ReadonlyMap<string, Category>,
  t: TFunction,
): string {
  return formatRows(sessions, (session) => getAttemptCells(session, categoriesById), t);
}
