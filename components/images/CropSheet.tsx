import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { StepperRow } from '@/components/ui/StepperRow';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/theme';
import { CROP_EDGES, getMaxInsetPercent, NO_CROP, type CropInsets } from '@/lib/crop/cropInsets';

import { CropFrame } from './CropFrame';

const STEP_PERCENT = 5;

interface CropSheetProps {
  imageHash: string;
  onCrop: (imageHash: string, insets: CropInsets) => void;
  onClose: () => void;
}

/** Crops by dragging the frame or, without gestures, with a stepper for each edge. */
export function CropSheet({ imageHash, onCrop, onClose }: CropSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const [insets, setInsets] = useState(NO_CROP);

  function applyCrop(): void {
    onClose();
    if (!isEqual(insets, NO_CROP)) onCrop(imageHash, insets);
  }

  return (
    <Sheet
      title={t('images.cropTitle')}
      isFullHeight
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button label={t('common.done')} onPress={applyCrop} />
        </ButtonRow>
      }
    >
      <View style={[styles.content, isShort && styles.row]}>
        <CropFrame imageHash={imageHash} insets={insets} onChange={setInsets} />
        <ScrollView style={isShort ? styles.sideControls : styles.bottomControls}>
          <RowGroup>
            {CROP_EDGES.map((edge) => (
              <StepperRow
                key={edge}
                title={t(`images.cropEdges.${edge}`)}
                value={insets[edge]}
                range={{ min: 0, max: getMaxInsetPercent(insets, edge), step: STEP_PERCENT }}
                formatValue={(value) => t('images.cropPercent', { percent: Math.round(value) })}
                onChange={(value) => setInsets({ ...insets, [edge]: value })}
              />
            ))}
          </RowGroup>
        </ScrollView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm },
  row: { flexDirection: 'row' },
  bottomControls: { flexGrow: 0, maxHeight: '45%' },
  sideControls: { flexGrow: 0, width: '60%' },
});
