import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStorageErrorMessage } from '@/components/recovery/getStorageErrorMessage';
import { MAX_AUDIO_CLIP_MS } from '@/constants/limits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { StorageError } from '@/lib/storage/StorageError';
import { createFailureLogger } from '@/services/shared/createFailureLogger';
import type { Recording } from '@/services/sound';
import { saveAudioClip } from '@/store/mediaThunks';

const UPDATE_INTERVAL_MS = 250;

export type RecordingResult =
  | { status: 'saved'; audioHash: string }
  | { status: 'denied' }
  | { status: 'failed'; message: string };

type RecorderState = { status: 'starting' | 'saving' } | { status: 'recording'; elapsedMs: number };

interface VoiceRecorder {
  state: RecorderState;
  finishRecording: () => void;
}

/** Records from mount until `finishRecording` or MAX_AUDIO_CLIP_MS. Unmounting discards the clip. */
export function useVoiceRecorder(onResult: (result: RecordingResult) => void): VoiceRecorder {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { audioRecorder, screenReader } = useServices();
  const [state, setState] = useState<RecorderState>({ status: 'starting' });
  const recordingRef = useRef<Recording>(undefined);
  const isRecording = state.status === 'recording';

  function reportFailure(error: unknown): void {
    console.warn('Voice recording failed', error);
    const message =
      error instanceof StorageError ? getStorageErrorMessage(error, t) : t('voice.failed');
    onResult({ status: 'failed', message });
  }

  function finishRecording(): void {
    const recording = recordingRef.current;
    recordingRef.current = undefined;
    setState({ status: 'saving' });
    recording
      ?.finishRecording()
      .then((bytes) => dispatch(saveAudioClip(bytes)))
      .then((audioHash) => onResult({ status: 'saved', audioHash }), reportFailure);
  }

  const reportStartFailure = useEffectEvent(reportFailure);
  const reportDenial = useEffectEvent(() => onResult({ status: 'denied' }));
  const announceStart = useEffectEvent(() => screenReader.announceText(t('voice.speakNow')));

  useEffect(() => {
    let isCanceled = false;
    async function startRecording(): Promise<void> {
      // The screen reader must finish first, or its speech would be in the clip.
      await announceStart();
      if (isCanceled) return;
      const result = await audioRecorder.startRecording();
      if (result.status === 'denied') return reportDenial();
      if (isCanceled) return result.recording.cancelRecording();
      recordingRef.current = result.recording;
      setState({ status: 'recording', elapsedMs: 0 });
    }
    startRecording().catch((error: unknown) => reportStartFailure(error));
    return () => {
      isCanceled = true;
      recordingRef.current?.cancelRecording().catch(createFailureLogger('cancelRecording'));
    };
  }, [audioRecorder]);

  const finishAtLimit = useEffectEvent(finishRecording);
  useEffect(() => {
    if (!isRecording) return;
    const startedAtMs = Date.now();
    const updateElapsedTime = (): void =>
      setState((current) =>
        current.status === 'recording'
          ? { ...current, elapsedMs: Date.now() - startedAtMs }
          : current,
      );
    const intervalId = setInterval(updateElapsedTime, UPDATE_INTERVAL_MS);
    const timeoutId = setTimeout(() => finishAtLimit(), MAX_AUDIO_CLIP_MS);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
    };
  }, [isRecording]);

  return { state, finishRecording };
}
