export type DeferredScreens = typeof import('./deferredScreens');

// A phone has a single bundle, so its screens are available synchronously. Babel inlines EXPO_OS,
// which removes the `require` from the desktop build.
let loadedScreens: DeferredScreens | undefined =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import` cannot be conditional.
  process.env.EXPO_OS === 'web' ? undefined : require('./deferredScreens');

export function getLoadedScreens(): DeferredScreens | undefined {
  return loadedScreens;
}

export async function loadDeferredScreens(): Promise<DeferredScreens> {
  loadedScreens ??= await import('./deferredScreens');
  return loadedScreens;
}
