import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { createStyles } from './theme';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Keeps an empty mark white in the dark theme, where a dark one would look selected. */
  isOnImage?: boolean;
}

export function SelectionMark({ role, isSelected, isOnImage }: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        styles[role],
        isOnImage && styles.onImage,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && role === 'radio' && <View style={styles.dot} />}
      {isSelected && role === 'checkbox' && (
        <Icon icon={Check} color="onPrimary" size={SIZES.iconSmall} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.secondaryText,
    borderWidth: 2 * SIZES.border,
    boxShadow: `0 0 0 1px ${colors.surface}`,
    height: SIZES.iconLarge,
    justifyContent: 'center',
    width: SIZES.iconLarge,
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: RADIUS.small },
  onImage: {
    backgroundColor: colors.imageBackground,
    borderColor: colors.onImageBackground,
    boxShadow: `0 0 0 1px ${colors.imageBackground}`,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: {
    backgroundColor: colors.onPrimary,
    borderRadius: RADIUS.pill,
    height: SPACING.sm,
    width: SPACING.sm,
  },
}));
