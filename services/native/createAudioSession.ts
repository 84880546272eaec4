import { setAudioModeAsync } from 'expo-audio';

import { createFailureLogger } from '../shared/createFailureLogger';

/** The process-wide audio mode, which speech, playback and recording share. */
export interface AudioSession {
  /** Sets the playback mode, unless a mode has been set. Never rejects. */
  preparePlayback(): Promise<void>;
  setRecordingAllowed(isAllowed: boolean): Promise<void>;
}

export function createAudioSession(): AudioSession {
  let isConfigured = false;

  async function setRecordingAllowed(isAllowed: boolean): Promise<void> {
    await setAudioModeAsync({
      allowsRecording: isAllowed,
      // A student who cannot read depends on speech, so only the app's own setting mutes it.
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: false,
    });
    isConfigured = true;
  }

  return {
    setRecordingAllowed,
    async preparePlayback() {
      if (isConfigured) return;
      await setRecordingAllowed(false).catch(createFailureLogger('setAudioModeAsync'));
    },
  };
}
