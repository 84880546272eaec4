import type { Library } from '@/lib/library/schemas';
import {
  applyImportPlan,
  hasChanges,
  listWrittenRecords,
  type ImportPlan,
} from '@/lib/packages/importPlan';
import { planBackupRestore } from '@/lib/packages/mergeBackup';
import {
  copyLibrary,
  planLessonAssignment,
  planLessonsImport,
  type MergeChoice,
} from '@/lib/packages/mergeLessons';
import { planResultsImport } from '@/lib/packages/mergeResults';
import type { BackupContent } from '@/lib/packages/packageContent';
import type { Session } from '@/lib/results/schemas';
import type { StudentMatch } from '@/lib/students/matchStudents';

import type { ImportTransaction } from './importTransaction';
import { selectActiveStudent } from './selectors';
import { loadSessionSummaries } from './sessionThunks';
import type { AppThunk } from './types';
import type { DataUpdate, UndoOptions } from './updateData';

export interface CommitOptions extends UndoOptions {
  /** The transaction that the package was staged in. */
  transaction: ImportTransaction;
}

/** Stores a staged package, all or nothing, and resolves to what was written. */
export type ImportThunk = AppThunk<Promise<ImportPlan>>;

async function commitPlan(
  plan: ImportPlan,
  { transaction, undoMessage }: CommitOptions,
): Promise<ImportPlan> {
  const update: DataUpdate = (data) => applyImportPlan(data, plan);
  const edit = { update, sessions: listWrittenRecords(plan.sessions), undoMessage };
  await transaction.commitImport(hasChanges(plan) ? edit : undefined);
  return plan;
}

/** In Student mode the lessons are also assigned to the active student. */
export function importLessons(
  library: Library,
  mergeChoice: MergeChoice,
  options: CommitOptions,
): ImportThunk {
  return (_dispatch, getState, { crypto }) => {
    const incoming =
      mergeChoice === 'copy' ? copyLibrary(library, () => crypto.createId()) : library;
    const { data } = getState();
    const student = selectActiveStudent(getState());
    const assignment =
      student && data.settings.mode === 'student'
        ? planLessonAssignment(student, incoming.lessons, new Date().toISOString())
        : {};
    return commitPlan({ ...planLessonsImport(data, incoming), ...assignment }, options);
  };
}

export function importResults(
  sessions: Session[],
  matches: StudentMatch[],
  options: CommitOptions,
): ImportThunk {
  return async (dispatch, getState, { crypto }) => {
    const summaries = await dispatch(loadSessionSummaries());
    const plan = planResultsImport(
      { summaries, students: getState().data.students },
      { sessions, matches },
      { createId: () => crypto.createId(), updatedAt: new Date().toISOString() },
    );
    return commitPlan(plan, options);
  };
}

export function restoreBackup(backup: BackupContent, options: CommitOptions): ImportThunk {
  return async (dispatch, getState) => {
    const summaries = await dispatch(loadSessionSummaries());
    return commitPlan(planBackupRestore(getState().data, summaries, backup), options);
  };
}
