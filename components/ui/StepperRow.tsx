import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import { IconButton } from './IconButton';
import { RowContent } from './RowContent';
import { Text } from './Text';

interface StepperRowProps {
  title: string;
  description?: string;
  value: number;
  range: { min: number; max: number; step: number };
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  description,
  value,
  range,
  formatValue,
  onChange,
}: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    void screenReader.announceText(formatValue(nextValue));
  }

  return (
    <RowContent
      title={title}
      description={description}
      accessory={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('common.decrease', { label: title })}
            isOutlined
            isDisabled={value <= range.min}
            onPress={() => changeValue(Math.max(value - range.step, range.min))}
          />
          <Text variant="bodyStrong" isCentered style={styles.value}>
            {formatValue(value)}
          </Text>
          <IconButton
            icon={Plus}
            label={t('common.increase', { label: title })}
            isOutlined
            isDisabled={value >= range.max}
            onPress={() => changeValue(Math.min(value + range.step, range.max))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  value: { minWidth: SIZES.control },
});
