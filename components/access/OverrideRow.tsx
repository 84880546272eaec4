import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/OptionRow';

interface OverrideRowProps {
  title: string;
  /** Undefined follows the device's setting. */
  value: boolean | undefined;
  onChange: (value: boolean | undefined) => void;
}

export function OverrideRow(props: OverrideRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionRow
      {...props}
      options={[
        { value: undefined, label: t('access.deviceValue') },
        { value: true, label: t('access.on') },
        { value: false, label: t('access.off') },
      ]}
    />
  );
}
