import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useKeyListener } from '@/hooks/useKeyListener';
import { getCurrentTrial, isTrialComplete } from '@/lib/player/playerState';
import type { Press } from '@/lib/player/press';

import { createPress } from '../input/createPress';
import { useScanner, type ScanItem, type Scanner } from '../input/useScanner';
import { useAccess } from '../useAccess';
import type { Player } from '../usePlayer';
import { getTargetPhrase } from './messages';

interface PlayerInput {
  scanner: Scanner;
  /** Touch, drag, keys, switches and the screen reader all answer through this function. */
  chooseTarget: (targetIndex: number, press: Press) => void;
  pressNext: (press: Press) => void;
}

/** Connects the number keys and the scanner to the session. */
export function usePlayerInput(
  { state, dispatchEvent }: Player,
  isNarrating: boolean,
): PlayerInput {
  const { t } = useTranslation();
  const { advanceMode, scanMode, isScreenReaderOn } = useAccess();
  const { targets } = getCurrentTrial(state);

  function chooseTarget(targetIndex: number, press: Press): void {
    const target = targets[targetIndex];
    if (target) dispatchEvent({ type: 'choose', target, press });
  }

  function pressNext(press: Press): void {
    dispatchEvent({ type: 'advance', press });
  }

  function listScanItems(): ScanItem[] {
    if (state.phase.type !== 'question') {
      const hasNextButton = advanceMode === 'manual' && isTrialComplete(state);
      return hasNextButton ? [{ id: 'next', text: t('player.next'), onSelect: pressNext }] : [];
    }
    return targets
      .filter((target) => !state.eliminatedTargets.includes(target))
      .map((target) => ({
        ...getTargetPhrase(target),
        id: target.id,
        onSelect: (press) => chooseTarget(targets.indexOf(target), press),
      }));
  }

  // On a phone a key listener takes the input focus, which would disturb a screen reader.
  const canListenToKeys = Platform.OS === 'web' || !isScreenReaderOn;
  useKeyListener(
    canListenToKeys && scanMode === 'off' && state.pausedAtMs === undefined,
    ({ key, type }) => {
      if (!/^[1-4]$/.test(key)) return false;
      if (type === 'down') chooseTarget(Number(key) - 1, createPress('keyboard'));
      return true;
    },
  );

  const { acceptsInputAtMs } = state;
  const scanner = useScanner({ items: listScanItems(), acceptsInputAtMs, isNarrating });
  return { scanner, chooseTarget, pressNext };
}
