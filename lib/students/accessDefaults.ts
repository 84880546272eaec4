/** Kept apart from the schema so that Student Home does not load yup. */
export const DEFAULT_ACCESS_SETTINGS = {
  isDragEnabled: true,
  holdDurationMs: 0,
  repeatIgnoreMs: 0,
  scanMode: 'off' as const,
  scanIntervalMs: 2000,
  firstSwitchKeys: ['Space', '1'],
  secondSwitchKeys: ['Enter', '3'],
  isScreenSwitchEnabled: false,
  isScanSpeechEnabled: false,
  advanceMode: 'automatic' as const,
  advanceDelayMs: 1200,
  background: 'standard' as const,
  highlightColor: 'teal' as const,
  speechRate: 1,
  isCategorySpeechEnabled: false,
  isScreenReaderUser: false,
};
