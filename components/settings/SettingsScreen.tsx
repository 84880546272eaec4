import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { PinSection } from '@/components/pin/PinSection';
import { UndoPanel } from '@/components/recovery/UndoPanel';
import { useVisibleUndoEntry } from '@/components/recovery/useVisibleUndoEntry';
import { StudentsSection } from '@/components/students/StudentsSection';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Preferences } from '@/lib/settings/settings';
import { selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsThunks';

import { AboutSection } from './AboutSection';
import { AppearanceSection, SoundSection, TextSizeSection } from './PreferenceSections';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = useAppSelector(selectSettings);
  const undoEntry = useVisibleUndoEntry();
  const { runWrite, errorMessage } = useWriteAction();
  const savePreferences = (changes: Partial<Preferences>): void =>
    runWrite(updateSettings(changes));
  return (
    <Page
      title={t('navigation.settings')}
      banner={errorMessage && <Notice tone="error" title={errorMessage} />}
      footer={undoEntry && <UndoPanel entry={undoEntry} />}
    >
      <StudentsSection />
      <PinSection />
      <SoundSection preferences={preferences} onChange={savePreferences} />
      <TextSizeSection preferences={preferences} onChange={savePreferences} />
      <AppearanceSection preferences={preferences} onChange={savePreferences} />
      <AboutSection />
    </Page>
  );
}
