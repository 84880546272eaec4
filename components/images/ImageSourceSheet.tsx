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
  const { sheetState, pickFromSource, closeSheet } = picker;
  if (sheetState.status === 'closed') return null;

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />}
    >
      {sheetState.status === 'denied' && (
        <PermissionNotice
          icon={ImageOff}
          title={t(sheetState.source === 'camera' ? 'images.cameraDenied' : 'images.photosDenied')}
        />
      )}
      {sheetState.status === 'failed' && <Notice tone="error" title={t('images.pickerFailed')} />}
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`images.sources.${source}`)}
            onPress={() => pickFromSource(source)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
