import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useNavigateBack } from '@/hooks/useNavigateBack';

const TOPICS = [
  { name: 'making', icon: GraduationCap },
  { name: 'drafts', icon: PencilLine },
  { name: 'sending', icon: Share },
  { name: 'receiving', icon: FolderOpen },
  { name: 'switches', icon: CircleDot },
  { name: 'backups', icon: CloudUpload },
] as const;

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  return (
    <Page title={t('help.title')}>
      {TOPICS.map(({ name, icon }) => (
        <Surface key={name} isPadded>
          <View style={styles.questionRow}>
            <Icon icon={icon} color="primary" size={SIZES.iconLarge} />
            <Heading style={styles.question}>{t(`help.topics.${name}.question`)}</Heading>
          </View>
          <Text color="secondaryText">{t(`help.topics.${name}.answer`)}</Text>
        </Surface>
      ))}
      <Button label={t('common.done')} variant="secondary" onPress={navigateBack} />
    </Page>
  );
}

const styles = StyleSheet.create({
  questionRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  question: { flex: 1 },
});
