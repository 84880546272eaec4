import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getImageOutcome } from '@/components/images/getImageOutcome';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { releaseFiles } from '@/lib/releaseFiles';
import type { InputFile } from '@/services/fileTransfer';
import { importImage } from '@/store/imageThunks';

interface FailedImage {
  fileName: string;
  message: string;
}

export interface QueuedImage {
  file: InputFile;
  /** The file's position among all queued files. Conversions can finish out of order. */
  queueIndex: number;
}

export interface ImageQueue {
  finishedCount: number;
  totalCount: number;
  failures: readonly FailedImage[];
  enqueueFiles: (files: readonly InputFile[]) => void;
  /** Drops the files that have not started. Finished images stay. */
  stopQueue: () => void;
}

function releasePendingFiles(pendingImages: QueuedImage[]): number {
  const dropped = pendingImages.splice(0);
  void releaseFiles(dropped.map(({ file }) => file));
  return dropped.length;
}

/** Imports files a few at a time, so that memory use does not depend on their number. */
export function useImageQueue(
  onImported: (image: QueuedImage, imageHash: string) => void,
): ImageQueue {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { maxConcurrency } = useServices().imageProcessor;
  const [finishedCount, setFinishedCount] = useState(0);
  const [totalCount, setTotalCount] = useState(0);
  const [failures, setFailures] = useState<FailedImage[]>([]);
  const queueRef = useRef({
    pendingImages: [] as QueuedImage[],
    workerCount: 0,
    nextQueueIndex: 0,
  });

  useEffect(() => {
    const { pendingImages } = queueRef.current;
    return () => void releasePendingFiles(pendingImages);
  }, []);

  async function importQueuedImage(image: QueuedImage): Promise<void> {
    const outcome = await getImageOutcome(dispatch(importImage(image.file)), t);
    if (outcome.status === 'saved') {
      onImported(image, outcome.imageHash);
    } else {
      const failure = { fileName: image.file.name, message: outcome.message };
      setFailures((current) => [...current, failure]);
    }
    setFinishedCount((count) => count + 1);
  }

  async function runWorker(): Promise<void> {
    const queue = queueRef.current;
    queue.workerCount += 1;
    for (let image = queue.pendingImages.shift(); image; image = queue.pendingImages.shift()) {
      await importQueuedImage(image);
    }
    queue.workerCount -= 1;
  }

  function enqueueFiles(files: readonly InputFile[]): void {
    const queue = queueRef.current;
    queue.pendingImages.push(
      ...files.map((file, index) => ({ file, queueIndex: queue.nextQueueIndex + index })),
    );
    queue.nextQueueIndex += files.length;
    setTotalCount((count) => count + files.length);
    while (queue.workerCount < maxConcurrency && queue.pendingImages.length > 0) void runWorker();
  }

  function stopQueue(): void {
    const droppedCount = releasePendingFiles(queueRef.current.pendingImages);
    setTotalCount((count) => count - droppedCount);
  }

  return { finishedCount, totalCount, failures, enqueueFiles, stopQueue };
}
