<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Geyser Activity Tracker</title>
    <meta
      name="theme-color"
      content="#3fb9f2"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#0b3a52"
      media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      @font-face {
        font-family: Barlow-Regular;
        src: url(/fonts/Barlow-Regular.ttf);
        font-weight: 100 900;
      }
      @font-face {
        font-family: Barlow-SemiBold;
        src: url(/fonts/Barlow-SemiBold.ttf);
        font-weight: 100 900;
      }
      @font-face {
        font-family: Barlow-Bold;
        src: url(/fonts/Barlow-Bold.ttf);
        font-weight: 100 900;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The navigators take covered screens out of the layout. This hides them as fully, and keeps it. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
          opacity: 0;
          pointer-events: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #090909;
          color: #f2f6f8;
        }
      }
    </style>
    <script src="/offline.js" defer></script>
  </head>
  <body>
    <noscript>Geyser Activity Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
