import type { Printer } from '../printer';

function createHiddenFrame(): HTMLIFrameElement {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.ariaHidden = 'true';
  // Firefox prints nothing from a frame with `display: none`.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return frame;
}

/** The load event fires once the document's images have loaded. */
async function loadHtml(frame: HTMLIFrameElement, html: string): Promise<Window> {
  await new Promise((resolve) => {
    frame.onload = resolve;
    frame.srcdoc = html;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The print frame has no window');
  return frame.contentWindow;
}

/** expo-print's web implementation ignores the HTML and prints the app's own page. */
export function createPrinter(): Printer {
  let frame: HTMLIFrameElement | undefined;
  return {
    async printDocument({ html }) {
      // A frame stays until the next call, because `print` does not block in every browser.
      frame?.remove();
      frame = createHiddenFrame();
      const frameWindow = await loadHtml(frame, html);
      frameWindow.print();
    },
  };
}
