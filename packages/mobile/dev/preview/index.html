<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Courlis preview</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #060809;
        color-scheme: dark;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
    </style>
  </head>
  <body data-api-url="API_URL">
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
