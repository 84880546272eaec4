import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useExitGuard } from '@/hooks/useExitGuard';
import { useServices } from '@/hooks/useServices';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { isSessionComplete } from '@/lib/player/playerState';

import { PlayerStage } from './stage/PlayerStage';
import { SummaryView } from './summary/SummaryView';
import { usePlayer } from './usePlayer';
import { useSessionRecorder } from './useSessionRecorder';

interface LessonSessionProps {
  lesson: ResolvedLesson;
  studentName: string;
  isPreview: boolean;
  onReplay: () => void;
}

/** One session, from the first card to its Summary. */
export function LessonSession({
  lesson,
  isPreview,
  ...summaryProps
}: LessonSessionProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const player = usePlayer(lesson);
  const { state } = player;
  const recorder = useSessionRecorder(lesson, state, isPreview);
  const exitGuard = useExitGuard(!isPreview && !isSessionComplete(state));
  const isFinished = state.phase.type === 'finished';

  useEffect(() => (isFinished ? undefined : device.keepDisplayAwake()), [device, isFinished]);

  function abandonSession(): void {
    recorder.saveSession('abandoned');
    exitGuard.confirmExit();
  }

  if (isFinished) {
    return (
      <SummaryView
        {...summaryProps}
        title={lesson.title}
        state={state}
        recorder={recorder}
        isPreview={isPreview}
      />
    );
  }
  return (
    <>
      <PlayerStage
        title={lesson.title}
        player={player}
        isPreview={isPreview}
        hasSaveFailed={recorder.errorMessage !== undefined}
      />
      {exitGuard.isExitPending && (
        <ConfirmDialog
          title={t('player.exit.title')}
          message={
            recorder.errorMessage === undefined
              ? t('player.exit.message')
              : t('player.saveFailure.title')
          }
          confirmLabel={t('player.exit.confirm')}
          cancelLabel={t('player.exit.cancel')}
          onConfirm={abandonSession}
          onCancel={exitGuard.cancelExit}
        />
      )}
    </>
  );
}
