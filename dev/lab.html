<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icons/icon-192.png" />
    <title>Sametick lab</title>
    <style>
      .lab {
        display: flex;
        flex: 1;
        gap: 16px;
        justify-content: safe center;
        padding: 16px;
        overflow: auto;
        font:
          14px Inter-Regular,
          sans-serif;
      }
      .lab section {
        display: flex;
        flex: 0 0 380px;
        flex-direction: column;
        gap: 8px;
      }
      .lab label {
        display: flex;
        justify-content: space-between;
      }
      .lab iframe {
        flex: 1;
        border: 1px solid GrayText;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
