import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAppSelector } from '@/hooks/useAppStore';
import { createStudentNameSchema, type Student } from '@/lib/students/schemas';
import { findStudentsByName } from '@/lib/students/studentIdentity';
import { selectStudents } from '@/store/selectors';

export type StudentNameForm = UseFormReturn<{ name: string }>;

/** The form follows the stored name of `student` whenever that changes. */
export function useStudentNameForm(student?: Student): StudentNameForm {
  const otherStudents = useAppSelector(selectStudents).filter(({ id }) => id !== student?.id);
  const schema = createStudentNameSchema(
    (name) => findStudentsByName(otherStudents, name).length === 0,
  );
  return useForm({ resolver: yupResolver(schema), values: { name: student?.name ?? '' } });
}
