import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ACCESS_RANGES } from '@/lib/students/accessSettings';

import { DurationRow } from './DurationRow';
import type { AccessSectionProps } from './sectionProps';

export function PaceSection({ settings, onChange }: AccessSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('access.pace.title')}>
      <RowGroup>
        <SwitchRow
          title={t('access.pace.manual')}
          description={t('access.pace.manualDescription')}
          value={settings.advanceMode === 'manual'}
          onChange={(isManual) => onChange({ advanceMode: isManual ? 'manual' : 'automatic' })}
        />
        {settings.advanceMode === 'automatic' && (
          <DurationRow
            title={t('access.pace.delay')}
            description={t('access.pace.delayDescription')}
            range={ACCESS_RANGES.advanceDelayMs}
            value={settings.advanceDelayMs}
            onChange={(advanceDelayMs) => onChange({ advanceDelayMs })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
