<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Bare button</title>
    <script type="module" src="../bench/page/bareButton.tsx"></script>
  </head>
  <body></body>
</html>
