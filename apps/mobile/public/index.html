<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1565C0" />
    <meta name="color-scheme" content="light dark" />
    <title>Loadgate</title>
    <link rel="icon" href="/app/icon.png" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* Two tones, to show on any fill, and inside, so that no card clips it. */
      :focus-visible:not(input, textarea, h1) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      h1:focus-visible {
        outline: none;
      }
      #root:empty {
        background: url('/app/icon.png') center / 72px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Loadgate needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
