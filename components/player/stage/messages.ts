import type { TFunction } from 'i18next';

import { joinLabelParts } from '@/components/ui/RowContent';
import type { Target } from '@/lib/player/buildDeck';
import type { Phrase } from '@/lib/player/phrase';
import { getCurrentTrial, type Outcome, type PlayerState } from '@/lib/player/playerState';
import type { Card } from '@/lib/library/schemas';

/** An outcome or a prompt. */
interface Message {
  /** Shown on screen and given to the screen reader. */
  text: string;
  /** Spoken by the app. */
  phrases: Phrase[];
}

export function getCardAccessibleName(card: Card): string {
  return joinLabelParts(card.label, card.description);
}

export function getCardPhrase({ label, description, audioHash }: Card): Phrase {
  return { text: [label, description].filter(Boolean).join('. '), audioHash };
}

export function getTargetPhrase({ name, audioHash }: Target): Phrase {
  return { text: name, audioHash };
}

export function formatMessage(outcome: Outcome, card: Card, target: Target, t: TFunction): string {
  return t(`player.messages.${outcome}`, { card: card.label, category: target.name });
}

function buildMessage(outcome: Outcome, card: Card, target: Target, t: TFunction): Message {
  const text = formatMessage(outcome, card, target, t);
  const cardPhrases = outcome === 'placed' ? [] : [{ text: card.label, audioHash: card.audioHash }];
  const names = [...cardPhrases, getTargetPhrase(target)];
  const hasClip = outcome !== 'tryAgain' && names.some((name) => name.audioHash !== undefined);
  return {
    text,
    phrases: hasClip ? [{ text: t(`player.clipIntroductions.${outcome}`) }, ...names] : [{ text }],
  };
}

/** Returns undefined while the student is choosing without a prompt. */
export function getCurrentMessage(state: PlayerState, t: TFunction): Message | undefined {
  const { phase } = state;
  const { card, correctTarget } = getCurrentTrial(state);
  if (phase.type === 'feedback') {
    const target = phase.outcome === 'placed' ? phase.chosenTarget : correctTarget;
    return buildMessage(phase.outcome, card, target, t);
  }
  const isPrompted = phase.type === 'question' && phase.isPrompted;
  return isPrompted ? buildMessage('revealed', card, correctTarget, t) : undefined;
}
