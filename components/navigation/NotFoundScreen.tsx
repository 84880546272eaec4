import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useHomeHref } from '@/hooks/useHomeHref';

/** Shown for an unknown URL, and for a route whose id has no record. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const homeHref = useHomeHref();
  return (
    <Page title={t('navigation.notFound.pageTitle')} variant="form">
      <EmptyState
        illustration="search"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
      >
        <Button
          label={t('navigation.notFound.goHome')}
          onPress={() => router.dismissTo(homeHref)}
        />
      </EmptyState>
    </Page>
  );
}
