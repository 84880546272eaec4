import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { countChanges, type ImportPlan } from '@/lib/packages/importPlan';
import { previewReplace, type MergeChoice } from '@/lib/packages/mergeLessons';
import type { LessonsContent } from '@/lib/packages/packageContent';
import { importLessons } from '@/store/importThunks';

import { formatRecordCounts } from './formatRecordCounts';
import { listReplaceWarnings } from './listWarnings';
import { PreviewSheet, type PreviewProps } from './PreviewSheet';
import { WarningList } from './WarningList';

function describeReplace(plan: ImportPlan, t: TFunction): string {
  const added = formatRecordCounts(countChanges(plan, 'added'), t);
  const updated = formatRecordCounts(countChanges(plan, 'updated'), t);
  if (added && updated) return t('share.import.replaceEffects.both', { added, updated });
  if (added) return t('share.import.replaceEffects.added', { added });
  if (updated) return t('share.import.replaceEffects.updated', { updated });
  return t('share.import.replaceEffects.none');
}

export function LessonsPreview({
  content,
  ...props
}: PreviewProps & { content: LessonsContent }): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const [preview] = useState(() => previewReplace(data, content));
  const [mergeChoice, setMergeChoice] = useState<MergeChoice>('replace');
  return (
    <PreviewSheet
      {...props}
      content={content}
      createThunk={(options) => importLessons(content, mergeChoice, options)}
    >
      <WarningList
        title={t('share.import.replaceWarning')}
        warnings={listReplaceWarnings(preview, t)}
      />
      <RadioGroup<MergeChoice>
        label={t('share.import.mergeChoice')}
        value={mergeChoice}
        onChange={setMergeChoice}
        options={[
          {
            value: 'replace',
            label: t('share.import.replace'),
            description: describeReplace(preview.plan, t),
          },
          {
            value: 'copy',
            label: t('share.import.copy'),
            description: t('share.import.copyEffect'),
          },
        ]}
      />
    </PreviewSheet>
  );
}
