import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Waits until fonts and images have loaded, transitions have ended and the DOM is unchanged. */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let previousHtml = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      const isLoading =
        document.fonts.status === 'loading' ||
        [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
      stableFrameCount =
        isLoading || isAnimating || html !== previousHtml ? 0 : stableFrameCount + 1;
      previousHtml = html;
    }
  }, STABLE_FRAME_COUNT);
}
