import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/types';

import { useAppSelector } from './useAppStore';
import { useLastDefined } from './useLastDefined';

/** Keeps its last value while the caller's screen is hidden, so that a save does not wait for it. */
export function useSelectorWhileFocused<T extends object>(selectValue: (state: RootState) => T): T {
  const store = useStore<RootState>();
  const isFocused = useIsFocused();
  const [initialValue] = useState(() => selectValue(store.getState()));
  const focusedValue = useAppSelector((state) => (isFocused ? selectValue(state) : undefined));
  return useLastDefined(focusedValue) ?? initialValue;
}
