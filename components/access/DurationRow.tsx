import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperRow } from '@/components/ui/StepperRow';

interface DurationRowProps extends Omit<ComponentProps<typeof StepperRow>, 'formatValue'> {
  isOffAtZero?: boolean;
}

/** A stepper for a value in milliseconds, shown in seconds. */
export function DurationRow({ isOffAtZero, ...props }: DurationRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepperRow
      {...props}
      formatValue={(durationMs) =>
        isOffAtZero && durationMs === 0
          ? t('access.off')
          : t('access.seconds', { seconds: durationMs / 1000 })
      }
    />
  );
}
