import '@/test/expo/mockExpoModules';

import { Platform } from 'react-native';

import { detectAudioFormat } from '@/lib/audio/detectAudioFormat';
import { audioSystem } from '@/test/expo/audio';
import { listCachedFiles } from '@/test/expo/disk';
import { sharedObjects } from '@/test/expo/FakeSharedObject';

import { createAudioRecorder } from './createAudioRecorder';
import { createAudioSession } from './createAudioSession';

function startRecording() {
  return createAudioRecorder(createAudioSession()).startRecording();
}

function expectMicrophoneReleased() {
  expect(sharedObjects.live.size).toBe(0);
  expect(listCachedFiles()).toEqual([]);
  expect(audioSystem.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
}

it('resolves to the recorded M4A file', async () => {
  const { recording } = await startRecording();

  expect(detectAudioFormat(await recording.finishRecording())).toBe('m4a');
});

it('selects the AAC encoder', async () => {
  await startRecording();

  expect(audioSystem.recorders[0].options).toMatchObject(
    Platform.select({
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    }),
  );
});

it('reports a denied microphone', async () => {
  audioSystem.isMicrophoneGranted = false;

  expect(await startRecording()).toEqual({ status: 'denied' });
});

it.each(['finishRecording', 'cancelRecording'])('releases the microphone on %s', async (method) => {
  const { recording } = await startRecording();

  await recording[method]();

  expectMicrophoneReleased();
});

it('releases the microphone when recording cannot start', async () => {
  audioSystem.isMicrophoneBusy = true;

  await expect(startRecording()).rejects.toThrow('Failed to prepare');

  expectMicrophoneReleased();
});

it('rejects a recording that the encoder did not finish', async () => {
  audioSystem.canFinishRecording = false;
  const { recording } = await startRecording();

  await expect(recording.finishRecording()).rejects.toThrow('no moov box');
});
