import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SWITCH_NAMES, type SwitchName } from '@/lib/scanning/scanner';
import { ACCESS_RANGES, SCAN_MODES } from '@/lib/students/accessSettings';

import { DurationRow } from './DurationRow';
import type { AccessSectionProps } from './sectionProps';
import { SwitchKeyRow } from './SwitchKeyRow';

export function ScanningSection({ settings, onChange }: AccessSectionProps): ReactNode {
  const { t } = useTranslation();
  const [learningSwitchName, setLearningSwitchName] = useState<SwitchName>();
  const { scanMode } = settings;
  return (
    <Section title={t('access.scanning.title')}>
      <RadioGroup
        label={t('access.scanning.title')}
        options={SCAN_MODES.map((value) => ({
          value,
          label: t(`access.scanning.modes.${value}`),
          description: t(`access.scanning.modeDescriptions.${value}`),
        }))}
        value={scanMode}
        onChange={(value) => onChange({ scanMode: value })}
      />
      {scanMode !== 'off' && (
        <RowGroup>
          {scanMode === 'oneSwitch' && (
            <DurationRow
              title={t('access.scanning.interval')}
              description={t('access.scanning.intervalDescription')}
              range={ACCESS_RANGES.scanIntervalMs}
              value={settings.scanIntervalMs}
              onChange={(scanIntervalMs) => onChange({ scanIntervalMs })}
            />
          )}
          {SWITCH_NAMES[scanMode].map((name) => (
            <SwitchKeyRow
              key={name}
              name={name}
              settings={settings}
              isLearning={name === learningSwitchName}
              onChange={onChange}
              onLearningChange={(isLearning) =>
                setLearningSwitchName(isLearning ? name : undefined)
              }
            />
          ))}
          <SwitchRow
            title={t('access.scanning.screenSwitch')}
            description={t(`access.scanning.screenSwitchDescriptions.${scanMode}`)}
            value={settings.isScreenSwitchEnabled}
            onChange={(isScreenSwitchEnabled) => onChange({ isScreenSwitchEnabled })}
          />
          <SwitchRow
            title={t('access.scanning.speech')}
            description={t('access.scanning.speechDescription')}
            value={settings.isScanSpeechEnabled}
            onChange={(isScanSpeechEnabled) => onChange({ isScanSpeechEnabled })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
