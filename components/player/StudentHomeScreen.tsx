import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageNotices } from '@/components/recovery/StorageNotices';
import { Page } from '@/components/ui/Page';

export function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('player.home.greeting')} variant="tab">
      <StorageNotices />
    </Page>
  );
}
