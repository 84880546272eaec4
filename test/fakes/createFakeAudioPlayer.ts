import type { AudioPlayer, SoundEffect } from '@/services/sound';

export interface FakeAudioPlayer extends AudioPlayer {
  playedEffects: SoundEffect[];
  playedClipUris: string[];
  /** When false, a clip lasts until `stopClip` or the next clip. */
  isAutoFinishing: boolean;
  isClipPlaying(): boolean;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  let resolveClip: (() => void) | undefined;

  const audioPlayer: FakeAudioPlayer = {
    playedEffects: [],
    playedClipUris: [],
    isAutoFinishing: true,
    isClipPlaying: () => resolveClip !== undefined,
    playEffect(effect) {
      audioPlayer.playedEffects.push(effect);
    },
    playClip(uri) {
      audioPlayer.stopClip();
      audioPlayer.playedClipUris.push(uri);
      return new Promise((resolve) => {
        resolveClip = resolve;
        if (audioPlayer.isAutoFinishing) audioPlayer.stopClip();
      });
    },
    stopClip() {
      resolveClip?.();
      resolveClip = undefined;
    },
  };
  return audioPlayer;
}
