import type { SoundEffect } from '../sound';

export const SOUND_EFFECT_ASSETS: Record<SoundEffect, number> = {
  correct: require('@/assets/sounds/correct.wav'),
  incorrect: require('@/assets/sounds/incorrect.wav'),
  complete: require('@/assets/sounds/complete.wav'),
};
