import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { createStyles } from './theme';

interface SurfaceProps extends ViewProps {
  isPadded?: boolean;
}

/** A bordered panel in the theme's `surface` color. */
export function Surface({ isPadded, style, ...props }: SurfaceProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.resting,
    overflow: 'hidden',
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
