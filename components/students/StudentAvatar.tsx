import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Monogram } from '@/components/ui/Monogram';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import type { Student } from '@/lib/students/schemas';

import { formatStudentName } from './formatStudentName';

const COLORS = Object.values(CATEGORY_COLORS);

interface StudentAvatarProps {
  student: Pick<Student, 'id' | 'name' | 'imageHash'>;
  size?: number;
}

/** Depends only on the id, so that a student who cannot read can rely on the color. */
function getStudentColor(id: string): string {
  const checksum = sumBy([...id], (character) => character.charCodeAt(0));
  return COLORS[checksum % COLORS.length] ?? CATEGORY_COLORS.slate;
}

export function StudentAvatar({ student, size }: StudentAvatarProps): ReactNode {
  const { t } = useTranslation();
  if (student.imageHash) return <Thumbnail imageHash={student.imageHash} size={size} />;
  return (
    <Monogram
      name={formatStudentName(student.name, t)}
      color={getStudentColor(student.id)}
      size={size}
    />
  );
}
