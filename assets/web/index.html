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
      /* The time stands alone. A phone's browser opens its picker on a tap anyway. */
      .large-time::-webkit-calendar-picker-indicator {
        display: none;
      }
      .large-time::-webkit-datetime-edit-ampm-field {
        zoom: 0.36;
      }
    </style>
  </head>
  <body>
    <noscript>The preview needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
