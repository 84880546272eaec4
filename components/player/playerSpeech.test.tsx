import { act } from '@testing-library/react-native';

import { getAudioPath } from '@/lib/storage/filePaths';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { answerCard, findTargetName, getCardName, getProgressLabel } from '@/test/playLesson';
import { createLibraryWithCardFields } from '@/test/records';
import { advanceTime } from '@/test/renderApp';
import { renderPlayer } from '@/test/renderStudentApp';
import { pressButton } from '@/test/userActions';

function createServicesWithPendingSpeech() {
  const services = createFakeServices();
  services.speech.isAutoFinishing = false;
  return services;
}

describe('speech', () => {
  const describedLibrary = createLibraryWithCardFields({
    label: 'Pear',
    description: 'It is green',
  });

  it('says the label and the description', async () => {
    const { speech } = await renderPlayer({ library: describedLibrary });

    expect(speech.getSpokenTexts()).toEqual(['Pear. It is green']);
  });

  it('repeats the card on request', async () => {
    const { speech } = await renderPlayer({ library: describedLibrary });

    await pressButton('Say it again');

    expect(speech.getSpokenTexts()).toEqual(['Pear. It is green', 'Pear. It is green']);
  });

  it('stops a long description when the card is answered', async () => {
    const library = createLibraryWithCardFields({ description: 'a'.repeat(200) });
    const { speech } = await renderPlayer({ library, services: createServicesWithPendingSpeech() });

    await pressButton('Fruit');

    expect(speech.utterances.map(({ status }) => status)).toEqual(['stopped', 'speaking']);
  });

  it('waits for the outcome to be spoken before the next card', async () => {
    const { speech } = await renderPlayer({ services: createServicesWithPendingSpeech() });
    await answerCard();
    expect(getProgressLabel()).toBe('Card 1 of 6');

    await act(async () => speech.finishUtterance());
    await advanceTime(1);

    expect(getProgressLabel()).toBe('Card 2 of 6');
  });

  it('advances when speech never reports its end', async () => {
    await renderPlayer({ services: createServicesWithPendingSpeech() });
    await pressButton('Fruit');

    await advanceTime(6000);
    await advanceTime(1);

    expect(getProgressLabel()).toBe('Card 2 of 6');
  });

  it('announces two cards in a row that have the same label', async () => {
    const library = createLibraryWithCardFields({ label: 'Dog' });
    const { screenReader } = await renderPlayer({ library });

    await answerCard({ library });

    const texts = screenReader.transcript.map(({ text }) => text);
    expect(texts.filter((text) => text === 'Dog')).toHaveLength(2);
  });

  it('announces the instructions on the first card only', async () => {
    const { screenReader } = await renderPlayer();

    await answerCard();

    const texts = screenReader.transcript.map(({ text }) => text);
    expect(texts.filter((text) => text === 'Choose where each card goes.')).toHaveLength(1);
  });

  describe('with a recorded clip', () => {
    const audioHash = 'c'.repeat(64);
    const library = createLibraryWithCardFields({ audioHash });

    it('plays the clip in place of the label, for the card and in the outcome', async () => {
      const services = createFakeServices();
      await services.fileStore.writeBytes(getAudioPath(audioHash), new Uint8Array([1]));
      await renderPlayer({ library, services });

      await pressButton(findTargetName());

      expect(services.audioPlayer.playedClipUris).toHaveLength(2);
      expect(services.speech.getSpokenTexts()).toEqual(['Yes!', findTargetName()]);
    });

    it('speaks the label when the clip file is missing', async () => {
      const { speech } = await renderPlayer({ library });

      expect(speech.getSpokenTexts()).toEqual([getCardName()]);
    });
  });
});
