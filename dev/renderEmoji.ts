import { icons } from '@iconify-json/noto';
import sharp, { type Sharp } from 'sharp';

/** The 128-unit emoji with a 12-unit margin. */
const VIEW_BOX = '-12 -12 152 152';

/** Renders a Noto emoji on a transparent square. Runs in Node only. */
export function renderEmoji(emojiName: string, sizePx: number): Sharp {
  const icon = icons.icons[emojiName];
  if (!icon) throw new Error(`The Noto emoji set has no icon "${emojiName}"`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${VIEW_BOX}">${icon.body}</svg>`;
  return sharp(Buffer.from(svg));
}
