import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type ColorRole, type TextVariant } from '@/constants/theme';

import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Caps the text scale, for text in a bar or another fixed space. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  const scale = Math.min(textScale, maxScale);
  return (
    <NativeText
      // The theme's textScale already includes the system's font scale.
      allowFontScaling={false}
      style={[
        {
          color: colors[color],
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          maxWidth: '100%',
          textAlign: isCentered ? 'center' : 'left',
        },
        style,
      ]}
      {...props}
    />
  );
}
