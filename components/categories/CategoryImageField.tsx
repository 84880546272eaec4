import Crop from 'lucide-react-native/icons/crop';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CropSheet } from '@/components/images/CropSheet';
import { ImageSourceSheet } from '@/components/images/ImageSourceSheet';
import type { ImageField } from '@/components/images/useImageField';
import { useImagePicker } from '@/components/images/useImagePicker';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { createStyles, getTintColor, useTheme } from '@/components/ui/theme';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';

const IMAGE_SIZE_PT = 68;

interface CategoryImageFieldProps {
  imageHash: string | undefined;
  color: string;
  field: ImageField;
  onRemove: () => void;
  /** The name field, shown beside the image. */
  children: ReactNode;
}

export function CategoryImageField({
  imageHash,
  color,
  field,
  onRemove,
  children,
}: CategoryImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { isStacked } = useLayout();
  const styles = useStyles();
  const [sheet, setSheet] = useState<'menu' | 'crop'>();
  const picker = useImagePicker({ onPick: ([file]) => file && void field.importFile(file) });
  const closeSheet = (): void => setSheet(undefined);

  return (
    <>
      <View style={isStacked ? styles.column : styles.row}>
        <Touchable
          label={t(imageHash ? 'categories.editImage' : 'categories.addImage')}

          onPress={imageHash ? () => setSheet('menu') : picker.openPicker}
          style={[
            styles.target,
            { backgroundColor: getTintColor(color, isDark), borderColor: color },
          ]}
        >
          {imageHash ? (
            <Thumbnail imageHash={imageHash} size={IMAGE_SIZE_PT} />
          ) : (
            <Icon icon={ImagePlus} color="secondaryText" size={SIZES.iconHero} />
          )}
          {field.isBusy && <Spinner variant="overlay" />}
          <View style={styles.badge}>
            <Icon icon={Pencil} color="primary" size={SIZES.iconSmall} />
          </View>
        </Touchable>
        <View style={!isStacked && styles.nameField}>{children}</View>
      </View>
      <FieldError message={field.errorMessage} />
      <ImageSourceSheet title={t('images.add')} picker={picker} />
      {imageHash && sheet === 'menu' && (
        <ActionSheet
          title={t('categories.editImage')}
          onClose={closeSheet}
          actions={[
            { title: t('images.change'), icon: ImageIcon, onPress: picker.openPicker },
            {
              title: t('images.crop'),
              icon: Crop,
              isSubmenu: true,
              onPress: () => setSheet('crop'),
            },
            {
              title: t('images.rotate'),
              icon: RotateCw,
              onPress: () => void field.rotateImage(imageHash),
            },
            { title: t('images.remove'), titleColor: 'error', icon: Trash, onPress: onRemove },
          ]}
        />
      )}
      {imageHash && sheet === 'crop' && (
        <CropSheet imageHash={imageHash} onCrop={field.cropImage} onClose={closeSheet} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.lg },
  nameField: { flex: 1 },
  target: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: SIZES.thickBorder,
    height: SIZES.categoryTarget,
    justifyContent: 'center',
    width: SIZES.categoryTarget,
  },
  badge: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.border,
    bottom: -SPACING.sm,
    padding: SPACING.sm,
    position: 'absolute',
    right: -SPACING.sm,
  },
}));
