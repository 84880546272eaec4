import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { planLessonsImport, type MergeChoice } from '@/lib/packages/mergeLessons';
import type { LessonsContent } from '@/lib/packages/packageContent';
import { previewImport } from '@/lib/packages/previewImport';
import { importLessons } from '@/store/importThunks';

import { describeImportPlan } from './describeImportPlan';
import { listImportWarnings } from './listWarnings';
import { PreviewSheet, type PreviewProps } from './PreviewSheet';
import { WarningList } from './WarningList';

export function LessonsPreview({
  content,
  ...props
}: PreviewProps & { content: LessonsContent }): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const [preview] = useState(() => previewImport(data, planLessonsImport(data, content)));
  const [mergeChoice, setMergeChoice] = useState<MergeChoice>('replace');
  return (
    <PreviewSheet
      {...props}
      content={content}
      createThunk={(options) => importLessons(content, mergeChoice, options)}
    >
      <WarningList
        title={t('share.import.replaceWarning')}
        warnings={listImportWarnings(preview, t)}
      />
      <RadioGroup<MergeChoice>
        label={t('share.import.mergeChoice')}
        value={mergeChoice}
        onChange={setMergeChoice}
        options={[
          {
            value: 'replace',
            label: t('share.import.replace'),
            description: describeImportPlan(preview.plan, t),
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
