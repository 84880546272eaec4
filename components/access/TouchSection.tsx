import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ACCESS_RANGES } from '@/lib/students/accessSettings';

import { DurationRow } from './DurationRow';
import type { AccessSectionProps } from './sectionProps';

export function TouchSection({ settings, onChange }: AccessSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('access.touch.title')}>
      <RowGroup>
        <SwitchRow
          title={t('access.touch.drag')}
          description={t('access.touch.dragDescription')}
          value={settings.isDragEnabled}
          onChange={(isDragEnabled) => onChange({ isDragEnabled })}
        />
        <DurationRow
          title={t('access.touch.hold')}
          description={t('access.touch.holdDescription')}
          range={ACCESS_RANGES.holdDurationMs}
          isOffAtZero
          value={settings.holdDurationMs}
          onChange={(holdDurationMs) => onChange({ holdDurationMs })}
        />
        <DurationRow
          title={t('access.touch.repeat')}
          description={t('access.touch.repeatDescription')}
          range={ACCESS_RANGES.repeatIgnoreMs}
          isOffAtZero
          value={settings.repeatIgnoreMs}
          onChange={(repeatIgnoreMs) => onChange({ repeatIgnoreMs })}
        />
      </RowGroup>
    </Section>
  );
}
