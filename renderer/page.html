<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; worker-src blob:"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scenonaut</title>
    <style>
      body {
        background: #0a0e2a;
      }
      canvas {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <canvas width="640" height="360"></canvas>
    <script></script>
  </body>
</html>
