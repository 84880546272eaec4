import { screen } from '@testing-library/react-native';

import type { Card, Library } from '@/lib/library/schemas';
import { INPUT_GUARD_MS } from '@/lib/player/playerState';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';

import { createLibrary } from './records';
import { advanceTime } from './renderApp';
import { pressButton } from './userActions';

interface AnswerOptions {
  /** The library whose first lesson is being played. Defaults to `createLibrary()`. */
  library?: Library;
  isCorrect?: boolean;
}

/** Returns the accessible name of the card on screen: its label, then any description. */
export function getCardName(): string {
  return screen.getByTestId('player-card').props['aria-label'];
}

export function getProgressLabel(): string {
  return screen.getByRole('progressbar').props['aria-label'];
}

export function findTargetName({
  library = createLibrary(),
  isCorrect = true,
}: AnswerOptions = {}): string {
  const cardName = getCardName();
  const isOnScreen = ({ label }: Card): boolean => `${cardName},`.startsWith(`${label},`);
  const cardId = library.cards.find(isOnScreen)?.id ?? '';
  const category = library.categories.find(
    ({ id, cardIds }) =>
      library.lessons[0]?.categoryIds.includes(id) && cardIds.includes(cardId) === isCorrect,
  );
  if (!category) throw new Error(`No target with isCorrect=${isCorrect} for "${cardName}"`);
  return category.name;
}

/** Presses a lesson's tile on Student Home and waits until its first card accepts input. */
export async function openLesson(title = 'Fruit or vehicle?'): Promise<void> {
  await advanceTime(INPUT_GUARD_MS);
  await pressButton(`Play ${title}`);
  await advanceTime(INPUT_GUARD_MS);
}

/** Waits out the feedback, until the next card or the Summary accepts input. */
export async function waitForNextCard(): Promise<void> {
  await advanceTime(DEFAULT_ACCESS_SETTINGS.advanceDelayMs);
  await advanceTime(INPUT_GUARD_MS);
}

export async function answerCard(options?: AnswerOptions): Promise<void> {
  await pressButton(findTargetName(options));
  await waitForNextCard();
}

/** Plays the open lesson to its Summary, the first `wrongCount` answers wrong. Returns the cards shown. */
export async function playLesson({
  library,
  wrongCount = 0,
}: { library?: Library; wrongCount?: number } = {}): Promise<string[]> {
  const cardNames: string[] = [];
  await advanceTime(INPUT_GUARD_MS);
  let cardView = screen.queryByTestId('player-card');
  while (cardView) {
    cardNames.push(cardView.props['aria-label']);
    await answerCard({ library, isCorrect: cardNames.length > wrongCount });
    const nextCardView = screen.queryByTestId('player-card');
    if (nextCardView === cardView) {
      throw new Error(`The player did not advance past "${getCardName()}"`);
    }
    cardView = nextCardView;
  }
  return cardNames;
}
