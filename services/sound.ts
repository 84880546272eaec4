export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SpeechOptions {
  /** A BCP 47 tag. */
  language: string;
  /** Ignored unless it is an installed voice of `language`. */
  voiceId?: string;
  /** 1 is the voice's normal speed. */
  rate?: number;
}

export interface SpeechService {
  /**
   * Stops the current utterance and speaks `text`. Resolves when it ends, is stopped or fails.
   * Some engines report none of these, so a caller that waits needs its own timeout.
   */
  speakText(text: string, options: SpeechOptions): Promise<void>;
  stopSpeech(): void;
  /** Resolves to the on-device voices, where the platform tells them apart. */
  listVoices(): Promise<Voice[]>;
}

export type SoundEffect = 'correct' | 'incorrect' | 'complete';

export interface AudioPlayer {
  playEffect(effect: SoundEffect): void;
  /** Stops the current clip and plays `uri`. Resolves when it ends, is stopped or fails. */
  playClip(uri: string): Promise<void>;
  stopClip(): void;
}

export interface Recording {
  /** Resolves to AAC in M4A on phones and PCM WAV on desktop. Both play on every platform. */
  finishRecording(): Promise<Uint8Array>;
  cancelRecording(): Promise<void>;
}

export interface AudioRecorder {
  /** Prompts for the microphone permission when it is undetermined. */
  startRecording(): Promise<{ status: 'recording'; recording: Recording } | { status: 'denied' }>;
}
