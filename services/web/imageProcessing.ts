import { MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import { convertCropToPixels, type ImageSize, scaleToLongEdge } from '@/lib/images/imageGeometry';
import { IMAGE_HEADER_BYTES, inspectImage } from '@/lib/images/inspectImage';

import type { InputFile } from '../fileTransfer';
import type { ImageConversionResult, ImageEdit } from '../images';
import { createFailureLogger } from '../shared/createFailureLogger';
import { JPEG_QUALITY } from '../shared/jpegQuality';
import { createBlob, readBlobBytes } from './blobs';

const WORKER_URL = '/image-worker.js';
const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

function createCanvasContext({ width, height }: ImageSize): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width} x ${height} px`);
  return context;
}

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

/** Only an image element decodes SVG. It runs no script and loads no external resource. */
async function rasterizeSvg(bytes: Uint8Array): Promise<ImageBitmap> {
  const url = URL.createObjectURL(createBlob(bytes, 'image/svg+xml'));
  try {
    const image = await loadImage(url);
    const size = scaleToLongEdge(image, MAX_IMAGE_EDGE_PX);
    const context = createCanvasContext(size);
    context.drawImage(image, 0, 0, size.width, size.height);
    return context.canvas.transferToImageBitmap();
  } finally {
    URL.revokeObjectURL(url);
  }
}

/** Uses a new worker for each image, because terminating it frees the decoder's memory at once. */
function convertInWorker(
  source: Uint8Array | ImageBitmap,
  isHeic: boolean,
): Promise<ImageConversionResult> {
  const worker = new Worker(WORKER_URL);
  return new Promise<ImageConversionResult>((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = ({ message }) => reject(new Error(`Worker ${WORKER_URL} failed: ${message}`));
    const request = { source, isHeic, maxEdgePx: MAX_IMAGE_EDGE_PX, quality: JPEG_QUALITY };
    worker.postMessage(request, [source instanceof ImageBitmap ? source : source.buffer]);
  }).finally(() => worker.terminate());
}

export async function convertToJpeg(file: InputFile): Promise<ImageConversionResult> {
  const inspection = inspectImage(await file.readBytes(0, IMAGE_HEADER_BYTES));
  if (inspection.status !== 'accepted') return inspection;

  const bytes = await file.readBytes(0, file.sizeBytes);
  if (inspection.format !== 'svg') return convertInWorker(bytes, inspection.format === 'heic');
  const bitmap = await rasterizeSvg(bytes).catch(createFailureLogger('rasterizeSvg'));
  return bitmap ? convertInWorker(bitmap, false) : { status: 'unsupportedFormat' };
}

export async function editImage(uri: string, edit: ImageEdit): Promise<Uint8Array> {
  const image = await loadImage(uri);
  const hasSwappedDimensions = edit.rotationDegrees % 180 !== 0;
  const rotatedSize = hasSwappedDimensions ? { width: image.height, height: image.width } : image;
  const crop = convertCropToPixels(edit.crop ?? FULL_CROP, rotatedSize);

  const context = createCanvasContext(crop);
  context.translate(rotatedSize.width / 2 - crop.x, rotatedSize.height / 2 - crop.y);
  context.rotate((edit.rotationDegrees * Math.PI) / 180);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return readBlobBytes(jpeg);
}
