<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#08523f" />
    <link rel="icon" type="image/svg+xml" href="/src/assets/logo.svg" />
    <title>Gradebench</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Turn on JavaScript to use the Gradebench portal.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
