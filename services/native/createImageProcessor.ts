import { Image } from 'expo-image';
import { type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { flattenPng } from '@/lib/images/flattenPng';
import { convertCropToPixels } from '@/lib/images/imageGeometry';
import { IMAGE_HEADER_BYTES, inspectImage } from '@/lib/images/inspectImage';

import type { InputFile } from '../fileTransfer';
import type { ImageConversionResult, ImageEdit, ImageProcessor } from '../images';
import { createFailureLogger } from '../shared/createFailureLogger';
import { createImageScope, type ImageScope } from './createImageScope';

/** Android's JPEG encoder turns transparent pixels black, and the manipulator cannot fill them. */
async function compositeOverWhite(scope: ImageScope, image: ImageRef): Promise<ImageRef> {
  const bmpBytes = flattenPng(await scope.encodeImage(image, SaveFormat.PNG));
  return bmpBytes ? scope.renderImage(scope.writeTemporaryFile('opaque.bmp', bmpBytes)) : image;
}

async function convertToJpeg(file: InputFile): Promise<ImageConversionResult> {
  const inspection = inspectImage(await file.readBytes(0, IMAGE_HEADER_BYTES));
  if (inspection.status !== 'accepted') return inspection;

  const scope = createImageScope();
  try {
    // expo-image caches by URI, so the file's own URI could yield an older version of it.
    const uri = scope.writeTemporaryFile(
      `source.${inspection.format}`,
      await file.readBytes(0, file.sizeBytes),
    );
    const image = await scope.decodeImage(uri).catch(createFailureLogger('decodeImage'));
    if (!image) return { status: 'unsupportedFormat' };
    const opaqueImage = inspection.canBeTransparent
      ? await compositeOverWhite(scope, image)
      : image;
    return {
      status: 'converted',
      jpegBytes: await scope.encodeImage(opaqueImage, SaveFormat.JPEG),
    };
  } finally {
    scope.releaseResources();
    // On iOS, `Image.loadAsync` stores the source file in its disk cache, location data included.
    if (Platform.OS === 'ios') await Image.clearDiskCache();
  }
}

async function editImage(uri: string, { rotationDegrees, crop }: ImageEdit): Promise<Uint8Array> {
  const scope = createImageScope();
  try {
    let image = await scope.renderImage(uri, (context) => context.rotate(rotationDegrees));
    if (crop) {
      const { x: originX, y: originY, ...size } = convertCropToPixels(crop, image);
      image = await scope.renderImage(image, (context) =>
        context.crop({ originX, originY, ...size }),
      );
    }
    return await scope.encodeImage(image, SaveFormat.JPEG);
  } finally {
    scope.releaseResources();
  }
}

export function createImageProcessor(): ImageProcessor {
  // On Android, `Image.loadAsync` caches a scaled copy, which would outlive a crop or a deletion.
  Image.clearDiskCache().catch(createFailureLogger('clearDiskCache'));
  return { maxConcurrency: 2, convertToJpeg, editImage };
}
