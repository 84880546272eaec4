import { screen } from '@testing-library/react-native';

import type { InputFile } from '@/services/fileTransfer';

import type { FakeServices } from './fakes/createFakeServices';
import { createPackageFile, getLastExportText } from './packages';
import { renderApp, type RenderOptions } from './renderApp';
import { pressButton } from './userActions';

/** Presses the button that starts an import and answers the file picker with `files`. */
export async function pickFiles(
  services: FakeServices,
  files: InputFile[],
  buttonName: string | RegExp = /^Import a file/,
): Promise<void> {
  services.filePicker.queueFiles(files);
  await pressButton(buttonName);
}

/** Starts the app on the Share screen and picks `files` for import. */
export async function pickFromShare(
  files: InputFile[],
  options?: RenderOptions,
): Promise<FakeServices> {
  const { services } = await renderApp({ url: '/share', ...options });
  await pickFiles(services, files);
  return services;
}

/** Presses "Share" in an open export sheet. Returns the file as another device would receive it. */
export async function shareExport(services: FakeServices): Promise<InputFile> {
  await screen.findByText(/^File size/);
  await pressButton('Share');
  return createPackageFile(getLastExportText(services));
}
