import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { Button } from './Button';
import { Notice } from './Notice';

/** Explains a denied permission, with a button to the system settings where they can be opened. */
export function PermissionNotice({ icon, title }: { icon: LucideIcon; title: string }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices().device;
  return (
    <Notice tone="warning" icon={icon} title={title} isAnnounced>
      {openSystemSettings && (
        <Button
          label={t('common.openSystemSettings')}
          variant="secondary"
          size="compact"
          onPress={() => void openSystemSettings()}
        />
      )}
    </Notice>
  );
}
