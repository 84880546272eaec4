import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsScreenActive } from '@/components/player/useIsScreenActive';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { joinLabelParts } from '@/components/ui/RowContent';
import { SPACING } from '@/constants/theme';
import { useKeyListener } from '@/hooks/useKeyListener';
import { useServices } from '@/hooks/useServices';
import type { SwitchName } from '@/lib/scanning/scanner';
import { assignSwitchKey } from '@/lib/scanning/switchKeys';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';

import type { AccessSectionProps } from './sectionProps';

const MODIFIER_KEY_PATTERN = /^(Shift|Control|Alt|Meta|CapsLock)/;

interface SwitchKeyRowProps extends AccessSectionProps {
  name: SwitchName;
  isLearning: boolean;
  onLearningChange: (isLearning: boolean) => void;
}

/** Learns a switch's key. It listens in the page, because an Android modal would take the keys. */
export function SwitchKeyRow({
  name,
  settings,
  isLearning,
  onChange,
  onLearningChange,
}: SwitchKeyRowProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const isScreenActive = useIsScreenActive();
  const title = t(`access.scanning.switches.${settings.scanMode === 'oneSwitch' ? 'only' : name}`);

  function formatKey(key: string): string {
    return key === 'Space' || key === 'Enter' ? t(`access.scanning.keys.${key}`) : key;
  }

  useKeyListener(isLearning && isScreenActive, ({ key, type }) => {
    if (type === 'up' || MODIFIER_KEY_PATTERN.test(key)) return false;
    onLearningChange(false);
    if (key === 'Escape') return true;
    onChange(assignSwitchKey(settings, name, key));
    void screenReader.announceText(joinLabelParts(title, formatKey(key)));
    return true;
  });

  function resetKeys(): void {
    const { firstSwitchKeys, secondSwitchKeys } = DEFAULT_ACCESS_SETTINGS;
    onLearningChange(false);
    onChange({ firstSwitchKeys, secondSwitchKeys });
  }

  const [first = '', second] = settings[`${name}SwitchKeys`].map(formatKey);
  return (
    <>
      <ListRow
        title={title}
        description={t('access.scanning.switchDescription')}
        value={second === undefined ? first : t('access.scanning.keyPair', { first, second })}
        onPress={() => onLearningChange(!isLearning)}
      />
      {isLearning && (
        <View style={styles.notice}>
          <Notice
            tone="info"
            title={t('access.scanning.learnTitle')}
            message={t('access.scanning.learnMessage')}
            isAnnounced
          >
            <ButtonRow>
              <Button
                label={t('access.scanning.resetKeys')}
                variant="secondary"
                size="compact"
                onPress={resetKeys}
              />
              <Button
                label={t('common.cancel')}
                variant="secondary"
                size="compact"
                onPress={() => onLearningChange(false)}
              />
            </ButtonRow>
          </Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm },
});
