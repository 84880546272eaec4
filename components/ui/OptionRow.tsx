import { useState, type ReactNode } from 'react';

import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

interface OptionRowProps<T> {
  title: string;
  description?: string;
  options: readonly { value: T; label: string; description?: string }[];
  /** The first option is shown when no option has this value. */
  value: T;
  onChange: (value: T) => void;
}

/** A row that shows the chosen option and opens the others in a sheet. */
export function OptionRow<T>({
  options,
  value,
  onChange,
  ...rowProps
}: OptionRowProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];

  return (
    <>
      <ListRow
        {...rowProps}
        value={selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && selectedOption && (
        <OptionSheet
          label={rowProps.title}
          options={options}
          value={selectedOption.value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
