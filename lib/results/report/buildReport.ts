import type { Card, Category, Lesson } from '@/lib/library/schemas';

import { isCountedInProgress } from '../accuracy';
import { analyzeSessions, type SessionAnalysis } from '../analyzeSessions';
import { evaluateGoal, type GoalProgress } from '../evaluateGoal';
import { findHardestCards, type CardDifficulty } from '../findHardestCards';
import type { MasteryGoal } from '../masteryGoal';
import type { Session } from '../schemas';
import { filterSessions, getLessonKey } from '../sessionFilter';
import { groupByLesson } from '../sessionGroups';
import type { SessionSummary } from '../summarizeSession';

export interface ReportRequest {
  studentName: string;
  goal: MasteryGoal;
  /** The student's sessions of all time, newest first. Goals are evaluated on these. */
  summaries: SessionSummary[];
  /** Those of `summaries` that are in the report's period. */
  periodSummaries: SessionSummary[];
  /** Whether the author's notes are printed with their sessions. */
  hasNotes: boolean;
}

interface ReportRecords {
  /** The whole sessions of those `periodSummaries` that count in progress. */
  sessions: Session[];
  cardsByKey: ReadonlyMap<string, Card>;
  categoriesByKey: ReadonlyMap<string, Category>;
  lessonsByKey: ReadonlyMap<string, Lesson>;
}

export interface LessonReport {
  title: string;
  goalProgress: GoalProgress;
  summaries: SessionSummary[];
  analysis: SessionAnalysis;
}

export interface Report extends Omit<ReportRequest, 'summaries'> {
  /** Most recently played first. */
  lessons: LessonReport[];
  hardestCards: (CardDifficulty & { imageHash?: string })[];
  unreadableCount: number;
}

export function buildReport(
  { summaries, ...request }: ReportRequest,
  { sessions, cardsByKey, categoriesByKey, lessonsByKey }: ReportRecords,
): Report {
  const countedSummaries = request.periodSummaries.filter(isCountedInProgress);
  return {
    ...request,
    lessons: groupByLesson(countedSummaries, lessonsByKey).map((lesson) => ({
      title: lesson.name,
      goalProgress: evaluateGoal(
        filterSessions(summaries, { lessonKey: lesson.key }),
        request.goal,
      ),
      summaries: lesson.summaries,
      analysis: analyzeSessions(
        sessions.filter((session) => getLessonKey(session) === lesson.key),
        categoriesByKey,
      ),
    })),
    hardestCards: findHardestCards(sessions).map((card) => ({
      ...card,
      imageHash: cardsByKey.get(card.key)?.imageHash,
    })),
    unreadableCount: countedSummaries.length - sessions.length,
  };
}
