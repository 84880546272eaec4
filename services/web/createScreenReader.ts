import noop from 'lodash/noop';
import type { View } from 'react-native';

import type { ScreenReaderService } from '../accessibility';
import { restoreLostFocus } from './restoreLostFocus';
import { trackPageFocus } from './trackPageFocus';

/** Long enough for a busy screen reader to reach the message. */
const MESSAGE_LIFETIME_MS = 10_000;

function createLiveRegion(): HTMLElement {
  const region = document.createElement('div');
  region.role = 'log';
  region.ariaLive = 'polite';
  region.style.cssText =
    'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap';
  document.body.append(region);
  return region;
}

/** In react-native-web a view's ref is its DOM element. */
function getElement(view: View): HTMLElement {
  return view as unknown as HTMLElement;
}

function focusView(view: View): void {
  const element = getElement(view);
  // An element that is not focusable reads -1, and becomes focusable when that is assigned.
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

export function createScreenReader(): ScreenReaderService {
  // A screen reader announces changes only in a region that it already knows.
  const liveRegion = createLiveRegion();
  const findLastFocusedButton = trackPageFocus();
  restoreLostFocus();

  return {
    canDetectScreenReader: false,
    isScreenReaderEnabled: async () => false,
    addChangeListener: () => noop,
    async announceText(text) {
      // A new node is announced even when its text equals the previous one's.
      const message = document.createElement('div');
      message.textContent = text;
      liveRegion.append(message);
      setTimeout(() => message.remove(), MESSAGE_LIFETIME_MS);
    },
    focusView,
    focusPage(heading) {
      const button = findLastFocusedButton(getElement(heading));
      if (button) button.focus();
      else focusView(heading);
    },
  };
}
