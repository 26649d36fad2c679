<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Trips, service and spending for your car, bike or auto. Works without network." />
    <meta name="theme-color" data-scheme="light" media="(prefers-color-scheme: light)" content="#f6f4ef" />
    <meta name="theme-color" data-scheme="dark" media="(prefers-color-scheme: dark)" content="#14161a" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch.png" />
    <style>
      html {
        color-scheme: light;
        background: #f6f4ef;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
        background: #14161a;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme='light']) {
          color-scheme: dark;
          background: #14161a;
        }
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* Pulling down would reload the page under a half-typed form. */
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty {
        background: url('/app/icons/192.png') center / 72px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript
      >Pahiya needs JavaScript. <span lang="hi">पहिया के लिए JavaScript चालू करें।</span>
      <span lang="ta">பஹியாவுக்கு JavaScript தேவை.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
