import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { StudentMatch } from '@/lib/students/matchStudents';
import type { Student } from '@/lib/students/schemas';
import { findSimilarStudents } from '@/lib/students/studentIdentity';

import { formatStudentName } from './formatStudentName';
import { useSortedStudents } from './useSortedStudents';

interface StudentMatchListProps {
  matches: StudentMatch[];
  onChange: (matches: StudentMatch[]) => void;
}

/** Asks about each uncertain match of a results import. An earlier answer is stated, and can be changed. */
export function StudentMatchList({ matches, onChange }: StudentMatchListProps): ReactNode {
  const students = useSortedStudents();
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
  const importedName = formatStudentName(match.importedName, t);
  const expandButton = (
    <Button
      label={t('students.match.showAll')}
      variant="plain"
      size="compact"
      onPress={() => setIsExpanded(true)}
    />
  );

  function renderStatement(text: string): ReactNode {
    return (
      <View>
        <Text color="secondaryText" isCentered>
          {text}
        </Text>
        {expandButton}
      </View>
    );
  }

  const idOwner = students.find(({ id }) => id === match.idOwnerId);
  if (idOwner && match.basis === 'aliasAndName' && !isExpanded) {
    const name = formatStudentName(idOwner.name, t);
    return renderStatement(t('students.match.confirmed', { importedName, name }));
  }

  const similarStudents = findSimilarStudents(students, match.importedName);
  const candidates = students.filter(
    (student) => isExpanded || student === idOwner || similarStudents.includes(student),
  );
  if (candidates.length === 0 && match.studentId === undefined) {
    return renderStatement(t('students.match.addedAsNew', { importedName }));
  }

  const title = t('students.match.question', { name: importedName });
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
      {candidates.length < students.length && expandButton}
    </Section>
  );
}
