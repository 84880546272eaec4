import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

import { createTestState } from './createTestState';

export const speechEngine = createTestState(() => ({
  voices: [
    { identifier: 'en-gb-local', name: 'Daniel', language: 'en-GB' },
    { identifier: 'en-gb-network', name: 'Online', language: 'en-GB' },
  ],
  canListVoices: true,
  /** The first utterance is being spoken, and the others wait for it. */
  queue: [] as (SpeechOptions & { text: string })[],
  lastRate: 1,
}));

export const speechModule = {
  speak(text: string, options: SpeechOptions): void {
    if (Platform.OS === 'ios') {
      const isKnownVoice = speechEngine.voices.some(
        ({ identifier }) => identifier === options.voice,
      );
      // The native call rejects, and expo-speech calls no callback.
      if (options.voice && !isKnownVoice) return;
      speechEngine.queue.push({ ...options, text, rate: options.rate ?? 1 });
    } else {
      speechEngine.lastRate = options.rate ?? speechEngine.lastRate;
      const language = options.language?.includes('-') ? 'device default' : options.language;
      speechEngine.queue.push({ ...options, text, language, rate: speechEngine.lastRate });
    }
  },
  /** Calls no `onStopped`, which some engines omit. */
  async stop(): Promise<void> {
    speechEngine.queue = [];
  },
  async getAvailableVoicesAsync(): Promise<object[]> {
    if (!speechEngine.canListVoices) throw new Error('Unable to get voices');
    return speechEngine.voices;
  },
};
