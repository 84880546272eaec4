import '@/test/expo/mockExpoModules';

import { encodeWav } from '@/lib/audio/encodeWav';
import { captureWarnings } from '@/test/captureWarnings';
import { audioSystem } from '@/test/expo/audio';
import { addFile, listCachedFiles } from '@/test/expo/disk';
import { sharedObjects } from '@/test/expo/FakeSharedObject';
import { createFakeM4a } from '@/test/fakes/createFakeAudioRecorder';
import { flushPromises } from '@/test/flushPromises';

import { createAudioPlayer } from './createAudioPlayer';
import { createAudioSession } from './createAudioSession';

const CLIP_URI = 'file:///app/Documents/audio/hash';

let audioPlayer;

beforeEach(() => {
  audioPlayer = createAudioPlayer(createAudioSession());
});

async function startEffect() {
  audioPlayer.playEffect('correct');
  await flushPromises();
}

async function startClip(content = createFakeM4a('clip')) {
  const completion = audioPlayer.playClip(addFile(CLIP_URI, content));
  await flushPromises();
  return { completion };
}

describe('playEffect', () => {
  it('replays a finished effect with the same player', async () => {
    await startEffect();
    audioSystem.players[0].finishPlayback();

    await startEffect();

    expect(audioSystem.players).toMatchObject([{ playing: true }]);
  });

  it('leaves the audio session active for speech when the effect ends', async () => {
    await startEffect();

    audioSystem.players[0].finishPlayback();

    expect(audioSystem.isSessionActive).toBe(true);
  });
});

describe('playClip', () => {
  it.each([
    ['.m4a', createFakeM4a('clip')],
    ['.wav', encodeWav(Float32Array.of(0), 8000)],
  ])('plays a clip that is stored without its %s extension', async (extension, bytes) => {
    await startClip(bytes);

    expect(audioSystem.players).toMatchObject([
      { playing: true, source: expect.stringContaining(extension) },
    ]);
  });

  it('frees the player and its file when the clip ends', async () => {
    const { completion } = await startClip();

    audioSystem.players[0].finishPlayback();
    await completion;

    expect(sharedObjects.live.size).toBe(0);
    expect(listCachedFiles()).toEqual([]);
  });

  it('stops the previous clip', async () => {
    await startClip();

    await startClip();

    expect(audioSystem.players).toMatchObject([{ playing: false }, { playing: true }]);
  });

  it('does not start a clip that was stopped while loading', async () => {
    const completion = audioPlayer.playClip(addFile(CLIP_URI, createFakeM4a('clip')));

    audioPlayer.stopClip();
    await completion;

    expect(audioSystem.players).toEqual([]);
  });

  it('resolves with a warning when decoding fails', async () => {
    const warnings = captureWarnings();
    const { completion } = await startClip();

    audioSystem.players[0].failPlayback();
    await completion;

    expect(warnings).toHaveBeenCalledWith('playClip failed', expect.any(Error));
  });

  it('resolves with a warning when the file is missing', async () => {
    const warnings = captureWarnings();

    await audioPlayer.playClip(CLIP_URI);

    expect(warnings).toHaveBeenCalledWith('playClip failed', expect.any(Error));
  });
});
