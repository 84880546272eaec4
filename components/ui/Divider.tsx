import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES } from '@/constants/theme';

import { createStyles } from './theme';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  divider: { backgroundColor: colors.divider, height: SIZES.border },
}));
