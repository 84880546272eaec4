import { createTestState } from './createTestState';
import { pickers } from './pickers';

type UrlListener = (event: { url: string }) => void;

export const system = createTestState(() => ({
  haptics: [] as string[],
  wakeLockTags: new Set<string>(),
  splashScreen: 'autoHiding' as 'autoHiding' | 'visible' | 'hidden',
  isSettingsOpen: false,
  reloadCount: 0,
  launchUrl: null as string | null,
  urlListeners: [] as UrlListener[],
}));

export const hapticsModule: object = {
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: async (type: string) => system.haptics.push(type),
  selectionAsync: async () => system.haptics.push('selection'),
};

/** Activations are not counted: one deactivation ends every activation of the same tag. */
export const keepAwakeModule: object = {
  activateKeepAwakeAsync: (tag: string) =>
    Promise.resolve().then(() => system.wakeLockTags.add(tag)),
  deactivateKeepAwake: async (tag: string) => system.wakeLockTags.delete(tag),
};

export const linkingModule: object = {
  getLinkingURL: () => system.launchUrl,
  clearInitialURL() {
    system.launchUrl = null;
  },
  addEventListener: (_type: 'url', listener: UrlListener) => system.urlListeners.push(listener),
  async openSettings() {
    system.isSettingsOpen = true;
  },
};

export const localizationModule: object = {
  getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-GB' }],
};

export const splashScreenModule: object = {
  async preventAutoHideAsync() {
    system.splashScreen = 'visible';
  },
  hide() {
    system.splashScreen = 'hidden';
  },
};

/** A reload replaces the native modules, so the picker's pending result is lost. */
export async function reloadAppAsync(): Promise<void> {
  system.reloadCount += 1;
  pickers.pendingResult = null;
}
