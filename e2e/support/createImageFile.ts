import { renderEmoji } from '@/dev/renderEmoji';

/** Above MAX_IMAGE_EDGE_PX, so that the app has to downscale it. */
const IMAGE_SIZE_PX = 1200;

interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Renders a Noto emoji as a transparent PNG file, for a file chooser. */
export async function createImageFile(emojiName: string): Promise<ImageFile> {
  const buffer = await renderEmoji(emojiName, IMAGE_SIZE_PX).png().toBuffer();
  return { name: `${emojiName}.png`, mimeType: 'image/png', buffer };
}
