import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Monogram } from '@/components/ui/Monogram';
import { StoredImage } from '@/components/ui/StoredImage';
import { getTintColor, useTheme } from '@/components/ui/theme';
import { RADIUS, SHADOWS } from '@/constants/theme';
import { getCategoryColor } from '@/lib/library/categoryColor';
import type { ResolvedCategory } from '@/lib/library/resolveLesson';

const IMAGE_HEIGHT_FRACTION = 0.7;

interface LessonCoverProps {
  categories: readonly ResolvedCategory[];
  height: number;
}

/** One tinted panel per category, with its image or else its first card's. */
export function LessonCover({ categories, height }: LessonCoverProps): ReactNode {
  const { isDark } = useTheme();
  const imageSize = height * IMAGE_HEIGHT_FRACTION;
  return (
    <View aria-hidden style={[styles.cover, { height }]}>
      {categories.map((category, index) => {
        const color = getCategoryColor(category, index);
        const imageHash = category.imageHash ?? category.cards[0]?.imageHash;
        const rotate = index % 2 === 0 ? '-3deg' : '3deg';
        return (
          <View
            key={category.id}
            style={[styles.panel, { backgroundColor: getTintColor(color, isDark) }]}
          >
            {imageHash === undefined ? (
              <Monogram name={category.name} color={color} size={height / 2} />
            ) : (
              <View style={[styles.imageFrame, { maxWidth: imageSize, transform: [{ rotate }] }]}>
                <StoredImage imageHash={imageHash} style={styles.image} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row' },
  panel: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  imageFrame: { width: '78%' },
  image: { aspectRatio: 1, borderRadius: RADIUS.control, boxShadow: SHADOWS.resting },
});
