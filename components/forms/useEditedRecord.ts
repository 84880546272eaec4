import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/types';

interface EditedRecord<T> {
  /** The record named by the route's `id`. Absent for a new record. */
  record: T | undefined;
  /** The record named by `sourceId`, which a new record duplicates. */
  sourceRecord: T | undefined;
  isMissing: boolean;
}

/** Reads the route's records once, so that the editor stays intact while a deletion closes it. */
export function useEditedRecord<T extends { id: string }>(
  selectRecords: (state: RootState) => readonly T[],
): EditedRecord<T> {
  const { id, sourceId } = useLocalSearchParams<{ id?: string; sourceId?: string }>();
  const store = useStore<RootState>();
  const [records] = useState(() => selectRecords(store.getState()));
  const record = records.find((candidate) => candidate.id === id);
  return {
    record,
    sourceRecord: records.find((candidate) => candidate.id === sourceId),
    isMissing: id !== undefined && record === undefined,
  };
}
