import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { RADIUS } from '@/constants/theme';
import type { Press } from '@/lib/player/press';

import { ScanHighlight } from './ScanHighlight';
import { useStudentPress } from './useStudentPress';

interface StudentButtonProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant' | 'maxTextScale'
> {
  isHighlighted: boolean;
  onActivate: (press: Press) => void;
  ref?: Ref<View>;
}

/** A large button that follows the student's hold time and can be scanned. */
export function StudentButton({
  isHighlighted,
  onActivate,
  ...props
}: StudentButtonProps): ReactNode {
  const pressHandlers = useStudentPress(onActivate);
  return (
    <View>
      <Button size="large" {...props} {...pressHandlers} />
      {isHighlighted && <ScanHighlight radius={RADIUS.control} />}
    </View>
  );
}
