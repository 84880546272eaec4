import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/hooks/useServices';

import type { ImagePickerControls } from './useImagePicker';

const SOURCE_ICONS = { photoLibrary: Images, camera: Camera, files: FolderOpen };

interface ImageSourceSheetProps {
  title: string;
  picker: ImagePickerControls;
}

export function ImageSourceSheet({ title, picker }: ImageSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sources } = useServices().imagePicker;
  const { isSheetOpen, pickState, pickFromSource, closeSheet } = picker;
  if (!isSheetOpen) return null;

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />}
    >
      {pickState.status === 'denied' && (
        <PermissionNotice
          icon={ImageOff}
          title={t(pickState.source === 'camera' ? 'images.cameraDenied' : 'images.photosDenied')}
        />
      )}
      {pickState.status === 'failed' && <Notice tone="error" title={t('images.pickerFailed')} />}
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`images.sources.${source}`)}
            isDisabled={pickState.status === 'picking'}
            onPress={() => pickFromSource(source)}
          />
        ))}
      </RowGroup>
      {pickState.status === 'picking' && <Spinner variant="overlay" />}
    </Sheet>
  );
}
