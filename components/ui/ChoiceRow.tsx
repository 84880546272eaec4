import type { ReactNode } from 'react';

import { joinLabelParts, RowContent, type RowContentProps } from './RowContent';
import { SelectionMark } from './SelectionMark';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends Pick<RowContentProps, 'title' | 'description' | 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  isSelected,
  isDisabled,
  onPress,
  ...content
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={joinLabelParts(content.title, content.description)}
      role={role}
      aria-checked={isSelected}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={onPress}
      style={isSelected && role === 'radio' && styles.selected}
    >
      <RowContent leading={<SelectionMark role={role} isSelected={isSelected} />} {...content} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  selected: { backgroundColor: colors.primaryContainer },
}));
