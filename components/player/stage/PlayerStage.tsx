import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/components/ui/theme';
import { SPACING } from '@/constants/theme';
import { TARGET_GAP_PT } from '@/lib/player/calculatePlayerLayout';
import { getTargetStatus } from '@/lib/player/getTargetStatus';
import { getCurrentTrial, getPlacedTargetIndex, isTrialComplete } from '@/lib/player/playerState';

import { StudentFrame } from '../StudentFrame';
import { useAccess } from '../useAccess';
import type { Player } from '../usePlayer';
import { CardSlot } from './CardSlot';
import { CategoryTarget } from './CategoryTarget';
import { NextButton } from './NextButton';
import { PlayerHeader } from './PlayerHeader';
import { StatusLine } from './StatusLine';
import { useCardDrag } from './useCardDrag';
import { useCardStyle } from './useCardStyle';
import { useOutcomeEffects } from './useOutcomeEffects';
import { usePlayerInput } from './usePlayerInput';
import { usePlayerLayout } from './usePlayerLayout';
import { usePlayerNarration } from './usePlayerNarration';
import { usePlayerTimers } from './usePlayerTimers';
import { useStageGeometry } from './useStageGeometry';
import { useStageScroll } from './useStageScroll';

interface PlayerStageProps {
  title: string;
  player: Player;
  isPreview: boolean;
  hasSaveFailed: boolean;
}

/** The card and its targets. It scrolls only when very large text does not fit the window. */
export function PlayerStage({ title, player, ...headerProps }: PlayerStageProps): ReactNode {
  const { state } = player;
  const { targets } = getCurrentTrial(state);
  const { advanceMode, background } = useAccess();
  const { isMotionReduced } = useTheme();
  const layout = usePlayerLayout(targets);

  useOutcomeEffects(state.phase);
  const { isNarrating, repeatCard } = usePlayerNarration(state);
  const { scanner, chooseTarget, pressNext } = usePlayerInput(player, isNarrating);
  usePlayerTimers(player, isNarrating);

  const isAnswerable = state.phase.type === 'question' && state.pausedAtMs === undefined;
  // With reduced motion the card stays in its slot rather than vanishing.
  const placedIndex = isMotionReduced ? undefined : getPlacedTargetIndex(state);
  const { geometry, slotRef, setTargetView } = useStageGeometry();
  const drag = useCardDrag({
    geometry,
    disabledIndices: state.eliminatedTargets.map((target) => targets.indexOf(target)),
    isEnabled: isAnswerable,
    isPlaced: placedIndex !== undefined,
    onDrop: chooseTarget,
  });
  const cardStyle = useCardStyle(geometry, drag, placedIndex);

  const scrollRef = useStageScroll(state, scanner.highlightedId, geometry, layout.height);

  return (
    <StudentFrame title={title} scanner={scanner}>
      <GestureHandlerRootView>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          onLayout={layout.onLayout}
          contentContainerStyle={[styles.content, layout.padding]}
        >
          <PlayerHeader {...headerProps} state={state} onRepeat={repeatCard} />
          <View style={[styles.stage, layout.isSideBySide && styles.sideBySide]}>
            <View style={[styles.cardColumn, layout.isSideBySide && styles.narrowCardColumn]}>
              <CardSlot
                ref={slotRef}
                width={layout.cardWidth}
                state={state}
                isAnswerable={isAnswerable}
                gesture={drag.gesture}
                cardStyle={cardStyle}
              />
              {background === 'standard' && <StatusLine state={state} />}
              {advanceMode === 'manual' && (
                <NextButton
                  isVisible={isTrialComplete(state)}
                  isNarrating={isNarrating}
                  isHighlighted={scanner.highlightedId !== undefined}
                  onActivate={pressNext}
                />
              )}
            </View>
            <View style={[styles.targets, { width: layout.gridWidth }]}>
              {targets.map((target, targetIndex) => (
                <CategoryTarget
                  key={target.id}
                  ref={(view) => setTargetView(targetIndex, view)}
                  target={target}
                  targetIndex={targetIndex}
                  status={getTargetStatus(state, target)}
                  layout={layout.target}
                  isHighlighted={isAnswerable && scanner.highlightedId === target.id}
                  hoveredIndex={drag.hoveredIndex}
                  onChoose={chooseTarget}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </GestureHandlerRootView>
    </StudentFrame>
  );
}

const styles = StyleSheet.create({
  // In a browser, a card that is dragged past the edge would otherwise add a scroll bar.
  content: { flexGrow: 1, overflow: 'hidden' },
  stage: { flexGrow: 1, gap: SPACING.md },
  sideBySide: { flexDirection: 'row', gap: SPACING.lg },
  cardColumn: { flexGrow: 1, gap: SPACING.md, zIndex: 1 },
  narrowCardColumn: { flexBasis: 0, flexShrink: 1, gap: SPACING.xs },
  targets: {
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TARGET_GAP_PT,
    justifyContent: 'center',
  },
});
