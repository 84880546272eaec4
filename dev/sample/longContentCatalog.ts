import { CATEGORY_COLORS } from '@/constants/categoryColors';
import {
  MAX_CARD_DESCRIPTION_LENGTH,
  MAX_CARD_LABEL_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
} from '@/constants/limits';

import type { Catalog } from './catalog';

function repeatToLength(text: string, length: number): string {
  return text.padEnd(length, text).trim();
}

/** Texts at their length limits, with and without break opportunities, and in other scripts. */
export const LONG_CONTENT_CATALOG: Catalog = {
  categories: [
    {
      id: 'long-fruit',
      name: repeatToLength('Watermelon', MAX_CATEGORY_NAME_LENGTH),
      color: CATEGORY_COLORS.orange,
      emojiName: 'pineapple',
      labelsByEmojiName: { watermelon: repeatToLength('Watermelon', MAX_CARD_LABEL_LENGTH) },
    },
    {
      id: 'long-animals',
      name: repeatToLength('Hippopotamus', MAX_CATEGORY_NAME_LENGTH),
      color: CATEGORY_COLORS.brown,
      emojiName: 'lion',
      labelsByEmojiName: {
        elephant: 'A very large grey elephant walking slowly towards the river',
      },
    },
    {
      id: 'long-instruments',
      name: repeatToLength('Glockenspiel', MAX_CATEGORY_NAME_LENGTH),
      color: CATEGORY_COLORS.purple,
      emojiName: 'guitar',
      labelsByEmojiName: { drum: 'The big red drum that we play together on Wednesday mornings' },
    },
    {
      id: 'long-vehicles',
      name: repeatToLength('Motorway', MAX_CATEGORY_NAME_LENGTH),
      color: CATEGORY_COLORS.slate,
      labelsByEmojiName: { bus: 'The number 42 bus that takes us from home to swimming class' },
    },
    {
      id: 'right-to-left',
      name: 'فواكه',
      color: CATEGORY_COLORS.pink,
      labelsByEmojiName: { 'red-apple': 'تفاحة', 'green-apple': 'תפוח 2' },
    },
    {
      id: 'left-to-right',
      name: 'くだもの',
      color: CATEGORY_COLORS.cyan,
      labelsByEmojiName: { strawberry: 'いちご', grapes: 'अंगूर', banana: '🍌' },
    },
    {
      id: 'no-cards',
      name: 'Things that we have not photographed yet',
      color: CATEGORY_COLORS.blue,
      labelsByEmojiName: {},
    },
  ],
  descriptionsByCardId: {
    watermelon: repeatToLength('It is green outside and red inside. ', MAX_CARD_DESCRIPTION_LENGTH),
  },
  lessons: [
    {
      id: 'long-names',
      title: 'Everything that we saw on our trip to the zoo and the market',
      categoryIds: ['long-fruit', 'long-animals', 'long-instruments', 'long-vehicles'],
    },
    {
      id: 'other-scripts',
      title: 'تفاحة りんご सेब',
      categoryIds: ['right-to-left', 'left-to-right'],
    },
    { id: 'empty-category', title: 'Not finished', categoryIds: ['long-fruit', 'no-cards'] },
  ],
};
