import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { RadioGroupProps } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { VirtualRow } from '@/components/ui/VirtualRow';

const MAX_UNVIRTUALIZED_OPTION_COUNT = 15;

interface FilterSheetProps extends RadioGroupProps<string | undefined> {
  onClose: () => void;
}

/** An OptionSheet that is virtualized above MAX_UNVIRTUALIZED_OPTION_COUNT options. */
export function FilterSheet(props: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { label, options, value, onChange, onClose } = props;
  if (options.length <= MAX_UNVIRTUALIZED_OPTION_COUNT) return <OptionSheet {...props} />;
  return (
    <Sheet
      title={label}
      isFullHeight
      onClose={onClose}
      footer={<Button label={t('common.cancel')} variant="plain" onPress={onClose} />}
    >
      <SheetGrid
        items={options}
        gap={0}
        getItemKey={(option) => option.value ?? ''}
        renderItem={(option, index) => (
          <VirtualRow isFirst={index === 0} isLast={index === options.length - 1}>
            <ChoiceRow
              role="radio"
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          </VirtualRow>
        )}
      />
    </Sheet>
  );
}
