<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Walk Tracking Map</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/vendor/maplibre-gl.css" />
    <link rel="stylesheet" href="/styles/page.css" />
    <link rel="stylesheet" href="/styles/phone.css" />
    <link rel="stylesheet" href="/styles/panel.css" />
    <link rel="stylesheet" href="/styles/controls.css" />
    <link rel="stylesheet" href="/styles/map.css" />
  </head>
  <body>
    <main id="phone">
      <div id="root"></div>
      <div id="system"></div>
    </main>
    <div id="panel"></div>
    <div id="curtain" role="status" aria-busy="true">
      <img src="/mark.svg" alt="" width="88" height="88" />
      <h1>Walk Tracking Map</h1>
      <p>Building the app. The first time takes about a minute.</p>
    </div>
  </body>
</html>
