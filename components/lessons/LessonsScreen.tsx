import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDeferredScreen } from '@/components/deferred/createDeferredScreen';
import { NewRecordButton } from '@/components/navigation/NewRecordButton';
import { TabPage } from '@/components/navigation/TabPage';
import { PinResetNotice } from '@/components/pin/PinResetNotice';
import { StorageNotices } from '@/components/recovery/StorageNotices';
import { BackupReminder } from '@/components/share/BackupReminder';
import { useSelectorWhileFocused } from '@/hooks/useSelectorWhileFocused';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { selectResolvedLessons } from '@/store/librarySelectors';

import { GettingStarted } from './GettingStarted';
import { LessonTile } from './LessonTile';

const LessonMenu = createDeferredScreen('LessonMenu');

const MIN_TILE_WIDTH_PT = 300;

/** Author Home. */
export function LessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const lessons = useSelectorWhileFocused(selectResolvedLessons);
  const [menuLesson, setMenuLesson] = useState<ResolvedLesson>();
  return (
    <>
      <TabPage
        title={t('navigation.lessons')}
        titleActions={<NewRecordButton label={t('lessons.new')} href="/lesson/new" />}
        list={{
          items: lessons,
          getItemKey: (lesson) => lesson.id,
          renderItem: (lesson) => <LessonTile lesson={lesson} onOpenMenu={setMenuLesson} />,
          minItemWidth: MIN_TILE_WIDTH_PT,
          header: (
            <>
              <StorageNotices />
              <PinResetNotice />
              <BackupReminder />
            </>
          ),
          emptyState: <GettingStarted />,
        }}
      />
      <Suspense>
        {menuLesson && <LessonMenu lesson={menuLesson} onClose={() => setMenuLesson(undefined)} />}
      </Suspense>
    </>
  );
}
