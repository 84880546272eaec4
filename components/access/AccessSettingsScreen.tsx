import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import { updateAccessSettings } from '@/store/playerThunks';
import { selectStudents } from '@/store/selectors';

import { DisplaySection } from './DisplaySection';
import { PaceSection } from './PaceSection';
import { ScanningSection } from './ScanningSection';
import type { AccessSectionProps } from './sectionProps';
import { TouchSection } from './TouchSection';
import { TryItButton } from './TryItButton';
import { VoiceSection } from './VoiceSection';

/** One student's access settings. Each change is stored at once. */
export function AccessSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const student = useAppSelector(selectStudents).find(({ id }) => id === studentId);
  const { runWrite, errorMessage } = useWriteAction();
  if (!student) return <NotFoundScreen />;

  const { name, accessSettings: settings = DEFAULT_ACCESS_SETTINGS } = student;
  const sectionProps: AccessSectionProps = {
    settings,
    onChange: (changes) => runWrite(updateAccessSettings(studentId, changes)),
  };

  return (
    <Page
      title={t('access.title')}
      actions={<TryItButton student={student} />}
      banner={errorMessage && <Notice tone="error" title={errorMessage} />}
    >
      <Text color="secondaryText">
        {name ? t('access.introductionWithName', { name }) : t('access.introduction')}
      </Text>
      <TouchSection {...sectionProps} />
      <ScanningSection {...sectionProps} />
      <PaceSection {...sectionProps} />
      <DisplaySection {...sectionProps} />
      <VoiceSection {...sectionProps} />
    </Page>
  );
}
