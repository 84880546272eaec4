import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import type { StudentMatch } from '@/lib/students/matchStudents';
import type { Student } from '@/lib/students/schemas';
import { findStudentsByName } from '@/lib/students/studentIdentity';
import { selectStudents } from '@/store/selectors';

import { formatStudentName } from './formatStudentName';

interface StudentMatchListProps {
  matches: StudentMatch[];
  onChange: (matches: StudentMatch[]) => void;
}

/** Lets the author confirm or change each uncertain match of a results import. */
export function StudentMatchList({ matches, onChange }: StudentMatchListProps): ReactNode {
  const students = useAppSelector(selectStudents);
  if (students.length === 0) return null;
  return matches
    .filter((match) => match.basis !== 'idAndName')
    .map((match) => (
      <MatchQuestion
        key={match.key}
        match={match}
        students={students}
        onSelect={(studentId) =>
          onChange(matches.map((other) => (other === match ? { ...match, studentId } : other)))
        }
      />
    ));
}

interface MatchQuestionProps {
  match: StudentMatch;
  students: Student[];
  onSelect: (studentId: string | undefined) => void;
}

function MatchQuestion({ match, students, onSelect }: MatchQuestionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('students.match.question', { name: formatStudentName(match.importedName, t) });
  const namesakes = findStudentsByName(students, match.importedName);
  const candidates = students.filter(
    (student) => isExpanded || student.id === match.idOwnerId || namesakes.includes(student),
  );
  const options = [
    ...candidates.map((student) => ({
      value: student.id,
      label: t('students.match.existing', { name: formatStudentName(student.name, t) }),
    })),
    { value: undefined, label: t('students.match.new') },
  ];
  return (
    <Section title={title}>
      <RadioGroup label={title} options={options} value={match.studentId} onChange={onSelect} />
      {candidates.length < students.length && (
        <Button
          label={t('students.match.showAll')}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
