<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Find sport nearby, check in, and earn a point a minute." />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="<%= require('../src/assets/fonts/Poppins-Regular.woff2') %>" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="<%= require('../src/assets/fonts/Poppins-SemiBold.woff2') %>" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="<%= require('../src/assets/fonts/Poppins-Bold.woff2') %>" />
    <title>Turnout</title>
  </head>
  <body>
    <noscript>Turnout needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
