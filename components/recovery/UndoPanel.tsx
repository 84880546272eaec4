import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { BAR_MAX_TEXT_SCALE, RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { UndoEntry } from '@/lib/storage/undoEntry';
import { dismissUndoBar } from '@/store/undoSlice';

import { useUndoAction } from './useUndoAction';

const announcedEntries = new WeakSet<UndoEntry>();

/** Announces each entry once, although its panel reappears whenever an editor closes. */
function useUndoAnnouncement(entry: UndoEntry): void {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  useEffect(() => {
    if (announcedEntries.has(entry)) return;
    announcedEntries.add(entry);
    void screenReader.announceText(
      t('recovery.undo.announcement', { message: entry.message ?? '' }),
    );
  }, [entry, screenReader, t]);
}

/** Has no timeout, because a switch or screen reader takes time. */
export function UndoPanel({ entry }: { entry: UndoEntry }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { undoEdit, errorMessage } = useUndoAction();
  const styles = useStyles();
  useUndoAnnouncement(entry);
  return (
    <View role="region" aria-label={t('recovery.undo.region')} style={styles.panel}>
      <View style={styles.row}>
        <Text
          variant="bodyStrong"
          maxScale={BAR_MAX_TEXT_SCALE}
          numberOfLines={3}
          style={styles.message}
        >
          {entry.message}
        </Text>
        <Button
          label={t('recovery.undo.action')}
          variant="plain"
          size="compact"
          maxTextScale={BAR_MAX_TEXT_SCALE}
          onPress={undoEdit}
        />
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color="secondaryText"
          onPress={() => dispatch(dismissUndoBar())}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.floating,
    padding: SPACING.xs,
  },
  row: { alignItems: 'center', flexDirection: 'row' },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
