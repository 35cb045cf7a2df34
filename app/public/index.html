<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Waystamp</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* The theme's background, painted before the bundle runs. */
      body {
        overflow: hidden;
        background: light-dark(#efeee9, #0b0b0a);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :where(button) {
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        font: inherit;
        text-align: start;
        touch-action: manipulation;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--color);
        outline-offset: 2px;
      }
      :where(input, textarea, div):focus-visible {
        outline-offset: -2px;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: var(--danger);
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Waystamp needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
