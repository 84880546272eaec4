import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AUDIO_CLIP_MS } from '@/constants/limits';
import { getSpeechTimeoutMs, type Phrase } from '@/lib/player/phrase';
import { getAudioPath } from '@/lib/storage/filePaths';
import { waitWithTimeout } from '@/lib/waitWithTimeout';
import type { Services } from '@/services/services';
import { logFailure } from '@/services/shared/createFailureLogger';
import type { SpeechOptions } from '@/services/sound';

import { useServices } from './useServices';

/** Speaking interrupts earlier speech. Each promise resolves on the end, a stop or a timeout. */
export interface Speaker {
  speakText: (text: string) => Promise<void>;
  speakPhrases: (phrases: readonly Phrase[]) => Promise<void>;
  stopSpeech: () => void;
}

function createSpeaker(
  { audioPlayer, fileStore, speech }: Services,
  options: SpeechOptions,
): Speaker {
  let activeRequest: symbol | undefined;

  function stopSpeech(): void {
    if (activeRequest === undefined) return;
    activeRequest = undefined;
    speech.stopSpeech();
    audioPlayer.stopClip();
  }

  /** Resolves to null for a missing or unreadable clip, whose text is then spoken instead. */
  async function findClipUri(audioHash: string): Promise<string | null> {
    const path = getAudioPath(audioHash);
    try {
      return (await fileStore.getSizeBytes(path)) === null ? null : await fileStore.loadUri(path);
    } catch (error) {
      logFailure(`Loading ${path}`, error);
      return null;
    }
  }

  async function speakPhrases(phrases: readonly Phrase[]): Promise<void> {
    stopSpeech();
    const request = Symbol('speech request');
    activeRequest = request;
    for (const { text, audioHash } of phrases) {
      const clipUri = audioHash === undefined ? null : await findClipUri(audioHash);
      if (activeRequest !== request) return;
      await (clipUri === null
        ? waitWithTimeout(speech.speakText(text, options), getSpeechTimeoutMs(text, options.rate))
        : waitWithTimeout(audioPlayer.playClip(clipUri), MAX_AUDIO_CLIP_MS));
    }
  }

  return { speakText: (text) => speakPhrases([{ text }]), speakPhrases, stopSpeech };
}

/** Speaks in the interface language, whatever the sound setting. Stops when the caller unmounts. */
export function useSpeech({ voiceId, rate }: Omit<SpeechOptions, 'language'> = {}): Speaker {
  const services = useServices();
  const { language } = useTranslation().i18n;
  const speaker = useMemo(
    () => createSpeaker(services, { language, voiceId, rate }),
    [services, language, voiceId, rate],
  );
  useEffect(() => speaker.stopSpeech, [speaker]);
  return speaker;
}
