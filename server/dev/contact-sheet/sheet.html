<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Contact sheet</title>
    <link rel="stylesheet" href="sheet.css" />
    <script src="measure-layout.js"></script>
  </head>
  <body></body>
</html>
