export const DURATION_MS = { press: 150, fade: 220, sheet: 350, cardIntoTarget: 320 } as const;

export const PRESSED_SCALE = 0.97;

/** Work that ends sooner than this shows no spinner. */
export const SPINNER_DELAY_MS = 300;
