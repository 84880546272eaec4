import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { findChosenVoice } from '@/lib/audio/selectVoice';

import { createFailureLogger } from '../shared/createFailureLogger';
import { createUtteranceController } from '../shared/createUtteranceController';
import type { SpeechOptions, SpeechService, Voice } from '../sound';
import type { AudioSession } from './createAudioSession';

/** Google's engine marks the voices that send text to a server only by this suffix. */
const NETWORK_VOICE_SUFFIX = '-network';

export function createSpeech(audioSession: AudioSession): SpeechService {
  let voices: Voice[] | undefined;

  async function listVoices(): Promise<Voice[]> {
    voices = (await Speech.getAvailableVoicesAsync())
      .filter(({ identifier }) => !identifier.endsWith(NETWORK_VOICE_SUFFIX))
      .map(({ identifier, name, language }) => ({ id: identifier, name, language }));
    return voices;
  }

  async function resolveEngineOptions(options: SpeechOptions): Promise<Speech.SpeechOptions> {
    await audioSession.preparePlayback();
    // This also waits for Android's engine, which cannot stop utterances queued while it starts.
    if (!voices) await listVoices().catch(createFailureLogger('listVoices'));
    return {
      // Android passes the tag to `Locale(language)`, which does not parse a region.
      language: Platform.OS === 'android' ? options.language.split('-')[0] : options.language,
      // iOS stays silent and emits no event for an unknown voice.
      voice: findChosenVoice(voices ?? [], options)?.id,
      // Android keeps the previous rate when none is given.
      rate: options.rate ?? 1,
    };
  }

  return { ...createUtteranceController(resolveEngineOptions), listVoices };
}
