interface FocusRecord {
  element: Element;
  /** A list recycles its elements, so only an unchanged name identifies the same control. */
  accessibleName: string | null;
}

/** Returns a function that finds the button which last had the focus on the page of `heading`. */
export function trackPageFocus(): (heading: Element) => HTMLButtonElement | undefined {
  let recordsByPage = new WeakMap<Element, FocusRecord>();

  document.addEventListener('focusin', ({ target }) => {
    if (!(target instanceof Element)) return;
    const page = target.closest('main');
    if (page) recordsByPage.set(page, { element: target, accessibleName: target.ariaLabel });
    // A page that is opened from the dock or the sidebar starts at its heading.
    if (target.closest('nav')) recordsByPage = new WeakMap();
  });

  return (heading) => {
    const page = heading.closest('main');
    const record = page && recordsByPage.get(page);
    if (!record) return undefined;
    const { element, accessibleName } = record;
    const canRestore =
      element instanceof HTMLButtonElement &&
      element.ariaLabel === accessibleName &&
      !element.disabled &&
      element.checkVisibility({ visibilityProperty: true });
    return canRestore ? element : undefined;
  };
}
