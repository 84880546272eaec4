import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_AUDIO_CLIP_MS } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';

const UPDATE_INTERVAL_MS = 250;

interface RecordingSheetProps {
  /** Called by the Stop button, or after MAX_AUDIO_CLIP_MS. */
  onFinish: () => void;
  onCancel: () => void;
}

export function RecordingSheet({ onFinish, onCancel }: RecordingSheetProps): ReactNode {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);
  const finishRecording = useEffectEvent(onFinish);

  useEffect(() => {
    const startedAtMs = Date.now();
    const intervalId = setInterval(
      () => setElapsedMs(Date.now() - startedAtMs),
      UPDATE_INTERVAL_MS,
    );
    const timeoutId = setTimeout(() => finishRecording(), MAX_AUDIO_CLIP_MS);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
    };
  }, []);

  const remainingText = t('voice.secondsLeft', {
    count: Math.ceil((MAX_AUDIO_CLIP_MS - elapsedMs) / 1000),
  });

  return (
    <Sheet
      title={t('voice.recording')}
      onClose={onCancel}
      footer={
        <>
          <Button label={t('voice.stop')} icon={Square} onPress={onFinish} />
          <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <View aria-hidden style={styles.status}>
        <Icon icon={Mic} color="error" size={SIZES.iconHero} />
        <Text color="secondaryText">{remainingText}</Text>
      </View>
      <ProgressBar label={remainingText} fraction={elapsedMs / MAX_AUDIO_CLIP_MS} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
});
