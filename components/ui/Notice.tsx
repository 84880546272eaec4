import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { joinLabelParts } from './RowContent';
import { Text } from './Text';
import { useTheme } from './theme';
import { useLayout } from './useLayout';

const TONES = {
  info: { color: 'primary', container: 'primaryContainer', icon: Info },
  success: { color: 'success', container: 'successContainer', icon: CircleCheck },
  warning: { color: 'warning', container: 'warningContainer', icon: TriangleAlert },
  error: { color: 'error', container: 'errorContainer', icon: CircleAlert },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Has the screen reader speak the notice when it appears. The default for an error. */
  isAnnounced?: boolean;
  onDismiss?: () => void;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  leading,
  isAnnounced,
  onDismiss,
  children,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isStacked } = useLayout();
  const { color, container } = TONES[tone];
  const hasAnnouncement = isAnnounced ?? tone === 'error';
  useAnnouncement(hasAnnouncement ? joinLabelParts(title, message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <View style={styles.row}>
        {!isStacked && (leading ?? <Icon icon={icon} color={color} size={SIZES.iconLarge} />)}
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={message === undefined ? 'text' : color}>
            {title}
          </Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </View>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton
              icon={X}
              label={t('common.dismiss')}
              color="secondaryText"
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs, justifyContent: 'center' },
  dismissButton: { margin: -SPACING.sm },
});
