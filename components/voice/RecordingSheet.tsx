import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_AUDIO_CLIP_MS } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';

import { useVoiceRecorder, type RecordingResult } from './useVoiceRecorder';

interface RecordingSheetProps {
  onResult: (result: RecordingResult) => void;
  onCancel: () => void;
}

export function RecordingSheet({ onResult, onCancel }: RecordingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { state, finishRecording } = useVoiceRecorder(onResult);
  const isRecording = state.status === 'recording';
  const elapsedMs = isRecording ? state.elapsedMs : 0;
  const statusText = isRecording
    ? t('voice.secondsLeft', { count: Math.ceil((MAX_AUDIO_CLIP_MS - elapsedMs) / 1000) })
    : t('voice.wait');

  function cancelRecording(): void {
    if (state.status !== 'saving') onCancel();
  }

  return (
    <Sheet
      title={t('voice.recording')}
      onClose={cancelRecording}
      footer={
        <>
          <Button
            label={t('voice.stop')}
            icon={Square}
            isDisabled={!isRecording}
            onPress={finishRecording}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={cancelRecording} />
        </>
      }
    >
      <View aria-hidden style={styles.status}>
        <Icon icon={Mic} color={isRecording ? 'error' : 'secondaryText'} size={SIZES.iconHero} />
        <Text color="secondaryText">{statusText}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={statusText} fraction={elapsedMs / MAX_AUDIO_CLIP_MS} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
});
