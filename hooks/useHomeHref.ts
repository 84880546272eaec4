import { selectSettings } from '@/store/selectors';

import { useAppSelector } from './useAppStore';

/** Returns the Home route of the current mode. The other mode's Home is protected. */
export function useHomeHref(): '/' | '/student' {
  return useAppSelector((state) => (selectSettings(state).mode === 'author' ? '/' : '/student'));
}
