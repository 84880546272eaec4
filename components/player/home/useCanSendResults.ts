import { useAppSelector } from '@/hooks/useAppStore';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { selectActiveStudent } from '@/store/selectors';

/** True once the active student has a session, and after a failed read, which sending retries. */
export function useCanSendResults(): boolean {
  const student = useAppSelector(selectActiveStudent);
  const { status, summaries } = useSessionSummaries();
  if (!student) return false;
  return status === 'failed' || summaries.some(({ studentId }) => studentId === student.id);
}
