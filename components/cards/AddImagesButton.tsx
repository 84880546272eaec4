import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenEditor } from '@/components/forms/editorInput';
import { ImageSourceSheet } from '@/components/images/ImageSourceSheet';
import { useImagePicker } from '@/components/images/useImagePicker';
import { Button, type ButtonProps } from '@/components/ui/Button';

/** Picks any number of images and opens the screen that turns them into cards. */
export function AddImagesButton(sizeProps: Pick<ButtonProps, 'size' | 'maxTextScale'>): ReactNode {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const picker = useImagePicker({
    isMultiple: true,
    destinationPathname: '/add-pictures',
    onPick: (files, source) => openEditor('/add-pictures', { files, source }),
  });
  return (
    <>
      <Button
        label={t('batch.title')}
        variant="secondary"
        {...sizeProps}
        icon={ImagePlus}
        onPress={picker.openPicker}
      />
      <ImageSourceSheet title={t('batch.title')} picker={picker} />
    </>
  );
}
