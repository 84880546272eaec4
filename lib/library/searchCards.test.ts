import { createCard } from '@/test/records';

import { searchCards, sortCardsByLabel } from './searchCards';

const LABELS = ['Éclair', 'Straße', 'تُفَّاحة', 'תפוח 2', 'りんご', 'सेब', '🍌', 'apple'];
const cards = LABELS.map((label) => createCard({ label }));

it.each([
  ['ECL', 'Éclair'],
  ['strasse', 'Straße'],
  ['تفاحة', 'تُفَّاحة'],
  ['תפוח', 'תפוח 2'],
  ['んご', 'りんご'],
  ['सेब', 'सेब'],
  ['🍌', '🍌'],
  [' ápp ', 'apple'],
])('finds a card with the query "%s"', (query, expectedLabel) => {
  expect(searchCards(cards, query)).toMatchObject([{ label: expectedLabel }]);
});

it('sorts without regard to case and accents', () => {
  const labels = sortCardsByLabel(cards).map((card) => card.label);

  expect(labels.slice(0, 3)).toEqual(['apple', 'Éclair', 'Straße']);
});

it.each([
  ['integers', ['9', '10', '100']],
  ['decimals', ['0.125', '0.25', '0.5']],
  ['section numbers', ['Unit 1.2', 'Unit 1.10']],
])('sorts %s in labels by value', (_description, expectedLabels) => {
  const numberCards = expectedLabels.map((label) => createCard({ label })).reverse();

  expect(sortCardsByLabel(numberCards).map((card) => card.label)).toEqual(expectedLabels);
});
