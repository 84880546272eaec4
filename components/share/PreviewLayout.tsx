import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import type { PackageContent } from '@/lib/packages/packageContent';
import type { CommitOptions, ImportThunk } from '@/store/importThunks';

import { LibraryCover } from './LibraryCover';
import { PackageSummary } from './PackageSummary';
import type { PackageCommit } from './usePackageCommit';

export interface PreviewProps {
  commit: PackageCommit;
  restoredMediaCount: number;
  notices: ReactNode;
  onCancel: () => void;
}

interface PreviewSheetProps extends PreviewProps {
  content: PackageContent;
  createThunk: (options: CommitOptions) => ImportThunk;
  children: ReactNode;
}

/** What the previews of all package types share: the counts, the notices and the buttons. */
export function PreviewSheet({
  content,
  commit,
  notices,
  createThunk,
  onCancel,
  children,
}: PreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isSaving, errorMessage, startCommit } = commit;
  return (
    <Sheet
      title={t(`share.import.previewTitles.${content.packageType}`)}
      onClose={isSaving ? noop : onCancel}
    >
      {notices}
      <PackageSummary content={content}>
        {content.packageType !== 'results' && <LibraryCover library={content} />}
      </PackageSummary>
      {children}
      {/* Not a fixed footer, which could cover the warnings and the choices in a short window. */}
      <View style={styles.buttons}>
        {errorMessage !== undefined && <Notice tone="error" title={errorMessage} />}
        <Button
          label={t(isSaving ? 'share.import.saving' : 'share.import.confirm')}
          isBusy={isSaving}
          onPress={() => startCommit(createThunk)}
        />
        <Button
          label={t('common.cancel')}
          variant="plain"
          isDisabled={isSaving}
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
