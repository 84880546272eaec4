import { screen } from '@testing-library/react-native';

import { indexLibrary, resolveLesson } from '@/lib/library/resolveLesson';
import { getImagePath } from '@/lib/storage/filePaths';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import {
  assignImageHashes,
  createPackageFile,
  getLastExportText,
  storeCardImages,
} from '@/test/packages';
import { openLesson, playLesson } from '@/test/playLesson';
import { createLibrary } from '@/test/records';
import { renderApp, restartApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { pickFiles, shareExport } from '@/test/shareActions';
import { enterText, pressButton, pressControl } from '@/test/userActions';

async function describeStoredLessons(services) {
  const data = await readStoredData(services);
  const lessons = data.lessons.map((lesson) => resolveLesson(lesson, indexLibrary(data)));
  return lessons.map(({ title, categories }) => ({
    title,
    categories: categories.map(({ name, cards }) => ({
      name,
      cards: cards.map(({ label, imageHash }) => ({
        label,
        image: services.fileStore.files.get(getImagePath(imageHash)),
      })),
    })),
  }));
}

it('check 9: a configuration transfers to another device as copies', async () => {
  const library = assignImageHashes();
  const { services: sender } = await renderApp({ url: '/share', data: library });
  storeCardImages(sender, library);
  await pressButton(/^Export lessons/);
  await pressControl('checkbox', /^Fruit or vehicle\?/);
  await pressButton('Continue');
  const file = await shareExport(sender);
  screen.unmount();

  const { services: receiver } = await renderApp();
  await pickFiles(receiver, [file]);
  await pressControl('radio', /^Add as copies/);
  await pressButton('Import');
  await pressButton('Done');

  expect(screen.getByText('Fruit or vehicle?')).toBeOnTheScreen();
  const receivedLessons = await describeStoredLessons(receiver);
  expect(receivedLessons).toEqual(await describeStoredLessons(sender));
  expect(receivedLessons[0].categories[0].cards[0].image).toEqual(createFakeJpeg('apple'));
  expect((await readStoredData(receiver)).lessons[0].id).not.toBe(library.lessons[0].id);
});

it('check 10: results return to the author, and a second import adds no duplicate', async () => {
  const { services: student } = await renderApp({
    url: '/student',
    data: createLibrary(),
    settings: { mode: 'student' },
  });
  await openLesson();
  await playLesson({ wrongCount: 1 });
  await pressButton('Send results');
  await enterText('Name', 'Noor');
  await pressButton('Save');
  const file = await shareExport(student);
  screen.unmount();

  const { services: author } = await renderApp({ url: '/share', data: createLibrary() });
  await pickFiles(author, [file]);
  await pressButton('Import');
  await pressButton('Done');
  await pickFiles(author, [createPackageFile(getLastExportText(student))]);
  await pressButton('Done');
  await restartApp(author, '/results');

  expect(
    await screen.findAllByRole('button', { name: /Fruit or vehicle\?.*Noor.*83%/ }),
  ).toHaveLength(1);
});
