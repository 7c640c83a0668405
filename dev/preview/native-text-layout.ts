/**
 * Makes Text lay out as on a phone. In a row, a browser shrinks text by default but never below its longest word, and
 * React Native does the opposite. The rule has no specificity, so that each style of the app overrides it.
 */
export function emulateNativeTextLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(':where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }');
  document.adoptedStyleSheets.push(styleSheet);
}
