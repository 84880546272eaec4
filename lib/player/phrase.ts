const SPEECH_LATENCY_MS = 400;
const SPEECH_MS_PER_CHARACTER = 65;
const TIMEOUT_FACTOR = 1.5;
const TIMEOUT_MARGIN_MS = 1000;

/** A unit of speech. The clip named by `audioHash` replaces the synthetic voice. */
export interface Phrase {
  text: string;
  audioHash?: string;
}

export function estimateSpeechMs(text: string): number {
  return SPEECH_LATENCY_MS + text.length * SPEECH_MS_PER_CHARACTER;
}

/** Returns how long to wait for `text` at speed `rate`, since an engine may never report its end. */
export function getSpeechTimeoutMs(text: string, rate = 1): number {
  return TIMEOUT_MARGIN_MS + (TIMEOUT_FACTOR * estimateSpeechMs(text)) / rate;
}
