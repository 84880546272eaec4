import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SendResultsButton } from '@/components/share/SendResultsButton';
import { SendResultsFlow } from '@/components/share/SendResultsFlow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { BAR_MAX_TEXT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { isShortLandscape } from '@/lib/player/calculatePlayerLayout';
import type { PlayerState } from '@/lib/player/playerState';
import { isPressAccepted, type Press } from '@/lib/player/press';
import { selectSettings } from '@/store/selectors';

import { GuardedView } from '../input/GuardedView';
import { StudentButton } from '../input/StudentButton';
import { useScanner } from '../input/useScanner';
import { StudentFrame } from '../StudentFrame';
import type { SessionRecorder } from '../useSessionRecorder';
import { ReviewList } from './ReviewList';
import { SummaryHeader } from './SummaryHeader';
import { useSummary } from './useSummary';

/** Keeps the buttons near the score on a tall tablet. */
const MAX_HEIGHT_PT = 880;

interface SummaryViewProps {
  title: string;
  state: PlayerState;
  studentName: string;
  recorder: SessionRecorder;
  isPreview: boolean;
  onReplay: () => void;
}

export function SummaryView({
  title,
  state,
  studentName,
  recorder,
  isPreview,
  onReplay,
}: SummaryViewProps): ReactNode {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const isStudentMode = useAppSelector(selectSettings).mode === 'student';
  const isSideBySide = isShortLandscape(useWindowDimensions());
  const column = usePageColumn(SIZES.dialogWidth);
  const { isNarrating, ...content } = useSummary(state, studentName);

  const { acceptsInputAtMs } = state;

  const exitLabel = t(isPreview ? 'player.closePreview' : 'player.summary.backToLessons');
  const actions = [
    { id: 'replay', text: t('player.summary.replay'), icon: RotateCcw, onPress: onReplay },
    { id: 'exit', text: exitLabel, icon: isPreview ? X : LayoutGrid, onPress: navigateBack },
  ].map(({ onPress, ...action }) => ({
    ...action,
    onSelect: (press: Press) => isPressAccepted(press, acceptsInputAtMs) && onPress(),
  }));
  const scanner = useScanner({ items: actions, acceptsInputAtMs, isNarrating });
  const ActionGroup = isSideBySide ? ButtonRow : Fragment;

  return (
    <StudentFrame title={title} scanner={scanner}>
      <View style={styles.content}>
        <ReviewList
          summary={content.summary}
          column={column}
          header={
            <>
              {recorder.errorMessage !== undefined && (
                <Notice
                  tone="error"
                  title={t('player.saveFailure.title')}
                  message={recorder.errorMessage}
                >
                  <Button
                    label={t('player.saveFailure.retry')}
                    variant="secondary"
                    onPress={() => recorder.saveSession('completed')}
                  />
                </Notice>
              )}
              <SummaryHeader {...content} title={title} isSideBySide={isSideBySide} />
              {isPreview && <Notice tone="info" title={t('player.summary.previewNote')} />}
            </>
          }
        />
        <GuardedView
          acceptsInputAtMs={acceptsInputAtMs}
          style={[
            styles.footer,
            { paddingLeft: column.paddingLeft, paddingRight: column.paddingRight },
          ]}
        >
          <ActionGroup>
            {actions.map(({ id, text, icon, onSelect }) => (
              <StudentButton
                key={id}
                label={text}
                icon={icon}
                variant={id === 'replay' ? 'primary' : 'secondary'}
                maxTextScale={BAR_MAX_TEXT_SCALE}
                isHighlighted={scanner.highlightedId === id}
                onActivate={onSelect}
              />
            ))}
            {isStudentMode && (
              <SendResultsButton
                Flow={SendResultsFlow}
                variant="plain"
                size={isSideBySide ? 'large' : 'compact'}
                maxTextScale={BAR_MAX_TEXT_SCALE}
              />
            )}
          </ActionGroup>
        </GuardedView>
      </View>
    </StudentFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, marginVertical: 'auto', maxHeight: MAX_HEIGHT_PT, paddingTop: SPACING.md },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
