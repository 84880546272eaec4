import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLessons } from '@/store/selectors';

interface AssignedLessonsSectionProps {
  /** Absent when every lesson is assigned. */
  assignedLessonIds: string[] | undefined;
  onChangeAll: (isAll: boolean) => void;
  onToggleLesson: (lessonId: string) => void;
}

export function AssignedLessonsSection({
  assignedLessonIds,
  onChangeAll,
  onToggleLesson,
}: AssignedLessonsSectionProps): ReactNode {
  const { t } = useTranslation();
  const lessons = useAppSelector(selectLessons);
  return (
    <Section title={t('students.lessons.title')}>
      <RowGroup>
        <SwitchRow
          title={t('students.lessons.all')}
          description={t('students.lessons.allDescription')}
          value={!assignedLessonIds}
          onChange={onChangeAll}
        />
        {assignedLessonIds &&
          lessons.map(({ id, title }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={title}
              isSelected={assignedLessonIds.includes(id)}
              onPress={() => onToggleLesson(id)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
