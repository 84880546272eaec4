import type { AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { createTestState } from './createTestState';
import { addFile, CACHE_URI } from './disk';
import { FakeSharedObject } from './FakeSharedObject';
import { File } from './fileSystem';

type StatusListener = (status: Partial<AudioStatus>) => void;

const M4A_HEADER = '\0\0\0\x10ftypM4A ';

export const audioSystem = createTestState(() => ({
  mode: {} as Partial<AudioMode>,
  isSessionActive: false,
  isMicrophoneGranted: true,
  isMicrophoneBusy: false,
  /** False simulates a recording that was stopped before its first frame. */
  canFinishRecording: true,
  players: [] as AudioPlayer[],
  recorders: [] as AudioRecorder[],
}));

class AudioPlayer extends FakeSharedObject {
  currentTime = 0;
  playing = false;
  private hasEnded = false;
  private statusListener?: StatusListener;

  constructor(
    public source: unknown,
    private options: AudioPlayerOptions,
  ) {
    super();
    audioSystem.players.push(this);
  }

  addListener(_eventName: 'playbackStatusUpdate', listener: StatusListener): void {
    this.statusListener = listener;
  }

  /** Does not rewind at the end. Fails for a missing file and for one without an extension. */
  play(): void {
    this.assertLive();
    const { source } = this;
    if (typeof source === 'string' && !(/\.(m4a|wav)$/.test(source) && new File(source).exists)) {
      return this.failPlayback();
    }
    audioSystem.isSessionActive = true;
    this.playing = !this.hasEnded;
  }

  pause(): void {
    this.assertLive();
    this.playing = false;
    if (!this.options.keepAudioSessionActive) audioSystem.isSessionActive = false;
  }

  async seekTo(seconds: number): Promise<void> {
    this.currentTime = seconds;
    this.hasEnded = false;
  }

  /** Only unregisters the player, without stopping or freeing it. */
  remove(): void {
    this.assertLive();
  }

  finishPlayback(): void {
    this.currentTime = 1;
    this.hasEnded = true;
    this.pause();
    this.statusListener?.({ didJustFinish: true });
  }

  failPlayback(): void {
    this.statusListener?.({ error: 'Cannot open' });
  }
}

class AudioRecorder extends FakeSharedObject {
  uri = '';
  isRecording = false;

  constructor(public options: { outputFormat?: string; audioQuality?: number }) {
    super();
    if (Platform.OS === 'ios' && !options.audioQuality) throw new Error('audioQuality is required');
    audioSystem.recorders.push(this);
  }

  async prepareToRecordAsync(): Promise<void> {
    if (audioSystem.isMicrophoneBusy) throw new Error('Failed to prepare recorder');
    this.uri = addFile(`${CACHE_URI}Audio/recording.m4a`, M4A_HEADER);
  }

  record(): void {
    if (!audioSystem.mode.allowsRecording) throw new Error('The audio mode disallows recording');
    this.isRecording = this.uri !== '';
  }

  async stop(): Promise<void> {
    this.assertLive();
    if (this.isRecording && audioSystem.canFinishRecording) addFile(this.uri, `${M4A_HEADER}moov`);
    this.isRecording = false;
  }
}

export const audioModule: object = {
  AudioModule: { AudioRecorder },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
      ios: { outputFormat: 'aac ', audioQuality: 127 },
    },
  },
  createAudioPlayer: (source: unknown, options = {}) => new AudioPlayer(source, options),
  requestRecordingPermissionsAsync: async () => ({ granted: audioSystem.isMicrophoneGranted }),
  /** An omitted field is reset, not kept. */
  async setAudioModeAsync(mode: Partial<AudioMode>) {
    audioSystem.mode = mode;
  },
};
