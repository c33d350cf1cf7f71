<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/192.png" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #030a17;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* The keyboard's place. It is drawn inside a control, since lists and cards clip their edges. */
      :focus-visible:not(input, textarea) {
        outline: 2px solid #fff !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #0057ff !important;
      }
    </style>
  </head>
  <body>
    <noscript>Railside needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
