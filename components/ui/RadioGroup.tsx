import type { ReactNode } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';

export interface RadioGroupProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: T; label: string; description?: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function RadioGroup<T>({ label, options, value, onChange }: RadioGroupProps<T>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <ChoiceRow
          key={index}
          role="radio"
          title={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
