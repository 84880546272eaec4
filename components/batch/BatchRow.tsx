import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { joinLabelParts } from '@/components/ui/RowContent';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useLayout } from '@/components/ui/useLayout';
import { MAX_CARD_LABEL_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';

import type { BatchItem } from './useBatchItems';

const THUMBNAIL_SIZE_PT = 64;

interface BatchRowProps {
  item: BatchItem;
  position: number;
  hasCategoryHeading: boolean;
  isInvalid: boolean;
  /** The rendered label fields. The row adds its own, so that the screen can focus it. */
  inputsByCardId: Map<string, TextInput>;
  onChange: (cardId: string, changes: Partial<BatchItem>) => void;
  onRemove: (cardId: string) => void;
  onNext: () => void;
}

export function BatchRow({
  item,
  position,
  hasCategoryHeading,
  isInvalid,
  inputsByCardId,
  onChange,
  onRemove,
  onNext,
}: BatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const inputRef = useRef<TextInput>(null);
  const { cardId, existingCard } = item;
  const errorMessage =
    item.label.trim() === ''
      ? t('cards.labelRequired')
      : t('common.textTooLong', { maxLength: MAX_CARD_LABEL_LENGTH });

  useEffect(() => {
    if (inputRef.current) inputsByCardId.set(cardId, inputRef.current);
    return () => void inputsByCardId.delete(cardId);
  }, [cardId, existingCard, inputsByCardId]);

  return (
    <>
      {hasCategoryHeading && (
        <Heading style={styles.heading}>{item.categoryName || t('batch.otherImages')}</Heading>
      )}
      <Surface style={isStacked ? styles.stackedRow : styles.row}>
        <Thumbnail imageHash={item.imageHash} size={THUMBNAIL_SIZE_PT} />
        <View style={!isStacked && styles.content}>
          {existingCard ? (
            <>
              <Text variant="bodyStrong">{existingCard.label}</Text>
              <Text variant="caption" color="secondaryText">
                {t('batch.existingCard')}
              </Text>
              <Button
                label={t('batch.createAnyway')}
                variant="plain"
                size="compact"
                onPress={() => onChange(cardId, { existingCard: undefined })}
                style={styles.inlineButton}
              />
            </>
          ) : (
            <TextField
              // The list recycles rows. A focused field must not pass to another image.
              key={cardId}
              ref={inputRef}
              // `fileName` identifies the image for a screen reader.
              label={joinLabelParts(t('batch.labelField', { position }), item.fileName)}
              isLabelHidden
              placeholder={t('cards.label')}
              value={item.label}
              errorMessage={isInvalid ? errorMessage : undefined}
              enterKeyHint="next"
              blurOnSubmit={false}
              onChangeText={(label) => onChange(cardId, { label })}
              onSubmitEditing={onNext}
            />
          )}
        </View>
        <IconButton
          icon={X}
          label={t('batch.remove', { position })}
          color="secondaryText"
          onPress={() => onRemove(cardId)}
          style={isStacked && styles.cornerButton}
        />
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  stackedRow: { gap: SPACING.sm, padding: SPACING.sm },
  cornerButton: { position: 'absolute', right: SPACING.xs, top: SPACING.xs },
  content: { flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  inlineButton: { alignSelf: 'flex-start', marginLeft: -SPACING.sm },
});
