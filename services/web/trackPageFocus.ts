/** Records each page's last focused button. Returns a function that finds it for an element's page. */
export function trackPageFocus(): (pageElement: Element) => HTMLButtonElement | undefined {
  let elementsByPage = new WeakMap<Element, Element>();

  document.addEventListener('focusin', ({ target }) => {
    if (!(target instanceof Element)) return;
    const page = target.closest('main');
    if (page) elementsByPage.set(page, target);
    // A page that is opened from the dock or the sidebar starts at its heading.
    if (target.closest('nav')) elementsByPage = new WeakMap();
  });

  return (pageElement) => {
    const page = pageElement.closest('main');
    const element = page && elementsByPage.get(page);
    if (!(element instanceof HTMLButtonElement)) return undefined;
    const isFocusable = !element.disabled && element.checkVisibility({ visibilityProperty: true });
    return isFocusable ? element : undefined;
  };
}
