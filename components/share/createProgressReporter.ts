import type { ProgressReporter } from '@/lib/packages/packageContent';

const YIELD_INTERVAL_MS = 200;

/**
 * Returns a reporter that rejects once `signal` is aborted. It yields to the event loop at
 * intervals: file access on phones is synchronous, so nothing else lets a frame or Stop through.
 */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let lastYieldTimeMs = Date.now();
  return async (fraction) => {
    if (!signal.aborted && Date.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTimeMs = Date.now();
    }
    if (signal.aborted) throw new Error(`Task aborted at fraction ${fraction}`);
  };
}
