import { Switch } from '@gluestack-ui/themed/build/components/Switch';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { SIZES } from '@/constants/theme';

import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const platformProps = Platform.select<object>({
    web: { 'aria-label': title, activeThumbColor: colors.imageBackground, style: styles.webSwitch },
    // React Native's Switch does not translate aria-label for the native view.
    default: { accessibilityLabel: title },
  });
  return (
    // The row enlarges the touch target. Assistive technology sees only the switch.
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <RowContent
        title={title}
        description={description}
        leading={icon && <Icon icon={icon} color="primary" size={SIZES.iconLarge} />}
        trailing={
          <Switch
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            thumbColor={colors.imageBackground}
            ios_backgroundColor={colors.inputBorder}
            {...platformProps}
          />
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  webSwitch: { height: 26, width: 52 },
});
