import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import type { PlayerState } from '@/lib/player/playerState';

import { useAccess } from '../useAccess';
import { PlayerProgress } from './PlayerProgress';

interface PlayerHeaderProps {
  state: PlayerState;
  isPreview: boolean;
  hasSaveFailed: boolean;
  onRepeat: () => void;
}

/** Exit, progress and the speaker button. A plain background keeps only the exit. */
export const PlayerHeader = memo(function PlayerHeader({
  state,
  isPreview,
  hasSaveFailed,
  onRepeat,
}: PlayerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { background, soundOn, isScreenReaderOn } = useAccess();
  const isPlain = background !== 'standard';

  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t(isPreview ? 'player.closePreview' : 'player.exit.open')}
        color={isPlain ? 'inputBorder' : 'text'}
        isOutlined={!isPlain}
        onPress={navigateBack}
      />
      <View style={styles.progress}>{!isPlain && <PlayerProgress state={state} />}</View>
      {hasSaveFailed && (
        <View style={styles.saveFailure}>
          <Icon icon={TriangleAlert} color="warning" />
          <Text variant="micro" color="warning" maxScale={1}>
            {t('player.saveFailure.badge')}
          </Text>
        </View>
      )}
      <View style={styles.speaker}>
        {!isPlain && (soundOn || isScreenReaderOn) && (
          <IconButton
            icon={Volume2}
            label={t('player.repeatSpeech')}
            isOutlined
            onPress={onRepeat}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, height: SIZES.header },
  progress: { flex: 1 },
  saveFailure: { alignItems: 'center' },
  speaker: { width: SIZES.touchTarget },
});
