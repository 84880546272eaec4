import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { studentNameFormSchema } from '@/lib/students/schemas';

export type StudentNameForm = UseFormReturn<{ name: string }>;

/** The form follows `storedName` whenever that changes. */
export function useStudentNameForm(storedName: string): StudentNameForm {
  return useForm({ resolver: yupResolver(studentNameFormSchema), values: { name: storedName } });
}
