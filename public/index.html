<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Fast Refresh needs unsafe-eval. The production build narrows it to wasm-unsafe-eval. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; script-src 'self' 'unsafe-eval'; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F3F5F6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f3f5f6;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000000;
        }
      }
      #root {
        display: flex;
      }
      /*
       * The app's theme can differ from the system's, so one colour has 3:1 contrast on the
       * backgrounds of both. `html` raises the specificity above react-native-web's resets.
       */
      html :focus-visible:not([tabindex='-1']) {
        outline: 3px solid #2b7fe0;
        outline-offset: -1px;
      }
      /* Headings and cards receive focus only so that a screen reader announces them. */
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Cubby Sort.</noscript>
    <div id="root"></div>
  </body>
</html>
