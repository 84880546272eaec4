export type HapticPattern = 'selection' | 'success';

export interface DeviceService {
  playHaptic(pattern: HapticPattern): void;
  /** Keeps the display on until the returned function is called. */
  keepDisplayAwake(): () => void;
  /** Makes a browser confirm closing or reloading the page until the returned function is called. */
  preventUnload(): () => void;
  /** Sends Back to the newest `onBack` until the returned function is called. Absent on phones. */
  interceptBrowserBack?: (onBack: () => void) => () => void;
  /** Drops the next click if it completes a double click. Absent on phones, whose screens slide. */
  ignoreDoubleClick?: () => void;
  setWindowTitle(title: string): void;
  /** Tells a desktop screen reader which language to speak. */
  setDocumentLanguage(languageTag: string): void;
  hideSplashScreen(): void;
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Reloads the page at Home. Absent on phones, where a remounted router starts there. */
  reloadAtRootUrl?: () => void;
  /**
   * Android only. Restarts the JavaScript with new native modules. Once their activity has been
   * destroyed, expo-speech stays shut down and an interrupted image picker cancels every pick.
   */
  reloadNativeModules?: () => Promise<void>;
  /** Absent on desktop. */
  openSystemSettings?: () => Promise<void>;
}
