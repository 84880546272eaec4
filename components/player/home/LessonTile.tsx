import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LessonCover } from '@/components/lessons/LessonCover';
import { Icon } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Press } from '@/lib/player/press';

import { ScanHighlight } from '../input/ScanHighlight';
import { useStudentPress } from '../input/useStudentPress';

const COVER_HEIGHT_PT = 122;
const PLAY_MARK_SIZE_PT = 48;

interface LessonTileProps {
  lesson: ResolvedLesson;
  isHighlighted: boolean;
  onActivate: (press: Press) => void;
}

export function LessonTile({ lesson, isHighlighted, onActivate }: LessonTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isStacked } = useLayout();
  const pressHandlers = useStudentPress(onActivate);
  return (
    <Touchable
      label={t('player.home.play', { title: lesson.title })}
      style={styles.tile}
      {...pressHandlers}
    >
      <Surface style={styles.tile}>
        <LessonCover categories={lesson.categories} height={COVER_HEIGHT_PT} />
        <View style={styles.titleRow}>
          <Text variant="tileTitle" style={styles.title}>
            {lesson.title}
          </Text>
          {!isStacked && (
            <View style={styles.playMark}>
              <Icon icon={Play} color="onPrimary" size={SIZES.icon} isFilled />
            </View>
          )}
        </View>
      </Surface>
      {isHighlighted && <ScanHighlight radius={RADIUS.card} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { borderRadius: RADIUS.card, flexGrow: 1 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  playMark: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADIUS.pill,
    height: PLAY_MARK_SIZE_PT,
    justifyContent: 'center',
    width: PLAY_MARK_SIZE_PT,
  },
}));
