import type { Target } from './buildDeck';
import { getCurrentTrial, type Outcome, type PlayerState } from './playerState';

export type TargetStatus =
  'idle' | 'dimmed' | 'placed' | 'correct' | 'incorrect' | 'missed' | 'prompted';

/** The status of the chosen target, and of the correct target when it was not the chosen one. */
const FEEDBACK_STATUSES: Record<Outcome, { chosen: TargetStatus; correct: TargetStatus }> = {
  correct: { chosen: 'correct', correct: 'correct' },
  incorrect: { chosen: 'incorrect', correct: 'missed' },
  tryAgain: { chosen: 'incorrect', correct: 'idle' },
  revealed: { chosen: 'dimmed', correct: 'prompted' },
  placed: { chosen: 'placed', correct: 'dimmed' },
};

export function getTargetStatus(state: PlayerState, target: Target): TargetStatus {
  const { phase } = state;
  const isCorrectTarget = target === getCurrentTrial(state).correctTarget;
  if (phase.type === 'feedback') {
    const statuses = FEEDBACK_STATUSES[phase.outcome];
    if (target === phase.chosenTarget) return statuses.chosen;
    if (isCorrectTarget) return statuses.correct;
    if (phase.outcome !== 'tryAgain') return 'dimmed';
  }
  if (phase.type === 'question' && phase.isPrompted && isCorrectTarget) return 'prompted';
  return state.eliminatedTargets.includes(target) ? 'dimmed' : 'idle';
}
