<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Tarım Ağı</title>
    <meta name="theme-color" content="#047857" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      input {
        text-overflow: ellipsis;
      }
      #root {
        display: flex;
      }
      /* Shown until the app has drawn its first screen. */
      #root:empty {
        align-items: center;
        justify-content: center;
        background: #047857;
      }
      #root:empty::before {
        content: "Tarım Ağı";
        padding-top: 112px;
        background: url("/favicon.svg") top / 96px no-repeat;
        color: #fff;
        font:
          800 26px system-ui,
          sans-serif;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tarım Ağı’nı kullanmak için tarayıcınızda JavaScript’i açın.</noscript>
    <div id="root"></div>
  </body>
</html>
