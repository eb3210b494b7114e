<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0B1F4B" />
    <meta name="apple-mobile-web-app-title" content="Lawn Office" />
    <link rel="icon" href="/icons/office/any-192.png" />
    <link rel="apple-touch-icon" href="/icons/office/apple-180.png" />
    <title>Office · Lawn Care Crew</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
