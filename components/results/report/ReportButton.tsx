import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';

import { ReportSheet, type ReportSheetProps } from './ReportSheet';

export function ReportButton(props: Omit<ReportSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('progress.report.title')}
        icon={FileText}
        variant="plain"
        size="compact"
        maxTextScale={BAR_MAX_TEXT_SCALE}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
