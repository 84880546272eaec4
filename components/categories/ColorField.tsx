import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_COLORS, type CategoryColorName } from '@/constants/categoryColors';
import { RADIUS, SIZES } from '@/constants/theme';

const RING_WIDTH_PT = 2;
const COLOR_NAMES = Object.keys(CATEGORY_COLORS) as CategoryColorName[];

interface ColorFieldProps {
  color: string | undefined;
  onChange: (color: string) => void;
}

export function ColorField({ color, onChange }: ColorFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('categories.color')}>
      <View role="radiogroup" aria-label={t('categories.color')} style={styles.row}>
        {COLOR_NAMES.map((name) => {
          const value = CATEGORY_COLORS[name];
          const isSelected = value === color;
          return (
            <Touchable
              key={name}
              label={t(`categories.colors.${name}`)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(value)}
              style={[styles.ring, { borderColor: isSelected ? value : 'transparent' }]}
            >
              <View style={[styles.swatch, { backgroundColor: value }]}>
                {isSelected && <Icon icon={Check} color="imageBackground" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: {
    borderRadius: RADIUS.pill,
    borderWidth: RING_WIDTH_PT,
    height: SIZES.touchTarget,
    padding: RING_WIDTH_PT,
    width: SIZES.touchTarget,
  },
  swatch: { alignItems: 'center', borderRadius: RADIUS.pill, flex: 1, justifyContent: 'center' },
});
