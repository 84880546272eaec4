import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function AccessSettingsRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Accessibility}
      title={t('students.accessSettings')}
      description={t('students.accessDescription')}
      hasChevron
      onPress={onPress}
    />
  );
}
