import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { BAR_MAX_TEXT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useNavigateBack } from '@/hooks/useNavigateBack';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useEntryProgress } from './useEntryProgress';
import { useLayout } from './useLayout';

export interface PageHeaderOptions {
  title: string;
  /** `tab` and `detail` pages have a large title that collapses. A `form` has a close button. */
  variant?: 'tab' | 'detail' | 'form';
  /** Shown at the start of the bar while the bar has no collapsed title. */
  leading?: ReactNode;
  /** Replaces `leading` beside the collapsed title. */
  compactLeading?: ReactNode;
  actions?: ReactNode;
}

interface PageHeaderProps extends PageHeaderOptions {
  isCollapsed: boolean;
  titleRef: Ref<View>;
}

export function PageHeader({
  title,
  variant = 'detail',
  leading,
  compactLeading,
  actions,
  isCollapsed,
  titleRef,
}: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { isStacked } = useLayout();
  const isForm = variant === 'form';
  // With very large text, the title does not fit beside a leading control.
  const hasCollapsedTitle = !isForm && isCollapsed && !(isStacked && leading);
  return (
    <View style={styles.bar}>
      {variant !== 'tab' && (
        <View style={styles.backButton}>
          <IconButton
            icon={isForm ? X : ChevronLeft}
            label={t(isForm ? 'common.close' : 'common.back')}
            onPress={navigateBack}
          />
        </View>
      )}
      {hasCollapsedTitle && compactLeading}
      <View style={styles.title}>
        {isForm && (
          <Heading ref={titleRef} level={1} maxScale={BAR_MAX_TEXT_SCALE} numberOfLines={2}>
            {title}
          </Heading>
        )}
        {hasCollapsedTitle ? <CollapsedTitle title={title} /> : leading}
      </View>
      {actions}
    </View>
  );
}

function CollapsedTitle({ title }: { title: string }): ReactNode {
  const opacity = useEntryProgress(DURATION_MS.fade);
  return (
    <Animated.View aria-hidden style={[styles.collapsedTitle, { opacity }]}>
      <Text variant="heading" maxScale={BAR_MAX_TEXT_SCALE} numberOfLines={1}>
        {title}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, minHeight: SIZES.header },
  backButton: { marginLeft: -SPACING.sm },
  title: { alignItems: 'flex-start', flex: 1 },
  collapsedTitle: { alignSelf: 'stretch' },
});
