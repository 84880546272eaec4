import '@/test/expo/mockExpoModules';

import { Platform } from 'react-native';

import { createFileExporter } from './createFileExporter';
import { createImagePicker } from './createImagePicker';
import { createPrinter } from './createPrinter';

jest.useFakeTimers();

function pickImage(source) {
  return createImagePicker().pickImages(source, { isMultiple: false });
}

async function exportFile(destination) {
  const file = await createFileExporter().createFile('a.csv', 'text/csv');
  return file.deliverFile(destination);
}

function printPage() {
  return createPrinter().printDocument({ html: '<p></p>', paperSize: 'a4' });
}

it.each([
  ['photoLibrary', pickImage],
  ['camera', pickImage],
  ['files', pickImage],
  ['shareSheet', exportFile],
  ['directory', exportFile],
  ['print', printPage],
])('waits for the %s dialog to close, on iOS only', async (dialog, openDialog) => {
  const onResult = jest.fn();
  openDialog(dialog).then(onResult);

  await jest.advanceTimersByTimeAsync(500);
  expect(onResult).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  await jest.advanceTimersByTimeAsync(100);
  expect(onResult).toHaveBeenCalledTimes(1);
});
