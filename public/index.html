<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#0B0C0F" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#F4F4F1" media="(prefers-color-scheme: light)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Histamine Intolerance Journal</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f4f1, #0b0c0f);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
