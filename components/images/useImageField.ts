import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { getCropRectangle, type CropInsets } from '@/lib/crop/cropInsets';
import type { InputFile } from '@/services/fileTransfer';
import type { ImageEdit } from '@/services/images';
import { editImage, importImage, type ImageResult } from '@/store/imageThunks';
import type { AppThunk } from '@/store/types';

import { getImageOutcome, type ImageOutcome } from './getImageOutcome';

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

interface ImageFieldOptions {
  initialFile?: InputFile;
  onChange: (imageHash: string) => void;
}

export interface ImageField {
  isBusy: boolean;
  errorMessage: string | undefined;
  /** Resolves to the stored image's hash, or to undefined after a failure. */
  importFile: (file: InputFile) => Promise<string | undefined>;
  rotateImage: (imageHash: string) => Promise<void>;
  cropImage: (imageHash: string, insets: CropInsets) => void;
}

interface Rotation {
  sourceHash: string;
  rotationDegrees: ImageEdit['rotationDegrees'];
}

/** Stores a form's picked or edited image and reports its hash. A failure keeps the old image. */
export function useImageField({ initialFile, onChange }: ImageFieldOptions): ImageField {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { screenReader } = useServices();
  const [isBusy, setIsBusy] = useState(initialFile !== undefined);
  const [errorMessage, setErrorMessage] = useState<string>();
  // Each rotation starts from the unrotated source, so that JPEG losses do not accumulate.
  const rotationsByHashRef = useRef(new Map<string, Rotation>());

  function applyOutcome(outcome: ImageOutcome): string | undefined {
    setIsBusy(false);
    if (outcome.status === 'failed') {
      setErrorMessage(outcome.message);
      return undefined;
    }
    onChange(outcome.imageHash);
    void screenReader.announceText(t('images.ready'));
    return outcome.imageHash;
  }

  async function replaceImage(thunk: AppThunk<Promise<ImageResult>>): Promise<string | undefined> {
    if (isBusy) return undefined;
    setIsBusy(true);
    setErrorMessage(undefined);
    return applyOutcome(await getImageOutcome(dispatch(thunk), t));
  }

  async function rotateImage(imageHash: string): Promise<void> {
    const previous = rotationsByHashRef.current.get(imageHash);
    const sourceHash = previous?.sourceHash ?? imageHash;
    const rotationDegrees = NEXT_ROTATION[previous?.rotationDegrees ?? 0];
    const rotatedHash = await replaceImage(editImage(sourceHash, { rotationDegrees }));
    if (rotatedHash) rotationsByHashRef.current.set(rotatedHash, { sourceHash, rotationDegrees });
  }

  const importInitialFile = useEffectEvent(() => {
    if (initialFile) void getImageOutcome(dispatch(importImage(initialFile)), t).then(applyOutcome);
  });
  useEffect(() => importInitialFile(), []);

  return {
    isBusy,
    errorMessage,
    importFile: (file) => replaceImage(importImage(file)),
    rotateImage,
    cropImage: (imageHash, insets) =>
      void replaceImage(
        editImage(imageHash, { rotationDegrees: 0, crop: getCropRectangle(insets) }),
      ),
  };
}
