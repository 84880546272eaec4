const SPEECH_START_TIMEOUT_MS = 1500;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 100;

/** A unit of speech. The clip named by `audioHash` replaces the synthetic voice. */
export interface Phrase {
  text: string;
  audioHash?: string;
}

/** Returns how long to wait for `text` at speed `rate`, since an engine may never report its end. */
export function getSpeechTimeoutMs(text: string, rate = 1): number {
  return SPEECH_START_TIMEOUT_MS + (text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS) / rate;
}
