<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorstep homeowner console</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/index.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body></body>
</html>
