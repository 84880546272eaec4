import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { BAR_MAX_TEXT_SCALE, RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { UndoEntry } from '@/lib/storage/undoEntry';
import { dismissUndoBar } from '@/store/undoSlice';

import { useUndoAction } from './useUndoAction';

interface UndoBarProps {
  /** Reports the height that a list must leave free below its last row: 0 without an undo entry. */
  onHeightChange?: (height: number) => void;
}

/** Announces each entry once, although the bar reappears whenever an editor closes. */
function useUndoAnnouncement(visibleEntry: UndoEntry | null): void {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const announcedEntryRef = useRef<UndoEntry>(null);

  useEffect(() => {
    if (!visibleEntry?.message || visibleEntry === announcedEntryRef.current) return;
    announcedEntryRef.current = visibleEntry;
    const { message } = visibleEntry;
    void screenReader.announceText(t('recovery.undo.announcement', { message }));
  }, [screenReader, t, visibleEntry]);
}

function UndoPanel({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { undoEdit, errorMessage } = useUndoAction();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t('recovery.undo.region')} style={styles.panel}>
      <View style={styles.row}>
        <Text
          variant="bodyStrong"
          maxScale={BAR_MAX_TEXT_SCALE}
          numberOfLines={3}
          style={styles.message}
        >
          {message}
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

/** Offers Undo above the dock. It has no timeout, because a switch or screen reader takes time. */
export function UndoBar({ onHeightChange }: UndoBarProps): ReactNode {
  const entry = useAppSelector((state) => state.undo);
  const visibleEntry = useIsFocused() ? entry : null;
  useUndoAnnouncement(visibleEntry);
  const { width, paddingRight, paddingBottom } = usePageColumn(SIZES.dockMaxWidth);
  const styles = useStyles();
  return (
    <View
      style={[styles.container, { width, right: paddingRight, bottom: paddingBottom }]}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
    >
      {visibleEntry?.message !== undefined && (
        <UndoPanel key={visibleEntry.message} message={visibleEntry.message} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { pointerEvents: 'box-none', position: 'absolute' },
  panel: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.floating,
    marginTop: SPACING.md,
    padding: SPACING.xs,
  },
  row: { alignItems: 'center', flexDirection: 'row' },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
