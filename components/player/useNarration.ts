import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { estimateSpeechMs, type Phrase } from '@/lib/player/phrase';

import { useAccess } from './useAccess';

interface Narration {
  /** Spoken by the app when sound is on and no screen reader is. */
  phrases: readonly Phrase[];
  /** Announced by the screen reader. */
  text?: string;
}

/** Delivers each new `narration` object, which must be memoized. Returns true until it has ended. */
export function useNarration(narration: Narration | undefined): boolean {
  const { screenReader } = useServices();
  const { speaker, soundOn, isScreenReaderOn } = useAccess();
  const [endedNarration, setEndedNarration] = useState<Narration>();

  useEffect(() => {
    if (!narration) return;
    let isCurrent = true;

    async function announceText(text: string): Promise<void> {
      // Follows the focus change of `useViewFocus`, which would interrupt an earlier announcement.
      await new Promise((resolve) => requestAnimationFrame(resolve));
      if (!isCurrent) return;
      await screenReader.announceText(text);
      // A browser does not report when an announcement ends.
      if (isScreenReaderOn && !screenReader.canDetectScreenReader) {
        await new Promise((resolve) => setTimeout(resolve, estimateSpeechMs(text)));
      }
    }

    void Promise.all([
      soundOn && !isScreenReaderOn && speaker.speakPhrases(narration.phrases),
      narration.text && announceText(narration.text),
    ]).finally(() => isCurrent && setEndedNarration(narration));
    return () => {
      isCurrent = false;
      speaker.stopSpeech();
    };
  }, [isScreenReaderOn, narration, screenReader, soundOn, speaker]);

  return narration !== undefined && narration !== endedNarration;
}
