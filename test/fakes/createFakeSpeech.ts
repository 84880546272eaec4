import type { SpeechOptions, SpeechService, Voice } from '@/services/sound';

interface Utterance {
  text: string;
  options: SpeechOptions;
  status: 'speaking' | 'finished' | 'stopped';
}

export interface FakeSpeech extends SpeechService {
  utterances: Utterance[];
  voices: Voice[];
  /** When false, an utterance lasts until `finishUtterance`, `stopSpeech` or the next utterance. */
  isAutoFinishing: boolean;
  finishUtterance(): void;
  getSpokenTexts(): string[];
}

export function createFakeSpeech(): FakeSpeech {
  let endUtterance: ((status: Utterance['status']) => void) | undefined;

  const speech: FakeSpeech = {
    utterances: [],
    voices: [
      { id: 'voice-en-gb', name: 'Daniel', language: 'en-GB' },
      { id: 'voice-en-us', name: 'Samantha', language: 'en-US' },
      { id: 'voice-es-es', name: 'Mónica', language: 'es-ES' },
    ],
    isAutoFinishing: true,
    speakText(text, options) {
      speech.stopSpeech();
      const utterance: Utterance = { text, options, status: 'speaking' };
      speech.utterances.push(utterance);
      return new Promise((resolve) => {
        endUtterance = (status) => {
          utterance.status = status;
          endUtterance = undefined;
          resolve();
        };
        if (speech.isAutoFinishing) speech.finishUtterance();
      });
    },
    stopSpeech: () => endUtterance?.('stopped'),
    finishUtterance: () => endUtterance?.('finished'),
    listVoices: async () => speech.voices,
    getSpokenTexts: () => speech.utterances.map(({ text }) => text),
  };
  return speech;
}
