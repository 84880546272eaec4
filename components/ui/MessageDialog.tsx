import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface MessageDialogProps {
  title: string;
  message: string;
  onClose: () => void;
}

export function MessageDialog({ title, message, onClose }: MessageDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
    >
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </Sheet>
  );
}
