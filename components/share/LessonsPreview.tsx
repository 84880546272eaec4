import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { planLessonsImport, type MergeChoice } from '@/lib/packages/mergeLessons';
import type { LessonsContent } from '@/lib/packages/packageContent';
import { previewImport } from '@/lib/packages/previewImport';
import { formatList } from '@/locales/formatList';
import { importLessons } from '@/store/importThunks';

import { describeImportPlan } from './describeImportPlan';
import { listImportWarnings } from './listWarnings';
import { PreviewLayout, type PreviewProps } from './PreviewLayout';
import { WarningList } from './WarningList';

const MAX_TITLE_COUNT = 5;

export function LessonsPreview({
  content,
  ...props
}: PreviewProps & { content: LessonsContent }): ReactNode {
  const { t } = useTranslation();
  const data = useAppSelector((state) => state.data);
  const [preview] = useState(() => previewImport(data, planLessonsImport(data, content)));
  const [mergeChoice, setMergeChoice] = useState<MergeChoice>('replace');
  const { hasMatches } = preview;
  const titles = content.lessons.map(({ title }) => t('share.import.lessonTitle', { title }));
  return (
    <PreviewLayout
      {...props}
      content={content}
      createThunk={(options) => importLessons(content, mergeChoice, options)}
    >
      {titles.length > 0 && (
        <Text variant="bodyStrong" isCentered>
          {formatList(titles, t, MAX_TITLE_COUNT)}
        </Text>
      )}
      <WarningList
        title={t(hasMatches ? 'share.import.replaceWarning' : 'share.import.addWarning')}
        warnings={listImportWarnings(preview, t)}
      />
      <RadioGroup<MergeChoice>
        label={t('share.import.mergeChoice')}
        value={mergeChoice}
        onChange={setMergeChoice}
        options={[
          {
            value: 'replace',
            label: t(hasMatches ? 'share.import.replace' : 'share.import.add'),
            description: describeImportPlan(preview.plan, props.restoredMediaCount, t),
          },
          {
            value: 'copy',
            label: t('share.import.copy'),
            description: t(hasMatches ? 'share.import.copyEffect' : 'share.import.firstCopyEffect'),
          },
        ]}
      />
    </PreviewLayout>
  );
}
