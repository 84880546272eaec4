import clamp from 'lodash/clamp';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { describeGoal } from '@/lib/results/describeResults';
import { getMasteryGoal, GOAL_RANGES, type MasteryGoal } from '@/lib/results/masteryGoal';
import type { Student } from '@/lib/students/schemas';
import { updateStudent } from '@/store/studentThunks';

/** Shows the student's goal, and opens its editor. */
export function GoalRow({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Target}
        title={t('progress.goal.title')}
        description={describeGoal(getMasteryGoal(student), t)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GoalSheet student={student} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function GoalSheet({ student, onClose }: { student: Student; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  const goal = getMasteryGoal(student);

  function updateGoal(getChanges: (storedGoal: MasteryGoal) => Partial<MasteryGoal>): void {
    runWrite(
      updateStudent(student.id, (storedStudent) => {
        const storedGoal = getMasteryGoal(storedStudent);
        return { masteryGoal: { ...storedGoal, ...getChanges(storedGoal) } };
      }),
    );
  }

  /** Applies the step to the stored value, which is ahead of the rendered one after a quick tap. */
  function stepGoal(field: keyof typeof GOAL_RANGES, value: number): void {
    const { min, max } = GOAL_RANGES[field];
    const step = value - goal[field];
    updateGoal((storedGoal) => ({ [field]: clamp(storedGoal[field] + step, min, max) }));
  }

  return (
    <Sheet
      title={t('progress.goal.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text color="secondaryText" isCentered>
        {t('progress.goal.explanation')}
      </Text>
      <RowGroup>
        <StepperRow
          title={t('progress.goal.accuracy')}
          value={goal.accuracyPercent}
          range={GOAL_RANGES.accuracyPercent}
          formatValue={(percent) => t('results.percent', { percent })}
          onChange={(value) => stepGoal('accuracyPercent', value)}
        />
        <StepperRow
          title={t('progress.goal.sessionCount')}
          value={goal.sessionCount}
          range={GOAL_RANGES.sessionCount}
          formatValue={String}
          onChange={(value) => stepGoal('sessionCount', value)}
        />
        <SwitchRow
          title={t('progress.goal.differentDays')}
          description={t('progress.goal.differentDaysDescription')}
          value={goal.isOnDifferentDays}
          onChange={(isOnDifferentDays) => updateGoal(() => ({ isOnDifferentDays }))}
        />
      </RowGroup>
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
