import { useLocalSearchParams, useRouter } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatDate } from '@/locales/formatDate';

import { BackupSheet } from './BackupSheet';
import { ExportResultsSheet } from './ExportResultsSheet';
import { SummariesGate } from './SummariesGate';
import { UndoImportDialog } from './UndoImportDialog';
import { useImport } from './useImport';
import { useBackupDescription, useResultsDescription } from './useShareDescriptions';

export function ShareScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { pickAndImportFiles } = useImport();
  const resultsDescription = useResultsDescription();
  const backupDescription = useBackupDescription();
  const undoEntry = useAppSelector((state) => state.undo);
  const params = useLocalSearchParams<{ sheet?: 'results' | 'backup' }>();
  const [openSheet, setOpenSheet] = useState<typeof params.sheet | 'undoImport'>(params.sheet);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Page title={t('navigation.share')}>
      <Section title={t('share.sections.send')}>
        <RowGroup>
          <ListRow
            icon={Share}
            title={t('share.lessons.title')}
            description={t('share.lessons.description')}
            hasChevron
            onPress={() => router.push('/export/lessons')}
          />
          <ListRow
            icon={ChartLine}
            title={t('share.results.title')}
            description={resultsDescription}
            hasChevron
            onPress={() => setOpenSheet('results')}
          />
        </RowGroup>
      </Section>
      <Section title={t('share.sections.receive')}>
        <RowGroup>
          <ListRow
            icon={FolderOpen}
            title={t('share.import.action')}
            description={t('share.import.description')}
            hasChevron
            onPress={pickAndImportFiles}
          />
          {undoEntry?.importedAt !== undefined && (
            <ListRow
              icon={Undo2}
              title={t('share.undoImport.title')}
              description={t('share.undoImport.description', {
                date: formatDate(undoEntry.importedAt, 'dateAndTime', i18n.language),
              })}
              hasChevron
              onPress={() => setOpenSheet('undoImport')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('share.sections.keepSafe')}>
        <RowGroup>
          <ListRow
            icon={CloudUpload}
            title={t('share.backup.title')}
            description={backupDescription}
            hasChevron
            onPress={() => setOpenSheet('backup')}
          />
        </RowGroup>
      </Section>
      <View style={styles.privacyNote}>
        <Icon icon={ShieldCheck} color="secondaryText" />
        <Text variant="caption" color="secondaryText" style={styles.privacyText}>
          {t('share.privacy')}
        </Text>
      </View>
      {openSheet === 'undoImport' && undoEntry?.importedAt !== undefined && (
        <UndoImportDialog entry={undoEntry} onClose={closeSheet} />
      )}
      {(openSheet === 'results' || openSheet === 'backup') && (
        <SummariesGate onCancel={closeSheet}>
          {openSheet === 'results' && <ExportResultsSheet onClose={closeSheet} />}
          {openSheet === 'backup' && <BackupSheet onClose={closeSheet} />}
        </SummariesGate>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  privacyText: { flex: 1 },
});
