<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Seenroom</title>
    <link rel="icon" href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'><text y='14' fill='%239ff0dc'>★</text></svg>" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone">
      <div id="app"></div>
      <div id="system"></div>
    </main>
    <aside id="panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
