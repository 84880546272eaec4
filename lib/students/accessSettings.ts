import { array, boolean, number, object, string, type InferType, type NumberSchema } from 'yup';

import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@/constants/limits';

import { DEFAULT_ACCESS_SETTINGS as DEFAULTS } from './accessDefaults';

export const SCAN_MODES = ['off', 'oneSwitch', 'twoSwitches'] as const;
export const BACKGROUNDS = ['standard', 'black', 'white'] as const;
export const HIGHLIGHT_COLOR_NAMES = ['teal', 'yellow', 'red', 'blue', 'pink'] as const;

interface NumericRange {
  min: number;
  max: number;
  step: number;
}

export const ACCESS_RANGES = {
  holdDurationMs: { min: 0, max: 3000, step: 250 },
  repeatIgnoreMs: { min: 0, max: 5000, step: 250 },
  scanIntervalMs: { min: 500, max: 10_000, step: 500 },
  advanceDelayMs: { min: 1200, max: 10_000, step: 400 },
  speechRate: { min: 0.5, max: 1.5, step: 0.25 },
  textScale: { min: MIN_TEXT_SCALE, max: MAX_TEXT_SCALE, step: 0.25 },
} satisfies Record<string, NumericRange>;

function createRangeSchema(range: NumericRange): NumberSchema {
  return number().min(range.min).max(range.max);
}

export const accessSettingsSchema = object({
  isDragEnabled: boolean().default(DEFAULTS.isDragEnabled),
  /** How long a touch must last before it counts. */
  holdDurationMs: createRangeSchema(ACCESS_RANGES.holdDurationMs).default(DEFAULTS.holdDurationMs),
  /** How long input is ignored after an accepted press. */
  repeatIgnoreMs: createRangeSchema(ACCESS_RANGES.repeatIgnoreMs).default(DEFAULTS.repeatIgnoreMs),

  scanMode: string().oneOf(SCAN_MODES).default(DEFAULTS.scanMode),
  scanIntervalMs: createRangeSchema(ACCESS_RANGES.scanIntervalMs).default(DEFAULTS.scanIntervalMs),
  /** `KeyEvent.key` values. Selects with one switch; moves the highlight with two. */
  firstSwitchKeys: array(string().required()).default(DEFAULTS.firstSwitchKeys),
  /** `KeyEvent.key` values. Selects in both scan modes. */
  secondSwitchKeys: array(string().required()).default(DEFAULTS.secondSwitchKeys),
  isScreenSwitchEnabled: boolean().default(DEFAULTS.isScreenSwitchEnabled),
  isScanSpeechEnabled: boolean().default(DEFAULTS.isScanSpeechEnabled),

  advanceMode: string().oneOf(['automatic', 'manual']).default(DEFAULTS.advanceMode),
  advanceDelayMs: createRangeSchema(ACCESS_RANGES.advanceDelayMs).default(DEFAULTS.advanceDelayMs),

  background: string().oneOf(BACKGROUNDS).default(DEFAULTS.background),
  highlightColor: string().oneOf(HIGHLIGHT_COLOR_NAMES).default(DEFAULTS.highlightColor),
  /** These three override the device settings of the same name when present. */
  textScale: createRangeSchema(ACCESS_RANGES.textScale),
  soundOn: boolean(),
  reduceMotion: boolean(),

  voiceId: string(),
  speechRate: createRangeSchema(ACCESS_RANGES.speechRate).default(DEFAULTS.speechRate),
  isCategorySpeechEnabled: boolean().default(DEFAULTS.isCategorySpeechEnabled),
  /** Set manually on desktop, where a browser cannot detect a screen reader. */
  isScreenReaderUser: boolean().default(DEFAULTS.isScreenReaderUser),
});

export type AccessSettings = InferType<typeof accessSettingsSchema>;
