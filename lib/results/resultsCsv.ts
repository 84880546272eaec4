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

interface CsvFormatter {
  formatHeader(type: CsvType): string;
  formatSessionRows(summaries: readonly SessionSummary[]): string;
  formatAttemptRows(
    sessions: readonly Session[],
    categoriesById: ReadonlyMap<string, Category>,
  ): string;
}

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

function escapeCells(cells: Cell[]): string {
  return unparse([cells], { escapeFormulae: FORMULA_START });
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

function getCommonCells(session: Session | SessionSummary, inputName: string | undefined): Cell[] {
  return [
    session.studentName,
    session.lessonTitle,
    formatLocalTime(session.startedAt),
    formatFlag(session.status === 'completed'),
    formatFlag(session.isExcludedFromProgress),
    inputName,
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

/** Names repeat in thousands of rows, so a formatter escapes or translates each of them once. */
export function createCsvFormatter(t: TFunction): CsvFormatter {
  const escapeText = memoize((text: string) => escapeCells([text]));
  const translateInputMethod = memoize(
    (inputMethod: Session['inputMethod']) =>
      inputMethod && t(`results.inputMethods.${inputMethod}`),
  );

  function formatCell(cell: Cell): Cell {
    return typeof cell === 'string' ? escapeText(cell) : cell;
  }

  /** Writes each of `rows` after the COMMON_COLUMNS of `session`. */
  function formatRows(session: Session | SessionSummary, rows: Cell[][]): string {
    const commonText = escapeCells(
      getCommonCells(session, translateInputMethod(session.inputMethod)),
    );
    return rows.map((cells) => `${commonText},${cells.map(formatCell).join(',')}\r\n`).join('');
  }

  return {
    formatHeader(type) {
      const headings = [...COMMON_COLUMNS, ...COLUMNS[type]].map((column) =>
        t(`progress.columns.${column}`),
      );
      return `${BYTE_ORDER_MARK}${escapeCells(headings)}\r\n`;
    },
    formatSessionRows: (summaries) =>
      summaries.map((summary) => formatRows(summary, [getScoreCells(summary)])).join(''),
    formatAttemptRows: (sessions, categoriesById) =>
      sessions
        .map((session) => formatRows(session, getAttemptCells(session, categoriesById)))
        .join(''),
  };
}
