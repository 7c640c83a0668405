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
      body {
        display: flex;
        flex-direction: column;
      }
      .dark {
        color-scheme: dark;
      }
      .empty {
        visibility: hidden;
      }
      .key-row {
        display: none;
        flex: none;
        height: 46px;
        padding: 2px;
        contain: strict;
        border-top: 1px solid var(--border);
        background: var(--surface);
        -webkit-user-select: none;
        user-select: none;
        -webkit-touch-callout: none;
      }
      .cm-editor:focus-within:not(.cm-readOnly, .cm-input) + .key-row {
        display: flex;
      }
      .scrolling-keys {
        display: flex;
        flex: 1;
        overflow-x: auto;
        margin-right: 2px;
        border-right: 1px solid var(--border);
        scrollbar-width: none;
      }
      .scrolling-keys::-webkit-scrollbar {
        display: none;
      }
      .key {
        position: relative;
        flex: none;
        min-width: 44px;
        height: 46px;
        padding: 0 8px;
        border: 2px solid transparent;
        border-radius: 8px;
        background: var(--surfaceRaised) padding-box;
        color: var(--textPrimary);
        font:
          16px 'JetBrains Mono',
          monospace;
        font-variant-ligatures: none;
        touch-action: pan-x;
      }
      .key:active,
      .key[aria-pressed='true'] {
        background-color: var(--accentFill);
        color: var(--textOnAccent);
      }
      .key[data-alternate]::after {
        content: attr(data-alternate);
        position: absolute;
        top: 1px;
        right: 4px;
        color: var(--textTertiary);
        font-size: 9px;
      }
      .key svg {
        width: 20px;
        vertical-align: middle;
        fill: none;
        stroke: currentColor;
        stroke-width: 1.75;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      .word-key {
        font-size: 12px;
      }
      .caret-pad {
        touch-action: none;
      }
    </style>
  </head>
  <body class="empty">
    <script src="editor-page.js"></script>
  </body>
</html>
