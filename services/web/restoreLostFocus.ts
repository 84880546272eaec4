const FOCUS_TARGET_SELECTOR = 'h1[tabindex], button:enabled';

function findFocusTarget(ancestors: readonly EventTarget[]): HTMLElement | undefined {
  for (const ancestor of ancestors) {
    if (!(ancestor instanceof HTMLElement) || !ancestor.isConnected) continue;
    const selector = ancestor === document.body ? 'h1[tabindex]' : FOCUS_TARGET_SELECTOR;
    const target = [...ancestor.querySelectorAll<HTMLElement>(selector)].find((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
    if (target) return target;
  }
  return undefined;
}

/**
 * When the focused control is removed, a browser focuses the body and a screen reader loses its
 * position. This moves the focus to the nearest remaining button or page heading instead.
 */
export function restoreLostFocus(): void {
  let focusPath: EventTarget[] = [];
  document.addEventListener('focusin', (event) => {
    focusPath = event.composedPath();
  });

  function isFocusLost(): boolean {
    const [element] = focusPath;
    return (
      element instanceof Node && !element.isConnected && document.activeElement === document.body
    );
  }

  // Waiting a frame lets a new screen or dialog set the focus itself.
  new MutationObserver(() => {
    if (!isFocusLost()) return;
    requestAnimationFrame(() => {
      if (isFocusLost()) findFocusTarget(focusPath.splice(0))?.focus({ preventScroll: true });
    });
  }).observe(document.body, { childList: true, subtree: true });
}
