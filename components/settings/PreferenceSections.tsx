import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Surface } from '@/components/ui/Surface';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_CODES, LANGUAGES } from '@/constants/languages';
import { TEXT_SCALES } from '@/constants/textScales';
import { useSpeech } from '@/hooks/useSpeech';
import { THEMES, type Preferences } from '@/lib/settings/settings';

interface PreferenceSectionProps {
  preferences: Preferences;
  onChange: (changes: Partial<Preferences>) => void;
}

export function SoundSection({ preferences, onChange }: PreferenceSectionProps): ReactNode {
  const { t } = useTranslation();
  const { speakText } = useSpeech();
  return (
    <Section title={t('settings.sound.title')}>
      <RowGroup>
        <SwitchRow
          icon={Volume2}
          title={t('settings.sound.toggle')}
          description={t('settings.sound.description')}
          value={preferences.soundOn}
          onChange={(soundOn) => onChange({ soundOn })}
        />
        <ListRow
          icon={Play}
          title={t('settings.sound.test')}
          description={t('settings.sound.testDescription')}
          onPress={() => void speakText(t('settings.sound.testPhrase'))}
        />
      </RowGroup>
    </Section>
  );
}

export function TextSizeSection({ preferences, onChange }: PreferenceSectionProps): ReactNode {
  const { t } = useTranslation();
  const title = t('settings.textSize.title');
  return (
    <Section title={title} footnote={t('settings.textSize.footnote')}>
      <SegmentedControl
        label={title}
        options={TEXT_SCALES.map((scale) => ({
          value: String(scale),
          label: t('results.percent', { percent: 100 * scale }),
        }))}
        value={String(preferences.textScale)}
        onChange={(value) => onChange({ textScale: Number(value) })}
      />
      <Surface aria-hidden isPadded>
        <Text variant="title" isCentered>
          {t('settings.textSize.previewLabel')}
        </Text>
        <Text variant="bodyStrong" color="secondaryText" isCentered>
          {t('settings.textSize.previewQuestion')}
        </Text>
      </Surface>
    </Section>
  );
}

export function AppearanceSection({ preferences, onChange }: PreferenceSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => onChange({ theme })}
      />
      <RowGroup>
        <SwitchRow
          title={t('settings.reduceMotion')}
          description={t('settings.reduceMotionDescription')}
          value={preferences.reduceMotion}
          onChange={(reduceMotion) => onChange({ reduceMotion })}
        />
        <OptionRow
          title={t('settings.language.title')}
          options={[
            { value: undefined, label: t('settings.language.system') },
            ...LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name })),
          ]}
          value={preferences.language}
          onChange={(language) => onChange({ language })}
        />
      </RowGroup>
    </Section>
  );
}
