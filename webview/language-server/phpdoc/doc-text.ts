const INLINE_TAG_PATTERN = /\{@(\w+)\s*([^}]*)\}/g;
/** A line break that only wraps a sentence. One after code or before a list item stays. */
const WRAPPING_LINE_BREAK = /(?<=[^\n;{}:`])\n(?![\n*`$}-]|\d+\.)/g;

/** Joins the wrapped lines of PHPDoc prose. Markup stays as it was written: clients show the result as text. */
export function formatDocText(text: string): string {
  return text
    .replace(INLINE_TAG_PATTERN, '$2')
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(WRAPPING_LINE_BREAK, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns the first sentence of the result of `formatDocText`. */
export function getSummary(description: string): string {
  return description.split(/(?<=\.)\s+(?=[A-Z])|\n/, 1)[0] ?? '';
}
