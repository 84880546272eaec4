import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Surface } from '@/components/ui/Surface';
import { RowContent } from '@/components/ui/RowContent';
import { usePaperSize } from '@/hooks/usePaperSize';
import { useServices } from '@/hooks/useServices';
import { listUniqueCards, type ResolvedLesson } from '@/lib/library/resolveLesson';
import { buildLessonHtml } from '@/lib/print/buildLessonHtml';
import { readImageDataUris } from '@/lib/print/readImageDataUris';
import type { PaperSize } from '@/services/printer';

import { LessonCover } from './LessonCover';

const PAPER_SIZES: readonly PaperSize[] = ['a4', 'letter'];
const COVER_HEIGHT_PT = 84;

interface PrintLessonSheetProps {
  lesson: ResolvedLesson;
  onClose: () => void;
}

export function PrintLessonSheet({ lesson, onClose }: PrintLessonSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { fileStore, printer } = useServices();
  const [paperSize, setPaperSize] = useState(usePaperSize());
  const [status, setStatus] = useState<'idle' | 'printing' | 'failed'>('idle');
  const cards = listUniqueCards(lesson);

  async function printLesson(): Promise<void> {
    setStatus('printing');
    const imageUris = await readImageDataUris(fileStore, [...cards, ...lesson.categories]);
    const html = buildLessonHtml(lesson, { imageUris, paperSize, language: i18n.language });
    await printer.printDocument({ html, paperSize });
    onClose();
  }

  function showFailure(error: unknown): void {
    console.warn('printLesson failed', error);
    setStatus('failed');
  }

  return (
    <Sheet
      title={t('lessons.print.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(status === 'printing' ? 'lessons.print.preparing' : 'lessons.print.action')}
            icon={Printer}
            isBusy={status === 'printing'}
            onPress={() => void printLesson().catch(showFailure)}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
        </>
      }
    >
      <Surface>
        <LessonCover categories={lesson.categories} height={COVER_HEIGHT_PT} />
        <RowContent
          title={lesson.title}
          description={t('lessons.print.contents', { count: cards.length })}
        />
      </Surface>
      <Section title={t('lessons.print.paperSize')} footnote={t('lessons.print.singleSided')}>
        <SegmentedControl
          label={t('lessons.print.paperSize')}
          options={PAPER_SIZES.map((value) => ({ value, label: t(`lessons.print.${value}`) }))}
          value={paperSize}
          onChange={setPaperSize}
        />
      </Section>
      {status === 'failed' && <Notice tone="error" title={t('lessons.print.failed')} />}
    </Sheet>
  );
}
