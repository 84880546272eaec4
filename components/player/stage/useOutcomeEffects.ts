import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Outcome, PlayerPhase } from '@/lib/player/playerState';
import type { SoundEffect } from '@/services/sound';

import { useAccess } from '../useAccess';

const OUTCOME_SOUNDS: Partial<Record<Outcome, SoundEffect>> = {
  correct: 'correct',
  incorrect: 'incorrect',
  tryAgain: 'incorrect',
};

/** Plays the sound and the haptic of each answer. */
export function useOutcomeEffects(phase: PlayerPhase): void {
  const { audioPlayer, device } = useServices();
  const { soundOn } = useAccess();
  useEffect(() => {
    if (phase.type !== 'feedback') return;
    const sound = OUTCOME_SOUNDS[phase.outcome];
    if (soundOn && sound) audioPlayer.playEffect(sound);
    device.playHaptic(phase.outcome === 'correct' ? 'success' : 'selection');
  }, [audioPlayer, device, phase, soundOn]);
}
