<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Wake Time Planner</title>
    <style>
      /* Dark before any script has run, so that nothing flashes white. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #05060d;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>The preview needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
