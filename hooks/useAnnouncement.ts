import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) void screenReader.announceText(text);
  }, [screenReader, text]);
}
