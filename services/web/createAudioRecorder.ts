import { MAX_AUDIO_CLIP_MS } from '@/constants/limits';
import { encodeWav } from '@/lib/audio/encodeWav';

import type { AudioRecorder, Recording } from '../sound';

const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_COUNT = (MAX_AUDIO_CLIP_MS / 1000) * SAMPLE_RATE_HZ;

/** Browsers record WebM or Ogg, which iOS cannot play. */
async function convertToWav(recording: Blob): Promise<Uint8Array> {
  // Decoding resamples to the rate of the context.
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE_HZ });
  const audio = await context.decodeAudioData(await recording.arrayBuffer());
  return encodeWav(audio.getChannelData(0).subarray(0, MAX_SAMPLE_COUNT), SAMPLE_RATE_HZ);
}

function beginRecording(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream);
  const recordedBlob = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();

  function releaseMicrophone(): void {
    recorder.stop();
    stream.getTracks().forEach((track) => track.stop());
  }

  return {
    async finishRecording() {
      releaseMicrophone();
      return convertToWav(await recordedBlob);
    },
    cancelRecording: async () => releaseMicrophone(),
  };
}

export function createAudioRecorder(): AudioRecorder {
  return {
    async startRecording() {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
        return { status: 'recording', recording: beginRecording(stream) };
      } catch (error) {
        const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
        if (isDenied) return { status: 'denied' };
        throw error;
      }
    },
  };
}
