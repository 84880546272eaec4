import type { ReactNode } from 'react';

import { Monogram } from '@/components/ui/Monogram';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLessonImageHash } from '@/store/resultSelectors';

/** An image from the lesson, or its initial when the lesson is not on this device. */
export function LessonThumbnail({
  lessonKey,
  title,
}: {
  lessonKey: string;
  title: string;
}): ReactNode {
  const imageHash = useAppSelector((state) => selectLessonImageHash(state, lessonKey));
  return imageHash ? (
    <Thumbnail imageHash={imageHash} />
  ) : (
    <Monogram name={title} color={CATEGORY_COLORS.slate} />
  );
}
