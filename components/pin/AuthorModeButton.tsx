import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';

import { useAuthorModeRequest } from './useAuthorModeRequest';

export function AuthorModeButton(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, requestAuthorMode, dialog } = useAuthorModeRequest();
  return (
    <>
      <Chip
        icon={isLocked ? Lock : Pencil}
        label={t('pin.authorMode')}
        color="secondaryText"
        maxTextScale={BAR_MAX_TEXT_SCALE}
        onPress={requestAuthorMode}
      />
      {dialog}
    </>
  );
}
