import type { View } from 'react-native';

export interface ScreenReaderService {
  /** False on desktop, where `isScreenReaderEnabled` always resolves to false. */
  canDetectScreenReader: boolean;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  addChangeListener(listener: (isEnabled: boolean) => void): () => void;
  /**
   * Queues `text` behind earlier announcements; equal consecutive texts are each announced.
   * Resolves once the text has been spoken, or after an estimate where that is not reported.
   * Resolves at once when no screen reader is known to be running.
   */
  announceText(text: string): Promise<void>;
  /** Moves the screen reader's cursor, and on desktop the keyboard focus, to `view`. */
  focusView(view: View): void;
  /** Desktop only. Focuses the button through which the user left the page, or else `heading`. */
  focusPage?(heading: View): void;
}

export interface KeyEvent {
  /** `Space`, `Enter`, `Escape`, `Backspace`, `Tab`, `ArrowLeft`, a digit or an uppercase letter. */
  key: string;
  /** Auto-repeat of a held key is not reported. */
  type: 'down' | 'up';
}

export interface KeyboardService {
  /**
   * Reports hardware keys, except those typed into a text field. A listener returns true to
   * prevent the key's default action. On a phone, subscribing takes the keyboard focus, so
   * unsubscribe while a dialog is open. Returns the unsubscribe function.
   */
  addKeyListener(listener: (event: KeyEvent) => boolean): () => void;
}
