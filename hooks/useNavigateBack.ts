import { useRouter } from 'expo-router';

import { useHomeHref } from './useHomeHref';

/** Returns a function that leaves the screen, for Home when it was opened directly by its URL. */
export function useNavigateBack(): () => void {
  const router = useRouter();
  const homeHref = useHomeHref();
  return () => (router.canGoBack() ? router.back() : router.replace(homeHref));
}
