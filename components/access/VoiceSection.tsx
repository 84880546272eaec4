import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useSpeech } from '@/hooks/useSpeech';
import { ACCESS_RANGES } from '@/lib/students/accessSettings';

import { OverrideRow } from './OverrideRow';
import type { AccessSectionProps } from './sectionProps';
import { useVoices } from './useVoices';

export function VoiceSection({ settings, onChange }: AccessSectionProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const voices = useVoices();
  const { speakText } = useSpeech({ voiceId: settings.voiceId, rate: settings.speechRate });
  return (
    <Section title={t('access.voice.title')}>
      <RowGroup>
        <OverrideRow
          title={t('access.voice.sound')}
          value={settings.soundOn}
          onChange={(soundOn) => onChange({ soundOn })}
        />
        <OptionRow
          title={t('access.voice.voice')}
          options={[
            { value: undefined, label: t('access.voice.defaultVoice') },
            ...voices.map(({ id, name, language }) => ({
              value: id,
              label: name,
              description: language,
            })),
          ]}
          value={settings.voiceId}
          onChange={(voiceId) => onChange({ voiceId })}
        />
        <StepperRow
          title={t('access.voice.rate')}
          range={ACCESS_RANGES.speechRate}
          formatValue={(rate) => t('access.percentage', { percentage: Math.round(100 * rate) })}
          value={settings.speechRate}
          onChange={(speechRate) => onChange({ speechRate })}
        />
        <ListRow
          icon={Volume2}
          title={t('access.voice.listen')}
          titleColor="primary"
          onPress={() => void speakText(t('player.question'))}
        />
        <SwitchRow
          title={t('access.voice.categories')}
          description={t('access.voice.categoriesDescription')}
          value={settings.isCategorySpeechEnabled}
          onChange={(isCategorySpeechEnabled) => onChange({ isCategorySpeechEnabled })}
        />
        {!screenReader.canDetectScreenReader && (
          <SwitchRow
            title={t('access.voice.screenReader')}
            description={t('access.voice.screenReaderDescription')}
            value={settings.isScreenReaderUser}
            onChange={(isScreenReaderUser) => onChange({ isScreenReaderUser })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
