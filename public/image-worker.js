// Converts one image to JPEG off the main thread. services/web/imageProcessing.ts sends the
// request and receives an ImageConversionResult.
/* global importScripts, libheif */

async function decodeHeic(bytes) {
  const { HeifDecoder } = await libheif();
  const images = new HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary());
  if (!image) throw new Error('HEIC file has no primary image');
  const target = new ImageData(image.get_width(), image.get_height());
  const pixels = await new Promise((resolve) => image.display(target, resolve));
  if (!pixels) throw new Error('libheif cannot decode the primary image');
  return createImageBitmap(pixels);
}

/** Both decoders apply the orientation that the file specifies. */
async function decodeImage({ source, isHeic }) {
  if (source instanceof ImageBitmap) return source;
  return isHeic ? decodeHeic(source) : createImageBitmap(new Blob([source]));
}

async function encodeJpeg(bitmap, { maxEdgePx, quality }) {
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  // A software canvas avoids uploading the full-size bitmap to the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

async function convertImage(request) {
  if (request.isHeic) importScripts('/vendor/libheif/libheif-bundle.js');
  const bitmap = await decodeImage(request).catch((error) => {
    console.warn('decodeImage failed', error);
  });
  if (!bitmap) return { status: 'unsupportedFormat' };
  return { status: 'converted', jpegBytes: await encodeJpeg(bitmap, request) };
}

self.onmessage = ({ data }) => {
  // `reportError` raises the worker's error event, which an unhandled rejection does not.
  convertImage(data).then(
    (result) => self.postMessage(result),
    (error) => self.reportError(error),
  );
};
