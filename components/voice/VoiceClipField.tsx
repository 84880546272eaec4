import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldError } from '@/components/ui/FieldError';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Section } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { useServices } from '@/hooks/useServices';
import { getAudioPath } from '@/lib/storage/filePaths';

import { RecordingSheet } from './RecordingSheet';
import { useVoiceRecorder } from './useVoiceRecorder';

interface VoiceClipFieldProps {
  audioHash: string | undefined;
  onChange: (audioHash: string | undefined) => void;
}

export function VoiceClipField({ audioHash, onChange }: VoiceClipFieldProps): ReactNode {
  const { t } = useTranslation();
  const { audioPlayer, fileStore } = useServices();
  const recorder = useVoiceRecorder(onChange);
  const [missingHash, setMissingHash] = useState<string>();
  const recordProps = {
    icon: Mic,
    isDisabled: recorder.status === 'starting',
    onPress: recorder.startRecording,
  };

  async function playClip(hash: string): Promise<void> {
    const uri = await fileStore.loadUri(getAudioPath(hash)).catch(() => null);
    if (uri === null) setMissingHash(hash);
    else await audioPlayer.playClip(uri);
  }

  return (
    <>
      {audioHash === undefined ? (
        <Button label={t('voice.record')} variant="secondary" {...recordProps} />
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
              <Button label={t('voice.redo')} variant="plain" {...recordProps} />
              <Button
                label={t('voice.remove')}
                variant="plainDestructive"
                icon={Trash}
                onPress={() => onChange(undefined)}
              />
            </ButtonRow>
          </Surface>
          {audioHash === missingHash && <FieldError message={t('voice.missing')} />}
        </Section>
      )}
      <FieldError message={recorder.errorMessage} />
      {recorder.status === 'denied' && <PermissionNotice icon={MicOff} title={t('voice.denied')} />}
      {recorder.status === 'recording' && (
        <RecordingSheet onFinish={recorder.finishRecording} onCancel={recorder.cancelRecording} />
      )}
    </>
  );
}
