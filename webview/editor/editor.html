<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; style-src 'unsafe-inline'; img-src data:"
    />
    <title>Code editor</title>
    <style>
      @font-face {
        font-family: 'JetBrains Mono';
        src: url('editor-font.ttf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: var(--background, transparent);
        -webkit-text-size-adjust: none;
        -webkit-tap-highlight-color: transparent;
      }
      .dark {
        color-scheme: dark;
      }
      .empty {
        visibility: hidden;
      }
    </style>
  </head>
  <body class="empty">
    <script src="editor-page.js"></script>
  </body>
</html>
