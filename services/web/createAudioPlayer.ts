import { Asset } from 'expo-asset';

import { createFailureLogger } from '../shared/createFailureLogger';
import { SOUND_EFFECT_ASSETS } from '../shared/soundEffectAssets';
import type { AudioPlayer, SoundEffect } from '../sound';

function playUntilEnd(audio: HTMLAudioElement): Promise<void> {
  return new Promise((resolve, reject) => {
    // The pause event also fires at the end of the media.
    audio.onpause = () => resolve();
    audio.onerror = () => reject(audio.error);
    audio.play().catch(reject);
  });
}

export function createAudioPlayer(): AudioPlayer {
  const effectElements: Partial<Record<SoundEffect, HTMLAudioElement>> = {};
  let clipElement: HTMLAudioElement | undefined;

  return {
    playEffect(effect) {
      effectElements[effect] ??= new Audio(Asset.fromModule(SOUND_EFFECT_ASSETS[effect]).uri);
      effectElements[effect].currentTime = 0;
      effectElements[effect].play().catch(createFailureLogger('playEffect'));
    },
    playClip(uri) {
      clipElement?.pause();
      clipElement = new Audio(uri);
      return playUntilEnd(clipElement).catch(createFailureLogger('playClip'));
    },
    stopClip: () => clipElement?.pause(),
  };
}
