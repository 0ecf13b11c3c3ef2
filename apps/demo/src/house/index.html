<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Virtual house · Smart Lock</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="house.css" />
    <script defer src="house.js"></script>
  </head>
  <body>
    <div id="house"></div>
  </body>
</html>
