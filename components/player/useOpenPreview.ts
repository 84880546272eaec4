import { useRouter } from 'expo-router';

import type { Lesson } from '@/lib/library/schemas';

interface PreviewOptions {
  /** Applies this student's access settings. */
  studentId?: string;
}

/** Returns a function that plays `lesson`, saved or not, without recording a session. */
export function useOpenPreview(): (lesson: Lesson, options?: PreviewOptions) => void {
  const router = useRouter();
  // The router percent-decodes a parameter twice, so a title such as "%22" would corrupt the JSON.
  return ({ title, ...fields }, options) =>
    router.push({
      pathname: '/preview',
      params: { ...options, title, lesson: JSON.stringify(fields) },
    });
}
