import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { getCurrentTrial, type PlayerState } from '@/lib/player/playerState';

import {
  getCardAccessibleName,
  getCardPhrase,
  getCurrentMessage,
  getTargetPhrase,
} from './messages';
import { useAccess } from '../useAccess';
import { useNarration } from '../useNarration';

interface PlayerNarration {
  isNarrating: boolean;
  repeatCard: () => void;
}

/** Speaks each card, prompt and outcome. A prompt waits for the card; an outcome interrupts it. */
export function usePlayerNarration(state: PlayerState): PlayerNarration {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { speaker, isCategorySpeechEnabled, isScreenReaderOn } = useAccess();
  const { card, targets } = getCurrentTrial(state);
  const { eliminatedTargets } = state;
  const isPaused = state.pausedAtMs !== undefined;
  const isQuestion = state.phase.type === 'question' && !isPaused;
  const isFirstQuestion = state.answers.length === 0;

  const question = useMemo(() => {
    if (!isQuestion) return undefined;
    const spokenTargets = isCategorySpeechEnabled
      ? targets.filter((target) => !eliminatedTargets.includes(target))
      : [];
    return {
      phrases: [getCardPhrase(card), ...spokenTargets.map(getTargetPhrase)],
      // The screen reader reads the card itself when the card takes the focus.
      text: isFirstQuestion ? t('player.instructions') : undefined,
    };
  }, [card, eliminatedTargets, isCategorySpeechEnabled, isFirstQuestion, isQuestion, t, targets]);
  const isNarratingQuestion = useNarration(question);

  const message = useMemo(
    () => (isPaused || isNarratingQuestion ? undefined : getCurrentMessage(state, t)),
    [isNarratingQuestion, isPaused, state, t],
  );
  const isNarratingMessage = useNarration(message);

  const repeatCard = useCallback(() => {
    if (!question) return;
    if (isScreenReaderOn) void screenReader.announceText(getCardAccessibleName(card));
    else void speaker.speakPhrases(question.phrases);
  }, [card, isScreenReaderOn, question, screenReader, speaker]);

  return { isNarrating: isNarratingQuestion || isNarratingMessage, repeatCard };
}
