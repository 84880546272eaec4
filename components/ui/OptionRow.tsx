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
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );

  function selectOption(index: string): void {
    const option = options[Number(index)];
    if (option) onChange(option.value);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        value={options[selectedIndex]?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={rowProps.title}
          options={options.map((option, index) => ({ ...option, value: String(index) }))}
          value={String(selectedIndex)}
          onChange={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
