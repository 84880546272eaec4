import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createImageFile } from '@/test/pickImages';
import { playLesson } from '@/test/playLesson';
import { createLibrary, createSession, createStudent } from '@/test/records';
import { renderApp, restartApp } from '@/test/renderApp';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { enterText, pressButton, pressControl, setSwitch } from '@/test/userActions';

async function openEditor(library = createLibrary()) {
  return (await renderApp({ url: '/lesson/lesson', data: library })).services;
}

function createConflictingLibrary(lessonFields) {
  const library = createLibrary(lessonFields);
  library.categories[1].cardIds.push('banana');
  return library;
}

describe('Lesson editor', () => {
  it('saves the feedback mode and the retry setting', async () => {
    const services = await openEditor();

    await pressControl('radio', 'None');
    await setSwitch('Retry wrong cards at the end', true);
    await pressButton('Save');

    expect((await readStoredData(services)).lessons).toMatchObject([
      { feedback: 'none', retryWrong: true },
    ]);
  });

  it('reorders categories without dragging', async () => {
    const services = await openEditor();

    await pressButton('More options for Fruit');
    await pressButton('Move later');
    await pressButton('Save');

    expect((await readStoredData(services)).lessons).toMatchObject([
      { categoryIds: ['vehicles', 'fruit'] },
    ]);
  });

  it('keeps a typed title when the categories change', async () => {
    await openEditor();

    await pressButton('More options for Fruit');
    await pressButton('Move later');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fruit or vehicle?');
  });

  it('omits a category that was deleted while the lesson was open', async () => {
    const services = await openEditor();
    await pressButton('New category');
    await enterText('Name', 'Toys');

    for (const name of ['Save', 'Add cards to Toys', 'Delete category', 'Delete', 'Save'])
      await pressButton(name);

    expect((await readStoredData(services)).lessons[0].categoryIds).toEqual(['fruit', 'vehicles']);
  });

  it('names the categories whose targets have no image', async () => {
    await openEditor();

    expect(
      screen.getByText('Students will see only a letter for Fruit and Vehicles'),
    ).toBeOnTheScreen();
  });

  it('resolves a conflict by excluding the card', async () => {
    await openEditor(createConflictingLibrary());

    await pressButton('Leave Banana out of this lesson');
    await pressButton('Save');

    expect(screen.getByText('2 categories · 5 cards')).toBeOnTheScreen();
  });

  it('includes an excluded card again', async () => {
    await openEditor(createConflictingLibrary({ excludedCardIds: ['banana'] }));

    await pressButton('Put Banana back');

    expect(screen.getByText('Banana is in two categories')).toBeOnTheScreen();
  });

  it('records no session for a preview', async () => {
    const services = await openEditor();

    await pressButton('Preview');
    await playLesson();

    expect(screen.getByText('6/6')).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toEqual([]);
  });

  it('reopens nested editors with their input after Android destroys the activity', async () => {
    const platformStub = jest.replaceProperty(Platform, 'OS', 'android');
    const services = await openEditor();
    await enterText('Title', 'Three groups');
    await pressButton('New category');
    await enterText('Name', 'Toys');
    services.imagePicker.pickImages = () => new Promise(() => {});
    await pressButton('Add pictures');
    await pressButton('Camera');

    services.imagePicker.pendingImages.push(createImageFile('kite.jpg'));
    await restartApp(services);
    for (const name of ['Save 1 card', 'Save', 'Save']) await pressButton(name);

    expect(
      screen.getByRole('button', { name: 'Three groups, 3 categories · 7 cards' }),
    ).toBeOnTheScreen();
    platformStub.restore();
  });
});

describe('Author Home', () => {
  it.each([
    [0, 'Create your first category'],
    [1, 'Create a second category'],
    [2, 'Build your first lesson'],
  ])('offers the next step with cards and %i categories', async (categoryCount, expectedName) => {
    const { cards, categories } = createLibrary();

    await renderApp({ data: { cards, categories: categories.slice(0, categoryCount) } });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('starts the first lesson with the only two categories', async () => {
    const { cards, categories } = createLibrary();
    const { services } = await renderApp({ data: { cards, categories } });

    await pressButton('Build your first lesson');
    await pressButton('Save');

    expect((await readStoredData(services)).lessons).toMatchObject([
      { title: 'Fruit or Vehicles?', categoryIds: ['fruit', 'vehicles'] },
    ]);
  });

  async function deleteLesson() {
    const students = [createStudent({ assignedLessonIds: ['lesson'] })];
    const { services } = await renderApp({
      data: { ...createLibrary(), students },
      sessions: [createSession()],
    });
    await pressButton('More options for Fruit or vehicle?');
    await pressButton('Delete lesson');
    await pressButton('Delete');
    return services;
  }

  it('keeps the sessions of a deleted lesson', async () => {
    expect(await readStoredSessions(await deleteLesson())).toHaveLength(1);
  });

  it('deletes a lesson together with its assignments', async () => {
    expect(await readStoredData(await deleteLesson())).toMatchObject({
      lessons: [],
      students: [{ assignedLessonIds: [] }],
    });
  });

  it('duplicates a lesson', async () => {
    const { services } = await renderApp({ data: createLibrary({ retryWrong: true }) });

    await pressButton('More options for Fruit or vehicle?');
    await pressButton('Duplicate');
    await pressButton('Save');

    expect((await readStoredData(services)).lessons[1]).toMatchObject({
      title: 'Fruit or vehicle? (copy)',
      retryWrong: true,
    });
  });

  it('prints a lesson on the chosen paper size', async () => {
    const { services } = await renderApp({ data: createLibrary() });

    await pressButton('More options for Fruit or vehicle?');
    await pressButton('Print');
    await pressControl('radio', 'Letter');
    await pressButton('Print');

    expect(services.printer.printedDocuments).toEqual([
      { paperSize: 'letter', html: expect.stringContaining('Banana') },
    ]);
  });
});
