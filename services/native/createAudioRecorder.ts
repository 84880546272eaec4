import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import once from 'lodash/once';
import { Platform } from 'react-native';

import { findAsciiIndex } from '@/lib/findAsciiIndex';

import type { AudioRecorder, Recording } from '../sound';
import type { AudioSession } from './createAudioSession';
import { deleteIfExists } from './fileOperations';

function createNativeRecorder(): Audio.AudioRecorder {
  // The low-quality preset records AMR in 3GP on Android, which the other platforms cannot play.
  const { ios, android, web, ...commonOptions } = Audio.RecordingPresets.HIGH_QUALITY;
  // The constructor takes the platform's options at the top level.
  return new Audio.AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === 'ios' ? ios : android),
    numberOfChannels: 1,
    bitRate: 64_000,
  });
}

async function readRecording(recorder: Audio.AudioRecorder): Promise<Uint8Array> {
  await recorder.stop();
  const bytes = recorder.uri ? await new File(recorder.uri).bytes() : new Uint8Array();
  // Android's `stop` resolves even if it came too early for the recorder to finish the file.
  if (findAsciiIndex(bytes, 'moov') < 0) {
    throw new Error(`Recording of ${bytes.length} bytes has no moov box`);
  }
  return bytes;
}

async function beginRecording(audioSession: AudioSession): Promise<Recording> {
  const recorder = createNativeRecorder();
  const releaseRecorder = once(async () => {
    const { uri } = recorder;
    // Releasing a recorder also stops it.
    recorder.release();
    await audioSession.setRecordingAllowed(false);
    if (uri) deleteIfExists(new File(uri));
  });

  try {
    await audioSession.setRecordingAllowed(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }
  return {
    finishRecording: once(() => readRecording(recorder).finally(releaseRecorder)),
    cancelRecording: releaseRecorder,
  };
}

export function createAudioRecorder(audioSession: AudioSession): AudioRecorder {
  return {
    async startRecording() {
      const { granted } = await Audio.requestRecordingPermissionsAsync();
      if (!granted) return { status: 'denied' };
      return { status: 'recording', recording: await beginRecording(audioSession) };
    },
  };
}
