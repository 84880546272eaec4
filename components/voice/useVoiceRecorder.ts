import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { useServices } from '@/hooks/useServices';
import type { Recording } from '@/services/sound';
import { saveAudioClip } from '@/store/mediaThunks';

type RecorderStatus = 'idle' | 'starting' | 'recording' | 'denied' | 'failed';

interface VoiceRecorder {
  status: RecorderStatus;
  errorMessage: string | undefined;
  startRecording: () => void;
  finishRecording: () => void;
  cancelRecording: () => void;
}

export function useVoiceRecorder(onSaved: (audioHash: string) => void): VoiceRecorder {
  const { t } = useTranslation();
  const { audioPlayer, audioRecorder, speech } = useServices();
  const { runWrite, errorMessage } = useWriteAction();
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const recordingRef = useRef<Recording>(undefined);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      audioPlayer.stopClip();
      void recordingRef.current?.cancelRecording();
    };
  }, [audioPlayer]);

  async function startRecording(): Promise<void> {
    audioPlayer.stopClip();
    speech.stopSpeech();
    setStatus('starting');
    const result = await audioRecorder.startRecording();
    setStatus(result.status);
    if (result.status === 'denied') return;
    // The editor can close while the permission prompt is open. The microphone must not stay on.
    if (isMountedRef.current) recordingRef.current = result.recording;
    else await result.recording.cancelRecording();
  }

  function takeRecording(): Recording | undefined {
    const recording = recordingRef.current;
    recordingRef.current = undefined;
    setStatus('idle');
    return recording;
  }

  async function finishRecording(): Promise<void> {
    const bytes = await takeRecording()?.finishRecording();
    if (bytes) runWrite(saveAudioClip(bytes), onSaved);
  }

  const reportFailure = (): void => setStatus('failed');

  return {
    status,
    errorMessage: status === 'failed' ? t('voice.failed') : errorMessage,
    startRecording: () => void startRecording().catch(reportFailure),
    finishRecording: () => void finishRecording().catch(reportFailure),
    cancelRecording: () => void takeRecording()?.cancelRecording().catch(reportFailure),
  };
}
