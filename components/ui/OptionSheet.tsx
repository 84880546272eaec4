import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<T> extends RadioGroupProps<T> {
  onClose: () => void;
}

/** A single choice in a sheet, which closes once an option is chosen. */
export function OptionSheet<T>({
  onChange,
  onClose,
  ...groupProps
}: OptionSheetProps<T>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={groupProps.label}
      onClose={onClose}
      footer={<Button label={t('common.cancel')} variant="plain" onPress={onClose} />}
    >
      <RadioGroup
        {...groupProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
