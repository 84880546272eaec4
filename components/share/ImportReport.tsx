import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { joinLabelParts, RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SIZES } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import {
  countChanges,
  hasChanges,
  hasSettingsChanges,
  type ImportPlan,
} from '@/lib/packages/importPlan';
import { undoLastEdit } from '@/store/undoLastEdit';

import { formatRecordCounts } from './formatRecordCounts';

const CHANGE_ROWS = [
  { change: 'added', icon: CirclePlus },
  { change: 'updated', icon: RefreshCw },
  { change: 'skipped', icon: CheckCheck },
] as const;

interface ImportReportProps {
  title: string;
  plan: ImportPlan;
  hasNextPackage: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function ImportReport({
  title,
  plan,
  hasNextPackage,
  onClose,
  children,
}: ImportReportProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { runWrite, errorMessage } = useWriteAction();
  const canUndo = useAppSelector((state) => state.undo !== null);

  function undoImport(): void {
    runWrite(undoLastEdit(), () => {
      void screenReader.announceText(t('recovery.undo.done'));
      onClose();
    });
  }

  return (
    <Sheet
      title={hasChanges(plan) ? title : t('share.import.nothingNew')}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="error" title={errorMessage} />}
          <Button
            label={t(hasNextPackage ? 'share.import.nextFile' : 'common.done')}
            onPress={onClose}
          />
          {canUndo && (
            <Button label={t('share.import.undo')} variant="plain" onPress={undoImport} />
          )}
        </>
      }
    >
      <ChangeList plan={plan} />
      {hasSettingsChanges(plan) && (
        <Notice tone="info" title={t('share.import.settingsRestored')} />
      )}
      {children}
    </Sheet>
  );
}

function ChangeList({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {CHANGE_ROWS.map(({ change, icon }) => {
        const title = t(`share.import.changes.${change}`);
        const description = formatRecordCounts(countChanges(plan, change), t);
        if (!description) return null;
        return (
          <View
            key={change}
            accessible
            role="group"
            aria-label={joinLabelParts(title, description)}
          >
            <RowContent
              title={title}
              description={description}
              leading={<Icon icon={icon} color="primary" size={SIZES.iconLarge} />}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}
