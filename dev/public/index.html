<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tuckaway</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Fields draw their own focus ring, as they do on a phone. */
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
    <!-- expo-sqlite's web build lacks FTS5, and Metro cannot bundle this one. -->
    <script src="/sqlite/sqlite3.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
