let warnSpy: jest.SpyInstance | undefined;

afterEach(() => warnSpy?.mockRestore());

/** Records calls to `console.warn`, instead of printing them, until the test ends. */
export function captureWarnings(): jest.SpyInstance {
  warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  return warnSpy;
}
