import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Phrase } from '@/lib/player/phrase';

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
  const isSpeechOn = soundOn && !isScreenReaderOn;

  useEffect(() => {
    if (!narration) return;
    let isCurrent = true;
    void Promise.all([
      isSpeechOn && speaker.speakPhrases(narration.phrases),
      narration.text && screenReader.announceText(narration.text),
    ]).finally(() => isCurrent && setEndedNarration(narration));
    return () => {
      isCurrent = false;
      speaker.stopSpeech();
    };
  }, [isSpeechOn, narration, screenReader, speaker]);

  return narration !== undefined && narration !== endedNarration;
}
