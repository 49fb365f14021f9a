<!DOCTYPE html>
<html lang="sv">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B35C7" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Bokfört</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: light-dark(#0b35c7, #1638b8); -webkit-font-smoothing: antialiased; }
      #root { display: flex; flex: 1; }
      /* Two tones, so that the ring shows on cobalt too. A field draws its own. */
      body :focus-visible { outline: 3px solid light-dark(#0c1330, #ffffff); outline-offset: -1px; box-shadow: inset 0 0 0 3px light-dark(#ffffff, #0b1020); }
      body :is(input, textarea):focus-visible { outline: none; box-shadow: none; }
    </style>
  </head>
  <body>
    <noscript>Bokfört behöver JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
