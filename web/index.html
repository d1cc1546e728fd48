<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="One timer, the same on every screen. No account needed."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2563EB" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/icon-maskable-512.png" />
    <title>Sametick</title>
  </head>
  <body>
    <main id="root"></main>
    <noscript>Sametick needs JavaScript to run a timer.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
