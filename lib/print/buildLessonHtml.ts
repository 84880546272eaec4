import chunk from 'lodash/chunk';
import escape from 'lodash/escape';

import { LIGHT_COLORS } from '@/constants/theme';
import { getCategoryColor } from '@/lib/library/categoryColor';
import { listUniqueCards, type ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Card, Category } from '@/lib/library/schemas';
import { sortCardsByLabel } from '@/lib/library/searchCards';
import { countCharacters } from '@/lib/text/normalizeText';
import type { PaperSize } from '@/services/printer';

import { buildHtmlDocument } from './buildHtmlDocument';

const CARDS_PER_PAGE = 12;
const MAX_LARGE_TEXT_LENGTH = 16;

/** A page's content is 180 × 240 mm, which fits inside the margins of both A4 and Letter. */
const CSS = `
section { width: 180mm; height: 240mm; margin: 0 auto; break-inside: avoid; }
section + section { break-before: page; }
h1 { height: 8mm; margin: 0; font-size: 9pt; font-weight: 500; color: ${LIGHT_COLORS.secondaryText}; }
img { object-fit: contain; }
.cards { display: grid; grid-template-columns: repeat(3, 60mm); grid-auto-rows: 58mm; }
.card { display: flex; flex-direction: column; justify-content: center; gap: 2mm; padding: 4mm;
  border: 0.3mm dashed ${LIGHT_COLORS.inputBorder}; margin: -0.15mm; text-align: center; }
.card img { flex: 1; min-height: 0; width: 100%; }
.card p { margin: 0; font-size: 16pt; font-weight: 700; }
.card p.long { font-size: 10pt; }
.mat { padding: 8mm; border: 2mm solid; border-radius: 10mm; }
.mat header { display: flex; align-items: center; justify-content: center; gap: 8mm;
  min-height: 48mm; padding-bottom: 8mm; border-bottom: 0.6mm solid; border-color: inherit; }
.mat img { flex: none; width: 40mm; height: 40mm; }
.mat p { margin: 0; font-size: 40pt; font-weight: 700; }
.mat p.long { font-size: 26pt; }`;

interface LessonPrintOptions {
  /** Data URIs by `imageHash`. A record without an entry is printed as its text alone. */
  imageUris: ReadonlyMap<string, string>;
  paperSize: PaperSize;
  language: string;
}

/** Builds pages of cut-out cards, followed by one sorting mat per category. */
export function buildLessonHtml(
  lesson: ResolvedLesson,
  { imageUris, ...documentOptions }: LessonPrintOptions,
): string {
  function renderImageAndText(imageHash: string | undefined, text: string): string {
    const uri = imageUris.get(imageHash ?? '');
    const className = countCharacters(text) > MAX_LARGE_TEXT_LENGTH ? 'long' : '';
    return `${uri ? `<img alt="" src="${uri}">` : ''}<p dir="auto" class="${className}">${escape(text)}</p>`;
  }

  function renderCardPage(cards: Card[]): string {
    const cells = cards.map(
      (card) => `<div class="card">${renderImageAndText(card.imageHash, card.label)}</div>`,
    );
    return `<section><h1 dir="auto">${escape(lesson.title)}</h1><div class="cards">${cells.join('')}</div></section>`;
  }

  function renderMat(category: Category, index: number): string {
    const header = renderImageAndText(category.imageHash, category.name);
    const color = escape(getCategoryColor(category, index));
    return `<section class="mat" style="border-color: ${color}"><header>${header}</header></section>`;
  }

  // In category order the uncut sheet would reveal the answers.
  const cardPages = chunk(sortCardsByLabel(listUniqueCards(lesson)), CARDS_PER_PAGE);
  const pages = [...cardPages.map(renderCardPage), ...lesson.categories.map(renderMat)];
  return buildHtmlDocument({
    ...documentOptions,
    title: lesson.title,
    css: CSS,
    bodyHtml: pages.join(''),
  });
}
