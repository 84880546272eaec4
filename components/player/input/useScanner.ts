import { useEffect, useState } from 'react';

import { useDeadline } from '@/hooks/useDeadline';
import { useKeyListener } from '@/hooks/useKeyListener';
import type { Phrase } from '@/lib/player/phrase';
import type { Press } from '@/lib/player/press';
import {
  createScannerState,
  getHighlightedIndex,
  getNextTickAtMs,
  getSelectedIndex,
  reduceScanner,
  type ScannerEvent,
  type SwitchName,
} from '@/lib/scanning/scanner';
import { findSwitchForKey } from '@/lib/scanning/switchKeys';

import { useAccess } from '../useAccess';
import { useIsScreenActive } from '../useIsScreenActive';
import { createPress } from './createPress';
import { useHold } from './useHold';

export interface ScanItem extends Phrase {
  id: string;
  onSelect: (press: Press) => void;
}

interface ScannerOptions {
  items: readonly ScanItem[];
  /** The scan restarts when this or the number of items changes. */
  acceptsInputAtMs: number;
  /** Spoken scanning does not move by itself while other speech is in progress. */
  isNarrating?: boolean;
}

export interface Scanner {
  highlightedId: string | undefined;
  isPaused: boolean;
  pressSwitch: (name: SwitchName) => void;
  releaseSwitch: () => void;
}

/** Scans `items` with the student's switches while the screen is active. */
export function useScanner({ items, acceptsInputAtMs, isNarrating }: ScannerOptions): Scanner {
  const access = useAccess();
  const isEnabled = useIsScreenActive() && access.scanMode !== 'off';
  const isSpoken = access.isScanSpeechEnabled && !access.isScreenReaderOn;
  const { isHolding, startHold, cancelHold } = useHold(access.holdDurationMs);

  const initialState = createScannerState(access, isEnabled ? items.length : 0, acceptsInputAtMs);
  const scanKey = `${initialState.itemCount}:${acceptsInputAtMs}`;
  const [scan, setScan] = useState({ key: scanKey, state: initialState });
  const isIdle = initialState.itemCount === 0 && scan.state.itemCount === 0;
  const isOutdated = scan.key !== scanKey || scan.state.rules !== access;
  if (isOutdated && !isIdle) setScan({ key: scanKey, state: initialState });
  const { state } = scan;

  function dispatchEvent(event: ScannerEvent): void {
    const nowMs = performance.now();
    setScan((current) => ({ ...current, state: reduceScanner(current.state, event, nowMs) }));
  }

  function findItem(index: number | undefined): ScanItem | undefined {
    return index === undefined ? undefined : items[index];
  }

  function pressSwitch(name: SwitchName): void {
    const press = createPress('switch');
    const event = { type: 'switch', name, press } as const;
    startHold(() => {
      dispatchEvent(event);
      findItem(getSelectedIndex(state, event))?.onSelect(press);
    });
  }

  const isSuspended = isHolding || (isSpoken && isNarrating);
  useDeadline(isSuspended ? undefined : getNextTickAtMs(state), () =>
    dispatchEvent({ type: 'tick' }),
  );

  useKeyListener(isEnabled, ({ key, type }) => {
    const name = findSwitchForKey(access, key);
    if (!name) return false;
    if (type === 'down') pressSwitch(name);
    else cancelHold();
    return true;
  });

  const { id: highlightedId, text, audioHash } = findItem(getHighlightedIndex(state)) ?? {};
  const { speaker } = access;
  // `state.phase` is a dependency so that a single item is spoken again on each loop.
  useEffect(() => {
    if (!isSpoken || text === undefined) return;
    void speaker.speakPhrases([{ text, audioHash }]);
    return speaker.stopSpeech;
  }, [audioHash, isSpoken, speaker, state.phase, text]);

  return {
    highlightedId,
    isPaused: state.phase.type === 'paused',
    pressSwitch,
    releaseSwitch: cancelHold,
  };
}
