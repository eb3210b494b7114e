<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B1F4B" />
    <meta name="apple-mobile-web-app-title" content="Lawn Crew" />
    <link rel="icon" href="/icons/any-192.png" />
    <link rel="apple-touch-icon" href="/icons/apple-180.png" />
    <title>Lawn Care Crew</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* A pull at the top of a list must not reload the app. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        max-width: 520px;
        margin: auto;
        font-family: system-ui, sans-serif;
      }
      #root > p {
        margin: auto 16px;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
