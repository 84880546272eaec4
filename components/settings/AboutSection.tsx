import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SIZES } from '@/constants/theme';
import { version } from '@/package.json';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t('settings.about.title')}>
      <RowGroup>
        <ListRow
          icon={LifeBuoy}
          title={t('help.title')}
          description={t('help.description')}
          hasChevron
          onPress={() => router.navigate('/help')}
        />
        <RowContent
          leading={<Icon icon={Info} color="primary" size={SIZES.iconLarge} />}
          title={t('common.appName')}
          description={t('settings.about.version', { version })}
        />
        <RowContent
          leading={<Icon icon={ShieldCheck} color="primary" size={SIZES.iconLarge} />}
          title={t('settings.about.privacyTitle')}
          description={t('settings.about.privacy')}
        />
      </RowGroup>
    </Section>
  );
}
