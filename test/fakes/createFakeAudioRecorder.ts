import type { AudioRecorder } from '@/services/sound';

import { encodeContent } from './fileContent';

export interface FakeAudioRecorder extends AudioRecorder {
  isPermissionDenied: boolean;
  isRecording: boolean;
}

/** Returns `payload` behind the signature of an M4A file. The bytes cannot be decoded. */
export function createFakeM4a(payload: string): Uint8Array {
  return encodeContent(`\0\0\0\x10ftypM4A \0\0\0\0${payload}`);
}

/** Each recording has different bytes. */
export function createFakeAudioRecorder(): FakeAudioRecorder {
  let recordingCount = 0;

  const recorder: FakeAudioRecorder = {
    isPermissionDenied: false,
    isRecording: false,
    async startRecording() {
      if (recorder.isPermissionDenied) return { status: 'denied' };
      if (recorder.isRecording) throw new Error('A recording is already in progress');
      recorder.isRecording = true;
      return {
        status: 'recording',
        recording: {
          async finishRecording() {
            recorder.isRecording = false;
            return createFakeM4a(`recording ${++recordingCount}`);
          },
          async cancelRecording() {
            recorder.isRecording = false;
          },
        },
      };
    },
  };
  return recorder;
}
