<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Houselights workbench</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="./workbench/main.tsx"></script>
  </body>
</html>
