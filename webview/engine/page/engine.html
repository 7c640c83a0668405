<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; connect-src 'self' http://127.0.0.1:*"
    />
    <title>Howdah engine</title>
  </head>
  <body>
    <script src="engine-page.js"></script>
  </body>
</html>
