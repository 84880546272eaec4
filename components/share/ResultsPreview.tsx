import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStudentName } from '@/components/students/formatStudentName';
import { StudentMatchList } from '@/components/students/StudentMatchList';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { classifySessions } from '@/lib/packages/mergeResults';
import type { ResultsContent } from '@/lib/packages/packageContent';
import { matchStudents } from '@/lib/students/matchStudents';
import { importResults } from '@/store/importThunks';
import { selectSessionSummaries, selectStudents } from '@/store/selectors';

import { PreviewLayout, type PreviewProps } from './PreviewLayout';

export function ResultsPreview({
  content,
  ...props
}: PreviewProps & { content: ResultsContent }): ReactNode {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const summaries = useAppSelector(selectSessionSummaries);
  const [{ added, skipped }] = useState(() => classifySessions(summaries, content.sessions));
  const [matches, setMatches] = useState(() => matchStudents(added, students));
  return (
    <PreviewLayout
      {...props}
      content={content}
      createThunk={(options) => importResults(content.sessions, matches, options)}
    >
      {matches.length > 0 && (
        <RowGroup>
          {matches.map(({ key, importedName, sessionCount }) => (
            <RowContent
              key={key}
              title={formatStudentName(importedName, t)}
              description={t('share.import.newSessions', { count: sessionCount })}
            />
          ))}
        </RowGroup>
      )}
      {skipped.length > 0 && (
        <Notice tone="info" title={t('share.import.knownSessions', { count: skipped.length })} />
      )}
      <StudentMatchList matches={matches} onChange={setMatches} />
    </PreviewLayout>
  );
}
