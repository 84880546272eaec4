import { isValidElement } from 'react';
import type { ViewProps } from 'react-native';

import type { ScreenReaderService } from '@/services/accessibility';

interface TranscriptEntry {
  type: 'announcement' | 'focus';
  /** The announced text, or the label of the focused view. */
  text: string;
}

export interface FakeScreenReader extends ScreenReaderService {
  /** Announcements and focus moves in order. They are recorded while disabled too. */
  transcript: TranscriptEntry[];
  getAnnouncements(): string[];
  /** Notifies the change listeners. */
  setEnabled(isEnabled: boolean): void;
}

/** Under Jest a view's ref is a component instance, so its props are readable. */
function getViewLabel({ props }: { props: ViewProps }): string {
  const label = props['aria-label'] ?? props.accessibilityLabel ?? props.children;
  if (isValidElement<ViewProps>(label)) return getViewLabel(label);
  return typeof label === 'string' ? label : '';
}

export function createFakeScreenReader({ isEnabled = false } = {}): FakeScreenReader {
  const transcript: TranscriptEntry[] = [];
  const listeners = new Set<(isEnabled: boolean) => void>();

  return {
    transcript,
    canDetectScreenReader: true,
    isScreenReaderEnabled: async () => isEnabled,
    setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
      listeners.forEach((listener) => listener(isEnabled));
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async announceText(text) {
      transcript.push({ type: 'announcement', text });
    },
    focusView(view) {
      transcript.push({ type: 'focus', text: getViewLabel(view) });
    },
    getAnnouncements: () =>
      transcript.filter(({ type }) => type === 'announcement').map(({ text }) => text),
  };
}
