<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icons/192.png" />
    <link rel="preload" href="fonts/Inter_400Regular.woff2" as="font" crossorigin />
    <link rel="preload" href="fonts/Inter_700Bold.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Inter_400Regular;
        src: url(fonts/Inter_400Regular.woff2);
        font-display: block;
      }
      @font-face {
        font-family: Inter_700Bold;
        src: url(fonts/Inter_700Bold.woff2);
        font-display: block;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [data-dims]:active {
        opacity: 0.6;
      }
      /* Each theme's page colour, for the moment before the app has loaded. */
      html {
        background: #fbf5ea;
      }
      html[data-theme='calmDark'] {
        background: #14181f;
      }
      html[data-theme='paper'] {
        background: #ffffff;
      }
      html[data-theme='meadow'] {
        background: #f0f6ec;
      }
      html[data-theme='twilight'] {
        background: #1e1530;
      }
    </style>
    <script>
      {
        let theme;
        try {
          theme = JSON.parse(localStorage.getItem('sudoku/settings')).data.theme;
        } catch {
          // No settings can be read, so the theme follows the device.
        }
        theme ??= matchMedia('(prefers-color-scheme: dark)').matches ? 'calmDark' : 'warmLight';
        document.documentElement.dataset.theme = theme;
      }
    </script>
  </head>
  <body>
    <div id="root" role="main"></div>
  </body>
</html>
