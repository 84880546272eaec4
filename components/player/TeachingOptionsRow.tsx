import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { joinLabelParts } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import type { Lesson } from '@/lib/library/schemas';
import { DEFAULT_TEACHING_OPTIONS, resolveTeachingOptions } from '@/lib/player/teachingDefaults';
import type { TeachingOptions } from '@/lib/player/teachingOptions';

import { TeachingOptionsFields } from './TeachingOptionsFields';

interface TeachingOptionsRowProps {
  value: TeachingOptions | undefined;
  feedback: Lesson['feedback'];
  /** The number of unique cards in the lesson. */
  cardCount: number;
  onChange: (value: TeachingOptions) => void;
}

/** The Lesson editor's row. It summarizes the options in effect and edits them in a sheet. */
export function TeachingOptionsRow({
  value,
  feedback,
  cardCount,
  onChange,
}: TeachingOptionsRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = resolveTeachingOptions({ feedback, teachingOptions: value });
  const { method, cardContent, cardLimit, isTargetOrderShuffled, progressStyle } = options;
  const description = joinLabelParts(
    t(`teaching.methods.${method}`),
    cardContent === 'imageAndLabel' ? undefined : t(`teaching.cardContents.${cardContent}`),
    cardLimit === undefined ? undefined : t('common.cardCount', { count: cardLimit }),
    isTargetOrderShuffled ? t('teaching.shuffleTargets') : undefined,
    progressStyle === 'stars' ? t('teaching.stars') : undefined,
  );
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        title={t('teaching.title')}
        description={description}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('teaching.title')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <TeachingOptionsFields
            options={options}
            hasFeedback={feedback === 'immediate'}
            cardCount={cardCount}
            onChange={(changes) => onChange({ ...DEFAULT_TEACHING_OPTIONS, ...value, ...changes })}
          />
        </Sheet>
      )}
    </>
  );
}
