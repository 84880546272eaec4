import sharp from 'sharp';

import appConfig from '@/app.config';

interface IconVariant {
  path: string;
  sizePx: number;
  /** The glyph's size as a fraction of `sizePx`. Below 1 where the system crops the icon. */
  glyphScale?: number;
  /** Transparent when absent. */
  backgroundColor?: string;
  isRounded?: boolean;
  isGrayscale?: boolean;
}

const GLYPH_PATH = 'assets/icons/glyph.svg';
/** Android shows the central 72 of an adaptive icon's 108 units, often as a circle. */
const ADAPTIVE_GLYPH_SCALE = 0.6;
const SQUARE = { backgroundColor: appConfig.primaryColor };
const ROUNDED = { ...SQUARE, isRounded: true };

const VARIANTS: IconVariant[] = [
  { path: 'assets/icons/icon.png', sizePx: 1024, ...SQUARE },
  { path: 'assets/icons/ios-dark.png', sizePx: 1024 },
  {
    path: 'assets/icons/ios-tinted.png',
    sizePx: 1024,
    backgroundColor: 'black',
    isGrayscale: true,
  },
  { path: 'assets/icons/android-foreground.png', sizePx: 1024, glyphScale: ADAPTIVE_GLYPH_SCALE },
  {
    path: 'assets/icons/android-monochrome.png',
    sizePx: 1024,
    glyphScale: ADAPTIVE_GLYPH_SCALE,
    isGrayscale: true,
  },
  { path: 'assets/icons/splash.png', sizePx: 1024, ...ROUNDED },
  { path: 'assets/icons/favicon.png', sizePx: 48, ...ROUNDED },
  { path: 'public/icons/icon-192.png', sizePx: 192, ...ROUNDED },
  { path: 'public/icons/icon-512.png', sizePx: 512, ...ROUNDED },
  { path: 'public/icons/maskable-512.png', sizePx: 512, glyphScale: 0.85, ...SQUARE },
  { path: 'public/icons/apple-touch-icon.png', sizePx: 180, ...SQUARE },
];

async function renderIcon(variant: IconVariant): Promise<void> {
  const { path, sizePx, glyphScale = 1, backgroundColor, isRounded, isGrayscale = false } = variant;
  const glyph = await sharp(GLYPH_PATH)
    .resize(Math.round(sizePx * glyphScale))
    .grayscale(isGrayscale)
    .toBuffer();
  const backgroundSvg = `<svg width="${sizePx}" height="${sizePx}">
    <rect width="100%" height="100%" rx="${isRounded ? '22%' : 0}" fill="${backgroundColor ?? 'none'}" />
  </svg>`;
  await sharp(Buffer.from(backgroundSvg))
    .composite([{ input: glyph }])
    .toFile(path);
}

void Promise.all(VARIANTS.map(renderIcon));
