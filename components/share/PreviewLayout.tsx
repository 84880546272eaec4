import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPINNER_DELAY_MS } from '@/constants/motion';
import { SPACING } from '@/constants/theme';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import type { PackageContent } from '@/lib/packages/packageContent';
import type { CommitOptions, ImportThunk } from '@/store/importThunks';

import { LibraryCover } from './LibraryCover';
import { PackageSummary } from './PackageSummary';
import type { PackageCommit } from './usePackageCommit';

export interface PreviewProps {
  commit: PackageCommit;
  commitOptions: CommitOptions;
  restoredMediaCount: number;
  cancelLabel: string;
  onCancel: () => void;
}

interface PreviewLayoutProps extends PreviewProps {
  content: PackageContent;
  createThunk: (options: CommitOptions) => ImportThunk;
  children: ReactNode;
}

/** What the previews of all package types share: the counts and the buttons. */
export function PreviewLayout({
  content,
  commit,
  commitOptions,
  createThunk,
  cancelLabel,
  onCancel,
  children,
}: PreviewLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { isSaving, errorMessage, startCommit } = commit;
  const isBusy = useHasElapsed(SPINNER_DELAY_MS, isSaving) && isSaving;
  return (
    <>
      <PackageSummary content={content}>
        {content.packageType !== 'results' && <LibraryCover library={content} />}
      </PackageSummary>
      {children}
      {/* Not a fixed footer, which could cover the warnings and the choices in a short window. */}
      <View style={styles.buttons}>
        {errorMessage !== undefined && <Notice tone="error" title={errorMessage} />}
        <Button
          label={t(isBusy ? 'share.import.saving' : 'share.import.confirm')}
          isBusy={isBusy}
          onPress={() => startCommit(createThunk(commitOptions))}
        />
        <Button
          label={cancelLabel}
          variant="plain"
          isDisabled={isBusy}
          onPress={isSaving ? noop : onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
