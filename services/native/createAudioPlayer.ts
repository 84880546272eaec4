import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import memoize from 'lodash/memoize';

import { AUDIO_HEADER_BYTES, detectAudioFormat } from '@/lib/audio/detectAudioFormat';

import { createFailureLogger } from '../shared/createFailureLogger';
import { SOUND_EFFECT_ASSETS } from '../shared/soundEffectAssets';
import type { AudioPlayer, SoundEffect } from '../sound';
import type { AudioSession } from './createAudioSession';
import { readByteRange } from './fileOperations';
import { allocateTemporaryFile, deleteTemporaryFile } from './temporaryFiles';

/** By default iOS deactivates the audio session when a player ends, which cuts speech off. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

async function playUntilEnd(uri: string, signal: AbortSignal): Promise<void> {
  const player = Audio.createAudioPlayer(uri, PLAYER_OPTIONS);
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) reject(new Error(`Cannot play "${uri}": ${error}`));
        if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}

/** Plays a copy with the extension of its format, from which AVFoundation selects the decoder. */
async function playClipFile(clip: File, signal: AbortSignal): Promise<void> {
  const format = detectAudioFormat(readByteRange(clip, 0, AUDIO_HEADER_BYTES));
  if (!format) throw new Error(`Clip "${clip.uri}" is neither M4A nor WAV`);
  const copy = allocateTemporaryFile(`clip.${format}`);
  try {
    await clip.copy(copy);
    if (!signal.aborted) await playUntilEnd(copy.uri, signal);
  } finally {
    deleteTemporaryFile(copy);
  }
}

export function createAudioPlayer(audioSession: AudioSession): AudioPlayer {
  let clipController: AbortController | undefined;
  const getEffectPlayer = memoize((effect: SoundEffect) =>
    Audio.createAudioPlayer(SOUND_EFFECT_ASSETS[effect], PLAYER_OPTIONS),
  );

  async function restartEffect(effect: SoundEffect): Promise<void> {
    await audioSession.preparePlayback();
    const player = getEffectPlayer(effect);
    if (player.currentTime > 0) await player.seekTo(0);
    player.play();
  }

  return {
    playEffect(effect) {
      restartEffect(effect).catch(createFailureLogger('playEffect'));
    },
    async playClip(uri) {
      clipController?.abort();
      clipController = new AbortController();
      const { signal } = clipController;
      await audioSession.preparePlayback();
      await playClipFile(new File(uri), signal).catch(createFailureLogger('playClip'));
    },
    stopClip: () => clipController?.abort(),
  };
}
