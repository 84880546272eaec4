/** Each starts an unused renderer process in every new context, for over a second of CPU time. */
const PRELOAD_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** A second --disable-features replaces Playwright's own, so the entries that apply are repeated. */
const FEATURES_DISABLED_BY_PLAYWRIGHT = [
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These use the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  `--disable-features=${[...PRELOAD_FEATURES, ...FEATURES_DISABLED_BY_PLAYWRIGHT].join(',')}`,
];
