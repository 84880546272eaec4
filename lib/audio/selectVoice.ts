import type { SpeechOptions, Voice } from '@/services/sound';

import { isSameLanguage } from './isSameLanguage';

/** Prefers the chosen voice, then the exact language tag, then the language, then any voice. */
export function selectVoice(
  voices: Voice[],
  { voiceId, language }: SpeechOptions,
): Voice | undefined {
  return (
    voices.find((voice) => voice.id === voiceId) ??
    voices.find((voice) => voice.language === language) ??
    voices.find((voice) => isSameLanguage(voice.language, language)) ??
    voices[0]
  );
}
