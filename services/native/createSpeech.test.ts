import '@/test/expo/mockExpoModules';

import { captureWarnings } from '@/test/captureWarnings';
import { audioSystem } from '@/test/expo/audio';
import { speechEngine } from '@/test/expo/speech';
import { flushPromises } from '@/test/flushPromises';

import { createAudioSession } from './createAudioSession';
import { createSpeech } from './createSpeech';

let speech;

beforeEach(() => {
  speech = createSpeech(createAudioSession());
});

async function startSpeaking(text, options = {}) {
  const completion = speech.speakText(text, { language: 'en-GB', ...options });
  await flushPromises();
  return { completion };
}

it.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async (callbackName) => {
  const { completion } = await startSpeaking('Banana');

  speechEngine.queue[0][callbackName]();

  await expect(completion).resolves.toBeUndefined();
});

it('replaces the current utterance instead of queueing behind it', async () => {
  await startSpeaking('Banana');

  await startSpeaking('Cow');

  expect(speechEngine.queue).toMatchObject([{ text: 'Cow' }]);
});

it('resolves a stopped utterance without an event from the engine', async () => {
  const { completion } = await startSpeaking('Banana');

  speech.stopSpeech();

  await expect(completion).resolves.toBeUndefined();
});

it('does not speak an utterance that was stopped while the engine started', async () => {
  speech.speakText('Banana', { language: 'en-GB' });

  speech.stopSpeech();
  await flushPromises();

  expect(speechEngine.queue).toEqual([]);
});

it('resolves for blank text without using the engine', async () => {
  await speech.speakText(' ', { language: 'en-GB' });

  expect(speechEngine.queue).toEqual([]);
});

it('speaks with the chosen voice', async () => {
  await startSpeaking('Banana', { voiceId: 'en-gb-local' });

  expect(speechEngine.queue).toMatchObject([{ voice: 'en-gb-local' }]);
});

it('speaks with the default voice when the chosen one is not installed', async () => {
  await startSpeaking('Banana', { voiceId: 'from-another-device' });

  expect(speechEngine.queue).toMatchObject([{ text: 'Banana', voice: undefined }]);
});

it('speaks with the default voice when the chosen one has another language', async () => {
  await startSpeaking('Plátano', { language: 'es-ES', voiceId: 'en-gb-local' });

  expect(speechEngine.queue).toMatchObject([{ text: 'Plátano', voice: undefined }]);
});

it('speaks when the engine cannot list its voices', async () => {
  captureWarnings();
  speechEngine.canListVoices = false;

  await startSpeaking('Banana');

  expect(speechEngine.queue).toMatchObject([{ text: 'Banana' }]);
});

it('speaks in the language of a tag that has a region', async () => {
  await startSpeaking('Plátano', { language: 'es-MX' });

  expect(speechEngine.queue[0].language).toMatch(/^es/);
});

it('returns to the normal rate after a slow utterance', async () => {
  await startSpeaking('Banana', { rate: 0.5 });

  await startSpeaking('Cow');

  expect(speechEngine.queue).toMatchObject([{ rate: 1 }]);
});

it('is audible when the silent switch is on', async () => {
  await startSpeaking('Banana');

  expect(audioSystem.mode.playsInSilentMode).toBe(true);
});

it('lists only on-device voices', async () => {
  expect(await speech.listVoices()).toEqual([
    { id: 'en-gb-local', name: 'Daniel', language: 'en-GB' },
  ]);
});
