import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { TYPOGRAPHY, type ColorRole, type TextVariant } from '@/constants/theme';

import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Caps the text scale, for text in a bar or another fixed space. */
  maxScale?: number;
}

// A shared style needs no comparison on a phone, and becomes CSS classes on desktop.
const getTextStyle = memoize(
  (variant: TextVariant, scale: number, color: string, isCentered: boolean): TextStyle => {
    const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
    return StyleSheet.create({
      text: {
        color,
        fontFamily,
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
        maxWidth: '100%',
        textAlign: isCentered ? 'center' : 'left',
      },
    }).text;
  },
  (...parameters) => parameters.join(),
);

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  const scale = Math.min(textScale, maxScale);
  return (
    <NativeText
      // The theme's textScale already includes the system's font scale.
      allowFontScaling={false}
      style={[getTextStyle(variant, scale, colors[color], isCentered), style]}
      {...props}
    />
  );
}
