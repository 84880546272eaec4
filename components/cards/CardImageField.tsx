import Crop from 'lucide-react-native/icons/crop';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CropSheet } from '@/components/images/CropSheet';
import { ImageSourceSheet } from '@/components/images/ImageSourceSheet';
import type { ImageField } from '@/components/images/useImageField';
import { useImagePicker } from '@/components/images/useImagePicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { InputFile } from '@/services/fileTransfer';

const IMAGE_HEIGHT_PT = 208;

interface CardImageFieldProps {
  /** Empty until an image is added. */
  imageHash: string;
  field: ImageField;
  isInvalid: boolean;
  isMultiple: boolean;
  onPick: (files: InputFile[]) => void;
}

export function CardImageField({
  imageHash,
  field,
  isInvalid,
  isMultiple,
  onPick,
}: CardImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const picker = useImagePicker({ isMultiple, onPick });
  const [isCropping, setIsCropping] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        {imageHash === '' ? (
          <Touchable
            label={t('images.add')}

            onPress={picker.openPicker}
            style={[styles.dropZone, isInvalid && styles.invalid]}
          >
            {!field.isBusy && (
              <>
                <Icon icon={ImagePlus} color="primary" size={SIZES.iconHero} />
                <Text variant="heading" color="primary">
                  {t('images.add')}
                </Text>
              </>
            )}
          </Touchable>
        ) : (
          <RowGroup>
            <StoredImage imageHash={imageHash} fit="contain" style={styles.image} />
            <ButtonRow>
              <Button
                variant="plain"
                label={t('images.change')}
                icon={ImageIcon}
                onPress={picker.openPicker}
              />
              <Button
                variant="plain"
                label={t('images.crop')}
                icon={Crop}
                onPress={() => setIsCropping(true)}
              />
              <Button
                variant="plain"
                label={t('images.rotate')}
                icon={RotateCw}
                onPress={() => void field.rotateImage(imageHash)}
              />
            </ButtonRow>
          </RowGroup>
        )}
        {field.isBusy && <Spinner variant="overlay" />}
      </View>
      <FieldError
        message={field.errorMessage ?? (isInvalid ? t('cards.imageRequired') : undefined)}
      />
      {isMultiple && (
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {t('cards.multipleImagesHint')}
        </Text>
      )}
      <ImageSourceSheet title={t('images.add')} picker={picker} />
      {isCropping && (
        <CropSheet
          imageHash={imageHash}
          onCrop={field.cropImage}
          onClose={() => setIsCropping(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  dropZone: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 2 * SIZES.border,
    gap: SPACING.sm,
    height: IMAGE_HEIGHT_PT + SPACING.xl,
    justifyContent: 'center',
  },
  invalid: { borderColor: colors.error },
  image: { height: IMAGE_HEIGHT_PT },
  hint: { paddingHorizontal: SPACING.xs },
}));
