import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessProvider } from '@/components/player/AccessProvider';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TEXT_SCALES } from '@/constants/textScales';
import { BACKGROUNDS, HIGHLIGHT_COLOR_NAMES } from '@/lib/students/accessSettings';

import { DisplayPreview } from './DisplayPreview';
import { OverrideRow } from './OverrideRow';
import type { AccessSectionProps } from './sectionProps';

export function DisplaySection({ settings, onChange }: AccessSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('access.display.title')}>
      <AccessProvider settings={settings}>
        <DisplayPreview />
      </AccessProvider>
      <RowGroup>
        <OptionRow
          title={t('access.display.background')}
          description={t('access.display.backgroundDescription')}
          options={BACKGROUNDS.map((value) => ({
            value,
            label: t(`access.display.backgrounds.${value}`),
          }))}
          value={settings.background}
          onChange={(background) => onChange({ background })}
        />
        <OptionRow
          title={t('access.display.highlight')}
          description={t('access.display.highlightDescription')}
          options={HIGHLIGHT_COLOR_NAMES.map((value) => ({
            value,
            label: t(`access.display.colors.${value}`),
          }))}
          value={settings.highlightColor}
          onChange={(highlightColor) => onChange({ highlightColor })}
        />
        <OptionRow
          title={t('access.display.textSize')}
          options={[
            { value: undefined, label: t('access.deviceValue') },
            ...TEXT_SCALES.map((value) => ({
              value,
              label: t('access.percentage', { percentage: 100 * value }),
            })),
          ]}
          value={settings.textScale}
          onChange={(textScale) => onChange({ textScale })}
        />
        <OverrideRow
          title={t('access.display.reduceMotion')}
          value={settings.reduceMotion}
          onChange={(reduceMotion) => onChange({ reduceMotion })}
        />
      </RowGroup>
    </Section>
  );
}
