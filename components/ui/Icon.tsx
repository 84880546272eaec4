import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES, type ColorRole } from '@/constants/theme';

import { useTheme } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
