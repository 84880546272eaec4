import type { SpeechOptions, Voice } from '@/services/sound';

import { isSameLanguage } from './isSameLanguage';

/** Ignores a `voiceId` that is not installed, or that was chosen under another app language. */
export function findChosenVoice(
  voices: Voice[],
  { voiceId, language }: SpeechOptions,
): Voice | undefined {
  return voices.find((voice) => voice.id === voiceId && isSameLanguage(voice.language, language));
}

/** Prefers the chosen voice, then the exact language tag, then the language, then any voice. */
export function selectVoice(voices: Voice[], options: SpeechOptions): Voice | undefined {
  return (
    findChosenVoice(voices, options) ??
    voices.find((voice) => voice.language === options.language) ??
    voices.find((voice) => isSameLanguage(voice.language, options.language)) ??
    voices[0]
  );
}
