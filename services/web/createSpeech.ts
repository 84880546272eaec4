import * as Speech from 'expo-speech';
import once from 'lodash/once';

import { selectVoice } from '@/lib/audio/selectVoice';

import { createUtteranceController } from '../shared/createUtteranceController';
import type { SpeechOptions, SpeechService, Voice } from '../sound';

/** A browser loads its voices asynchronously, and reports nothing when it has none. */
const VOICE_LOAD_TIMEOUT_MS = 1000;

export function createSpeech(): SpeechService {
  const waitForVoices = once(() =>
    Promise.race([
      Speech.getAvailableVoicesAsync(),
      new Promise((resolve) => setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS)),
    ]),
  );

  async function listVoices(): Promise<Voice[]> {
    await waitForVoices();
    return speechSynthesis
      .getVoices()
      .filter((voice) => voice.localService)
      .sort((first, second) => Number(second.default) - Number(first.default))
      .map(({ voiceURI, name, lang }) => ({
        id: voiceURI,
        name,
        language: lang.replace('_', '-'),
      }));
  }

  /** Always names a voice, because the browser's default may send the text to a server. */
  async function resolveEngineOptions(
    options: SpeechOptions,
  ): Promise<Speech.SpeechOptions | undefined> {
    const voice = selectVoice(await listVoices(), options);
    return voice && { voice: voice.id, language: voice.language, rate: options.rate };
  }

  return { ...createUtteranceController(resolveEngineOptions), listVoices };
}
