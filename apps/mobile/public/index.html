<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F8FC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A1F3C" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script defer src="/app/register.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The app scrolls its own views. */
      body {
        overflow: hidden;
        background: light-dark(#f5f8fc, #0a1f3c);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Smart Lock needs JavaScript. Turn it on for this site, and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
