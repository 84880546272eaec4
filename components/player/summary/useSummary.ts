import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { buildSummary, type Summary } from '@/lib/player/buildSummary';
import type { PlayerState } from '@/lib/player/playerState';

import { useAccess } from '../useAccess';
import { useNarration } from '../useNarration';

interface SummaryContent {
  summary: Summary;
  heading: string;
  helpMessage: string | undefined;
  isNarrating: boolean;
}

/** Builds the Summary's texts, and speaks them once after the completion sound. */
export function useSummary(state: PlayerState, name: string): SummaryContent {
  const { t } = useTranslation();
  const { audioPlayer } = useServices();
  const { soundOn } = useAccess();

  const [{ narration, ...content }] = useState(() => {
    const summary = buildSummary(state);
    const { level, score, promptedTrials } = summary;
    const heading = name
      ? t(`player.summary.headingsWithName.${level}`, { name })
      : t(`player.summary.headings.${level}`);
    const count = promptedTrials.length;
    const helpMessage = count > 0 ? t('player.summary.promptedCount', { count }) : undefined;
    const text = [t('player.summary.scoreLabel', { ...score }), helpMessage]
      .filter(Boolean)
      .join('. ');
    // The screen reader reads the heading when it takes the focus.
    return {
      summary,
      heading,
      helpMessage,
      narration: { text, phrases: [{ text: heading }, { text }] },
    };
  });

  useEffect(() => {
    if (soundOn) audioPlayer.playEffect('complete');
  }, [audioPlayer, soundOn]);

  return { ...content, isNarrating: useNarration(narration) };
}
