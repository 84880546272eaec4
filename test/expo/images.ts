// Fakes of expo-image and expo-image-manipulator that process real pixels with sharp.
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import sharp, { type Sharp } from 'sharp';

import type { ImageSize } from '@/lib/images/imageGeometry';

import { decodeBmp } from '../decodeBmp';
import { createTestState } from './createTestState';
import { addFile, CACHE_URI } from './disk';
import { FakeSharedObject } from './FakeSharedObject';
import { File } from './fileSystem';

interface Bitmap extends ImageSize {
  rgba: Buffer;
}

export const imageDecoder = createTestState(() => ({
  /** The source files that expo-image has stored on iOS. */
  diskCache: [] as Uint8Array[],
  largestBitmapEdgePx: 0,
  /** False simulates a codec that ignores `maxWidth` and `maxHeight`. */
  canSubsample: true,
}));

async function renderBitmap(pipeline: Sharp): Promise<Bitmap> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  imageDecoder.largestBitmapEdgePx = Math.max(imageDecoder.largestBitmapEdgePx, width, height);
  return { rgba: data, width, height };
}

function openBitmap({ rgba, width, height }: Bitmap): Sharp {
  return sharp(rgba, { raw: { width, height, channels: 4 } });
}

/** Both platforms apply the EXIF orientation while decoding. */
async function openFile(uri: string): Promise<Sharp> {
  const bytes = Buffer.from(await new File(uri).bytes());
  if (!uri.endsWith('.bmp')) return sharp(bytes).autoOrient();
  const { rgb, ...size } = decodeBmp(bytes);
  return sharp(rgb, { raw: { ...size, channels: 3 } });
}

class ImageRef extends FakeSharedObject {
  width: number;
  height: number;

  constructor(
    public bitmap: Bitmap,
    public isBitmapDrawable = true,
  ) {
    super();
    this.width = bitmap.width;
    this.height = bitmap.height;
  }

  /** Transparent pixels become black in a JPEG, as on Android. iOS documents no color. */
  async saveAsync({ format }: { format: 'jpeg' | 'png' }): Promise<{ uri: string }> {
    this.assertLive();
    const pipeline = openBitmap(this.bitmap)
      .flatten(format === 'jpeg')
      .toFormat(format);
    return { uri: addFile(`${CACHE_URI}${uniqueId()}.${format}`, await pipeline.toBuffer()) };
  }
}

class ManipulatorContext extends FakeSharedObject {
  constructor(private bitmap: Promise<Bitmap>) {
    super();
  }

  private addTransform(applyTransform: (pipeline: Sharp) => Sharp): this {
    this.bitmap = this.bitmap.then(openBitmap).then(applyTransform).then(renderBitmap);
    return this;
  }

  resize(size: ImageSize): this {
    return this.addTransform((pipeline) => pipeline.resize({ ...size, fit: 'fill' }));
  }

  rotate(degrees: number): this {
    return this.addTransform((pipeline) => pipeline.rotate(degrees));
  }

  crop({ originX, originY, ...size }: ImageSize & { originX: number; originY: number }): this {
    const region = { left: originX, top: originY, ...size };
    return this.addTransform((pipeline) => pipeline.extract(region));
  }

  async renderAsync(): Promise<ImageRef> {
    this.assertLive();
    return new ImageRef(await this.bitmap);
  }
}

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source: string | ImageRef): ManipulatorContext {
      if (typeof source === 'string') {
        return new ManipulatorContext(openFile(source).then(renderBitmap));
      }
      source.assertLive();
      if (Platform.OS === 'android' && !source.isBitmapDrawable) {
        throw new Error('The drawable cannot be converted to a bitmap');
      }
      return new ManipulatorContext(Promise.resolve(source.bitmap));
    },
  },
};

export const imageModule = {
  Image: {
    async loadAsync(
      uri: string,
      options: { maxWidth: number; maxHeight: number },
    ): Promise<ImageRef> {
      const pipeline = await openFile(uri);
      const { format } = await pipeline.metadata();
      if (Platform.OS === 'ios') imageDecoder.diskCache.push(new File(uri).bytesSync());
      if (imageDecoder.canSubsample) {
        const { maxWidth: width, maxHeight: height } = options;
        pipeline.resize({ width, height, fit: 'inside', withoutEnlargement: true });
      }
      return new ImageRef(await renderBitmap(pipeline), format !== 'gif');
    },
    async clearDiskCache(): Promise<void> {
      imageDecoder.diskCache = [];
    },
  },
};
