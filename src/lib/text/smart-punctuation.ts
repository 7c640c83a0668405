/** A few keystrokes may arrive as one change. A longer insertion is a paste. */
const MAX_TYPED_LENGTH = 4;

/** Turns the quotes and dashes that iOS has substituted in the change from `previousText` to `text` back into ASCII. */
export function undoSmartPunctuation(previousText: string, text: string): string {
  const commonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && previousText[prefixLength] === text[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  )
    suffixLength++;

  const insertionEnd = text.length - suffixLength;
  if (insertionEnd - prefixLength > MAX_TYPED_LENGTH) return text;
  const typedText = text
    .slice(prefixLength, insertionEnd)
    .replace(/[“”„]|«\u00a0?|\u00a0?»/g, '"')
    .replace(/[‘’‚]/g, "'")
    .replaceAll('—', '--')
    .replaceAll('…', '...');
  return text.slice(0, prefixLength) + typedText + text.slice(insertionEnd);
}
