/** Settles with `promise`, or resolves after `timeoutMs` if that comes first. */
export function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
