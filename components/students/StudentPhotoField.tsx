import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageSourceSheet } from '@/components/images/ImageSourceSheet';
import { useImageField } from '@/components/images/useImageField';
import { useImagePicker } from '@/components/images/useImagePicker';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZES } from '@/constants/theme';
import type { Student } from '@/lib/students/schemas';

import { StudentAvatar } from './StudentAvatar';

interface StudentPhotoFieldProps {
  student: Student;
  onChange: (imageHash: string | undefined) => void;
}

export function StudentPhotoField({ student, onChange }: StudentPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { importFile, isBusy, errorMessage } = useImageField({ onChange });
  const picker = useImagePicker({ onPick: ([file]) => file && void importFile(file) });
  const title = t(student.imageHash ? 'students.photo.change' : 'students.photo.add');
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<StudentAvatar student={student} size={SIZES.studentTouchTarget} />}
          title={title}
          description={t('students.photo.description')}
          isDisabled={isBusy}
          hasChevron
          onPress={picker.openPicker}
        />
        {student.imageHash && (
          <ListRow
            title={t('students.photo.remove')}
            titleColor="error"
            onPress={() => onChange(undefined)}
          />
        )}
      </RowGroup>
      <FieldError message={errorMessage} />
      <ImageSourceSheet title={title} picker={picker} />
    </>
  );
}
