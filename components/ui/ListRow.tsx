import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';

import { Icon } from './Icon';
import { joinLabelParts, RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<RowContentProps, 'title' | 'description' | 'leading'> {
  onPress: () => void;
  icon?: LucideIcon;
  value?: string;
  titleColor?: 'text' | 'primary' | 'error';
  /** Shows that the row opens another screen or a sheet. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  icon,
  value,
  hasChevron,
  isDisabled,
  ...content
}: ListRowProps): ReactNode {
  const iconColor = content.titleColor === 'error' ? 'error' : 'primary';
  return (
    <Touchable
      label={joinLabelParts(content.title, content.description, value)}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <RowContent
        leading={icon && <Icon icon={icon} color={iconColor} size={SIZES.iconLarge} />}
        accessory={
          value !== undefined && (
            <Text variant="caption" color="secondaryText" style={styles.value}>
              {value}
            </Text>
          )
        }
        trailing={hasChevron && <Icon icon={ChevronRight} color="secondaryText" />}
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
