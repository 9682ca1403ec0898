<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Holdfast preview</title>
    <link rel="icon" href="./logo.svg" />
  </head>
  <body>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
