import type { InputFile } from '@/services/fileTransfer';

import { createFakeInputFile } from './fakes/createFakeInputFile';
import { createFakeJpeg } from './fakes/createFakeJpeg';
import type { FakeServices } from './fakes/createFakeServices';
import { pressButton } from './userActions';

/** Files with equal names have equal content. */
export function createImageFile(name: string, fields?: Partial<InputFile>): InputFile {
  return createFakeInputFile(name, createFakeJpeg(name), fields);
}

/** Presses `buttonName`, chooses the photo library and picks one image per file name. */
export async function pickImages(
  services: FakeServices,
  buttonName: string,
  fileNames: string[],
): Promise<void> {
  services.imagePicker.queueImages(fileNames.map((name) => createImageFile(name)));
  await pressButton(buttonName);
  await pressButton('Photo library');
}
