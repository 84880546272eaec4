import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Section } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { useServices } from '@/hooks/useServices';
import { getAudioPath } from '@/lib/storage/filePaths';
import { createFailureLogger } from '@/services/shared/createFailureLogger';

import { RecordingSheet } from './RecordingSheet';
import type { RecordingResult } from './useVoiceRecorder';

interface VoiceClipFieldProps {
  /** The label of the button that makes the first recording. */
  label: string;
  audioHash: string | undefined;
  onChange: (audioHash: string | undefined) => void;
  /** Called before the microphone opens, to silence the editor's own speech. */
  onRecordingStart?: () => void;
}

type FieldState = RecordingResult | { status: 'idle' | 'recording' };

export function VoiceClipField({
  label,
  audioHash,
  onChange,
  onRecordingStart,
}: VoiceClipFieldProps): ReactNode {
  const { t } = useTranslation();
  const { audioPlayer, fileStore, screenReader } = useServices();
  const [state, setState] = useState<FieldState>({ status: 'idle' });
  const [missingHash, setMissingHash] = useState<string>();

  useEffect(() => () => audioPlayer.stopClip(), [audioPlayer]);

  function startRecording(): void {
    onRecordingStart?.();
    audioPlayer.stopClip();
    setState({ status: 'recording' });
  }

  function changeClip(hash: string | undefined): void {
    onChange(hash);
    void screenReader.announceText(t(hash ? 'voice.added' : 'voice.removed'));
  }

  function applyResult(result: RecordingResult): void {
    setState(result);
    if (result.status === 'saved') changeClip(result.audioHash);
  }

  async function playClip(hash: string): Promise<void> {
    const uri = await fileStore.loadUri(getAudioPath(hash)).catch(createFailureLogger('loadUri'));
    if (!uri) setMissingHash(hash);
    else await audioPlayer.playClip(uri);
  }

  return (
    <>
      {audioHash === undefined ? (
        <Button label={label} variant="secondary" icon={Mic} onPress={startRecording} />
      ) : (
        <Section title={t('voice.title')} footnote={t('voice.explanation')}>
          <Surface>
            <ButtonRow>
              <Button
                label={t('voice.play')}
                variant="plain"
                icon={Play}
                onPress={() => void playClip(audioHash)}
              />
              <Button label={t('voice.redo')} variant="plain" icon={Mic} onPress={startRecording} />
              <Button
                label={t('voice.remove')}
                variant="plainDestructive"
                icon={Trash}
                onPress={() => changeClip(undefined)}
              />
            </ButtonRow>
          </Surface>
          {audioHash === missingHash && <FieldError message={t('voice.missing')} />}
        </Section>
      )}
      {state.status === 'failed' && <FieldError message={state.message} />}
      {state.status === 'denied' && <PermissionNotice icon={MicOff} title={t('voice.denied')} />}
      {state.status === 'recording' && (
        <RecordingSheet onResult={applyResult} onCancel={() => setState({ status: 'idle' })} />
      )}
    </>
  );
}
