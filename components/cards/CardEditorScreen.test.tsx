import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';
import { createImageFile, pickImages } from '@/test/pickImages';
import { createLibrary } from '@/test/records';
import { advanceTime, renderApp } from '@/test/renderApp';
import { readStoredData } from '@/test/seedStorage';
import { enterText, pressButton, pressControl } from '@/test/userActions';

async function openBanana(library = createLibrary()) {
  return (await renderApp({ url: '/card/banana', data: library })).services;
}

async function openNewCardWithImage() {
  const { services } = await renderApp({ url: '/card/new' });
  await pickImages(services, 'Add image', ['red_apple.png']);
  return services;
}

async function readBanana(services) {
  return (await readStoredData(services)).cards.find((card) => card.id === 'banana');
}

describe('validation', () => {
  it('asks for the missing image and label', async () => {
    await renderApp({ url: '/card/new' });

    await pressButton('Save');

    expect(screen.getByText('Add a picture for this card.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a label.')).toBeOnTheScreen();
  });

  it('rejects a label of 61 characters and keeps it in the field', async () => {
    await openBanana();

    await enterText('Label', 'x'.repeat(61));
    await pressButton('Save');

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(61));
  });

  it('counts code points of the trimmed label', async () => {
    const services = await openBanana();

    await enterText('Label', ` ${'🍌'.repeat(60)} `);
    await pressButton('Save');

    expect((await readBanana(services)).label).toBe('🍌'.repeat(60));
  });

  it('keeps the input and the stored card when the write fails', async () => {
    const services = await openBanana();
    services.disk.failWrites();

    await enterText('Label', 'Plantain');
    await pressButton('Save');

    expect(screen.getByText(/couldn't (be )?save/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plantain');
    expect((await readBanana(services)).label).toBe('Banana');
  });
});

describe('image', () => {
  it.each([
    ['is not an image', createFakeInputFile('notes.jpg', 'text'), /isn't a picture/],
    ['is over 50 MB', createImageFile('large.jpg', { sizeBytes: 50_000_001 }), /over 50 MB/],
  ])('explains the refusal of a file that %s', async (_description, file, expectedMessage) => {
    const services = await openBanana();
    services.imagePicker.queueImages([file]);

    await pressButton('Change');
    await pressButton('Files');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    const services = await openBanana();
    services.imagePicker.setPermission('camera', 'deniedOnPrompt');

    await pressButton('Change');
    await pressButton('Camera');

    expect(screen.getByText('Allow camera access in Settings to take pictures')).toBeOnTheScreen();
  });

  it('fills an empty label from the file name', async () => {
    await openNewCardWithImage();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Red apple');
  });

  it('applies a second rotation to the unrotated source', async () => {
    const services = await openNewCardWithImage();

    await pressButton('Rotate');
    await pressButton('Rotate');

    const [first, second] = services.imageProcessor.edits;
    expect(second).toEqual({ uri: first.uri, edit: { rotationDegrees: 180 } });
  });

  it('crops without gestures', async () => {
    const services = await openNewCardWithImage();

    await pressButton('Crop');
    await pressButton('Increase: Trim left');
    await pressButton('Done');

    expect(services.imageProcessor.edits[0].edit.crop).toEqual({
      x: 0.05,
      y: 0,
      width: 0.95,
      height: 1,
    });
  });
});

describe('voice clip', () => {
  async function recordClip() {
    const services = await openBanana();
    await pressButton('Record your own voice');
    await pressButton('Stop recording');
    return services;
  }

  it('saves the clip that Play plays', async () => {
    const services = await recordClip();

    await pressButton('Play');
    await pressButton('Save');

    const { audioHash } = await readBanana(services);
    expect(services.audioPlayer.playedClipUris).toEqual([expect.stringContaining(audioHash)]);
  });

  it('removes a stored clip', async () => {
    const library = createLibrary();
    library.cards[1].audioHash = 'c'.repeat(64);
    const services = await openBanana(library);

    await pressButton('Remove');
    await pressButton('Save');

    expect(await readBanana(services)).not.toHaveProperty('audioHash');
  });

  it('stops recording after 15 seconds', async () => {
    const services = await openBanana();

    await pressButton('Record your own voice');
    await advanceTime(15_000);

    expect(services.audioRecorder.isRecording).toBe(false);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeOnTheScreen();
  });

  it('explains a denied microphone permission', async () => {
    const services = await openBanana();
    services.audioRecorder.isPermissionDenied = true;

    await pressButton('Record your own voice');

    expect(screen.getByText(/^Allow microphone access/)).toBeOnTheScreen();
  });
});

describe('categories', () => {
  it('names the lesson that a new membership would turn into a draft', async () => {
    await openBanana();

    await pressButton('Add to category');
    await pressControl('checkbox', /^Vehicles/);
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByText(/“Fruit or vehicle\?” will become a draft/)).toBeOnTheScreen();
  });

  it('lists the affected categories before a deletion', async () => {
    await openBanana();

    await pressButton('Delete card');

    expect(screen.getByText('It will be taken out of Fruit.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an unchanged editor without a question', async () => {
    await openBanana();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
  });

  it('keeps the input when a back navigation is canceled', async () => {
    await openBanana();
    await enterText('Label', 'Plantain');

    act(() => router.back());
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plantain');
  });

  it('discards the input after confirmation', async () => {
    const services = await openBanana();
    await enterText('Label', 'Plantain');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
    expect((await readBanana(services)).label).toBe('Banana');
  });
});

it('shows the not-found screen for an unknown card id', async () => {
  await renderApp({ url: '/card/unknown' });

  expect(screen.getByText("We can't find that")).toBeOnTheScreen();
});
