<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#08523f" />
    <link rel="icon" type="image/svg+xml" href="/src/assets/logo.svg" />
    <link rel="stylesheet" href="/src/pair/pair.css" />
    <title>Pair this device · Gradebench</title>
  </head>
  <body>
    <header>
      <img src="/src/assets/logo.svg" alt="" width="72" height="72" />
      <h1>Gradebench</h1>
      <p>Guided checks for the trade-in counter</p>
    </header>
    <main>
      <section id="valid-link" hidden>
        <h2>Pair this device</h2>
        <p>The app fills in this code for you.</p>
        <div id="code" class="code" translate="no"></div>
        <a id="app-link" class="button primary">Open Gradebench</a>
      </section>
      <section id="invalid-link" hidden>
        <h2>This link has no pairing code</h2>
        <p>Choose “Pair a device” on the store’s Counter page, then scan the new QR code.</p>
      </section>
      <noscript>Open Gradebench and type the code shown on the store’s Counter page.</noscript>
      <section class="install">
        <p id="install-hint">No app on this device? Ask the store for help.</p>
        <a id="ios-link" class="button" hidden>Install for iPhone</a>
        <a id="android-link" class="button" hidden>Install for Android</a>
      </section>
    </main>
    <script type="module" src="/src/pair/main.ts"></script>
  </body>
</html>
