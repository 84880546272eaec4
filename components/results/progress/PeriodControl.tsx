import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PERIODS, type Period } from '@/lib/results/sessionFilter';

interface PeriodControlProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodControl({ period, onChange }: PeriodControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('progress.period.label')}
      options={PERIODS.map((value) => ({ value, label: t(`progress.period.${value}`) }))}
      value={period}
      onChange={onChange}
    />
  );
}
