import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { joinLabelParts } from '@/components/ui/RowContent';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { validateLesson } from '@/lib/library/validateLesson';

import { LessonCover } from './LessonCover';
import { formatLessonSize, formatValidationError } from './lessonText';

const COVER_HEIGHT_PT = 92;

interface LessonTileProps {
  lesson: ResolvedLesson;
  onOpenMenu: (lesson: ResolvedLesson) => void;
}

export const LessonTile = memo(function LessonTile({
  lesson,
  onOpenMenu,
}: LessonTileProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [validationError] = validateLesson(lesson);
  const caption = validationError
    ? t('lessons.draftCaption', { reason: formatValidationError(validationError, t) })
    : formatLessonSize(lesson, t);

  return (
    <Surface style={styles.fill}>
      <Touchable
        label={joinLabelParts(lesson.title, caption)}
        feedback="highlight"
        onPress={() => router.navigate(`/lesson/${lesson.id}`)}
        style={styles.fill}
      >
        <LessonCover categories={lesson.categories} height={COVER_HEIGHT_PT} />
        <View style={styles.texts}>
          <Text variant="heading">{lesson.title}</Text>
          <View style={styles.captionRow}>
            {validationError && <Icon icon={PencilLine} color="warning" size={SIZES.iconSmall} />}
            <Text
              variant={validationError ? 'captionStrong' : 'caption'}
              color={validationError ? 'warning' : 'secondaryText'}
              style={styles.caption}
            >
              {caption}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreOptions', { name: lesson.title })}
          color="secondaryText"
          onPress={() => onOpenMenu(lesson)}
        />
      </View>
    </Surface>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  texts: {
    paddingLeft: SPACING.lg,
    paddingRight: SIZES.touchTarget + SPACING.md,
    paddingVertical: SPACING.md,
  },
  captionRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  caption: { flex: 1 },
  menuButton: { position: 'absolute', right: SPACING.sm, top: COVER_HEIGHT_PT + SPACING.md },
});
