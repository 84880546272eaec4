import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { Heading } from './Heading';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { createStyles } from './theme';
import { useLayout } from './useLayout';

const TITLE_MAX_TEXT_SCALE = 1.4;

interface FullScreenModalProps {
  title: string;
  icon: LucideIcon;
  onClose: () => void;
  /** Shown at the bottom, below the centered content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One question that covers the whole screen. It is open while it is mounted. */
export function FullScreenModal({
  title,
  icon,
  onClose,
  footer,
  children,
}: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort, isStacked } = useLayout();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ModalWindow title={title} titleRef={titleRef} onClose={onClose}>
      <View onAccessibilityEscape={onClose} style={[styles.page, safeAreaPadding]}>
        <View style={styles.bar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.content}>
            {!isShort && !isStacked && <Icon icon={icon} color="primary" size={SIZES.iconHero} />}
            <Heading
              ref={titleRef}
              level={1}
              variant="title"
              isCentered
              maxScale={TITLE_MAX_TEXT_SCALE}
            >
              {title}
            </Heading>
            {children}
          </View>
          {footer}
        </ScrollView>
      </View>
    </ModalWindow>
  );
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.background, flex: 1 },
  bar: { justifyContent: 'center', minHeight: SIZES.header, paddingHorizontal: SPACING.sm },
  scrollContent: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: 0,
  },
  content: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
  },
}));
