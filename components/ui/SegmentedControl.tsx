import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const TRACK_PADDING_PT = 2;

interface SegmentedControlProps<T extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  const styles = useStyles();
  const { isStacked } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isStacked && styles.column, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'secondaryText'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { backgroundColor: colors.fill, borderRadius: RADIUS.control, padding: TRACK_PADDING_PT },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  segment: {
    borderColor: colors.fill,
    borderRadius: RADIUS.control - TRACK_PADDING_PT,
    borderWidth: SIZES.border,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
  },
  selected: {
    backgroundColor: colors.raisedFill,
    borderColor: colors.inputBorder,
    boxShadow: SHADOWS.resting,
  },
}));
