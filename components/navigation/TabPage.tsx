import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenEditor } from '@/components/forms/editorInput';
import { useImageDrop } from '@/components/images/useImageDrop';
import { ListPage, type ListPageProps } from '@/components/ui/ListPage';
import { useLayout } from '@/components/ui/useLayout';
import { SIZES, SPACING } from '@/constants/theme';

import { BarItem } from './BarItem';
import { StudentModeButton } from './StudentModeButton';
import { LINKS } from './tabs';

/** A tab's screen. Without a sidebar, its header carries the sidebar's other controls. */
export function TabPage<T>(
  props: Omit<ListPageProps<T>, 'variant' | 'leading' | 'actions'>,
): ReactNode {
  const { hasSidebar } = useLayout();
  return (
    <>
      <ListPage
        variant="tab"
        maxWidth={SIZES.gridMaxWidth}
        leading={!hasSidebar && <StudentModeButton />}
        compactLeading={<StudentModeButton isCompact />}
        actions={!hasSidebar && <HeaderLinks />}
        {...props}
      />
      <ImageDropListener />
    </>
  );
}

/** A separate component, so that a sheet or a change of focus does not render every tab again. */
function ImageDropListener(): ReactNode {
  const openEditor = useOpenEditor();
  useImageDrop((files) => openEditor('/add-pictures', { files }), 'packages');
  return null;
}

function HeaderLinks(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View style={styles.links}>
      {LINKS.map(({ href, icon, labelKey }) => (
        <BarItem key={href} icon={icon} label={t(labelKey)} onPress={() => router.push(href)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: SPACING.md },
});
