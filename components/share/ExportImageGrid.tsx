import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/theme';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { SPACING } from '@/constants/theme';
import type { LessonsContent } from '@/lib/packages/packageContent';
import { listMediaFiles } from '@/lib/packages/packageMedia';

const INITIAL_IMAGE_COUNT = 20;
const IMAGE_COUNT_STEP = 60;
const THUMBNAIL_SIZE_PT = 56;

/** Lets the author check every image in `content` before the export. */
export function ExportImageGrid({ content }: { content: LessonsContent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_IMAGE_COUNT);
  const images = useMemo(() => listMediaFiles(content, 'images'), [content]);
  return (
    <View style={styles.container}>
      <View role="group" aria-label={t('share.lessons.pictures')} style={styles.grid}>
        {images.slice(0, visibleCount).map(({ hash, ownerName }) => (
          <View key={hash} accessible role="img" aria-label={ownerName}>
            <Thumbnail imageHash={hash} size={THUMBNAIL_SIZE_PT} />
          </View>
        ))}
      </View>
      {images.length > visibleCount && (
        <Button
          label={t('share.lessons.morePictures')}
          variant="plain"
          size="compact"
          onPress={() => setVisibleCount(visibleCount + IMAGE_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { backgroundColor: colors.primaryContainer, gap: SPACING.xs, padding: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, justifyContent: 'center' },
}));
