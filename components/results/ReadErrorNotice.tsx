import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

export function ReadErrorNotice({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  // The Results tab mounts while it is hidden.
  const isFocused = useIsFocused();
  return (
    <Notice tone="error" title={title} isAnnounced={isFocused}>
      <Button label={t('results.tryAgain')} variant="secondary" size="compact" onPress={onRetry} />
    </Notice>
  );
}
