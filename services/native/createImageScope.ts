import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveFormat,
} from 'expo-image-manipulator';

import { MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import { scaleToLongEdge } from '@/lib/images/imageGeometry';

import { JPEG_QUALITY } from '../shared/jpegQuality';
import { deleteIfExists } from './fileOperations';
import { allocateTemporaryFile, deleteTemporaryFile } from './temporaryFiles';

type ManipulatorSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Image operations whose bitmaps and temporary files live until `releaseResources`. */
export interface ImageScope {
  /** Returns the URI of the file. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): string;
  renderImage(
    source: ManipulatorSource,
    addTransform?: (context: ImageManipulatorContext) => void,
  ): Promise<ImageRef>;
  /** Decodes an upright image of at most MAX_IMAGE_EDGE_PX. */
  decodeImage(uri: string): Promise<ImageRef>;
  encodeImage(image: ImageRef, format: SaveFormat): Promise<Uint8Array>;
  releaseResources(): void;
}

export function createImageScope(): ImageScope {
  const cleanups: (() => void)[] = [];

  function trackObject<T extends { release(): void }>(nativeObject: T): T {
    cleanups.push(() => nativeObject.release());
    return nativeObject;
  }

  const scope: ImageScope = {
    writeTemporaryFile(fileName, bytes) {
      const file = allocateTemporaryFile(fileName);
      cleanups.push(() => deleteTemporaryFile(file));
      file.write(bytes);
      return file.uri;
    },
    async renderImage(source, addTransform) {
      const context = trackObject(ImageManipulator.manipulate(source));
      addTransform?.(context);
      return trackObject(await context.renderAsync());
    },
    async decodeImage(uri) {
      // expo-image subsamples while decoding. The manipulator would allocate 192 MB for 48 MP.
      const subsampledImage = trackObject(
        await Image.loadAsync(uri, { maxWidth: MAX_IMAGE_EDGE_PX, maxHeight: MAX_IMAGE_EDGE_PX }),
      );
      // Android's manipulator rejects an animated drawable, but loads the first frame from a URI.
      const image = await scope.renderImage(subsampledImage).catch(() => scope.renderImage(uri));
      if (Math.max(image.width, image.height) <= MAX_IMAGE_EDGE_PX) return image;
      const size = scaleToLongEdge(image, MAX_IMAGE_EDGE_PX);
      return scope.renderImage(image, (context) => context.resize(size));
    },
    async encodeImage(image, format) {
      const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
      const file = new File(uri);
      cleanups.push(() => deleteIfExists(file));
      return file.bytes();
    },
    releaseResources: () => cleanups.splice(0).forEach((runCleanup) => runCleanup()),
  };
  return scope;
}
