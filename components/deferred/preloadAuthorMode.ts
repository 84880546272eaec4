// Metro evaluates an import without bindings with this module, and any other at its first use.
/* eslint-disable no-restricted-imports -- gluestack is only evaluated here, not rendered. */
import '@gluestack-ui/themed/build/components/Button';
import '@gluestack-ui/themed/build/components/FormControl';
import '@gluestack-ui/themed/build/components/Input';
/* eslint-enable no-restricted-imports */
import 'react-hook-form';
import 'react-native-sortables';
import '@/lib/library/schemas';

import { formatDate } from '@/locales/formatDate';
import { selectSortedCards } from '@/store/librarySelectors';
import { loadSessionSummaries } from '@/store/sessionThunks';
import type { AppThunk } from '@/store/types';

/** Fills the caches that the first visit to Cards, Results or an editor would otherwise wait for. */
export function preloadAuthorMode(language: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadSessionSummaries());
    selectSortedCards(getState());
    formatDate(Date.now(), 'time', language);
  };
}
