import type { InputFile } from './fileTransfer';

export type ImageSource = 'photoLibrary' | 'camera' | 'files';

export type ImagePickResult =
  { status: 'picked'; files: InputFile[] } | { status: 'canceled' } | { status: 'denied' };

export interface ImagePicker {
  sources: readonly ImageSource[];
  /** Checks the permission without prompting. */
  isPermissionDenied(source: ImageSource): Promise<boolean>;
  /** Prompts for the permission when it is undetermined. The camera returns one file. */
  pickImages(source: ImageSource, options: { isMultiple: boolean }): Promise<ImagePickResult>;
  /** Resolves to the result of a pick during which Android destroyed the activity. */
  getPendingImages(): Promise<InputFile[]>;
}

export interface ImageEdit {
  /** Clockwise, applied before `crop`. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** Fractions of the rotated image's width and height, from 0 to 1. */
  crop?: { x: number; y: number; width: number; height: number };
}

export type ImageConversionResult =
  | { status: 'converted'; jpegBytes: Uint8Array }
  | { status: 'unsupportedFormat' }
  | { status: 'tooManyPixels' };

export interface ImageProcessor {
  /** How many conversions may run at the same time without exhausting memory. */
  maxConcurrency: number;
  /**
   * Produces an upright JPEG without metadata, on white where the source was transparent, at most
   * MAX_IMAGE_EDGE_PX on its long edge. A raster image is never enlarged; an SVG is rendered at the
   * maximum size.
   */
  convertToJpeg(file: InputFile): Promise<ImageConversionResult>;
  /** Resolves to the JPEG bytes of the edited image. `uri` comes from `FileStore.loadUri`. */
  editImage(uri: string, edit: ImageEdit): Promise<Uint8Array>;
}
