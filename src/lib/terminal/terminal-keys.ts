export type NavigationKey = 'Tab' | 'ArrowLeft' | 'ArrowDown' | 'ArrowUp' | 'ArrowRight';

const BACKSPACE_SEQUENCE = '\x7f';

/** What a program gets for each key while the terminal is not line buffered. */
export const KEY_SEQUENCES: Record<NavigationKey | 'Backspace', string> = {
  Tab: '\t',
  ArrowUp: '\x1b[A',
  ArrowDown: '\x1b[B',
  ArrowRight: '\x1b[C',
  ArrowLeft: '\x1b[D',
  Backspace: BACKSPACE_SEQUENCE,
};

const CONTROL_CODE_MASK = 0x1f;

export function toControlCharacter(letter: string): string {
  return String.fromCharCode(letter.charCodeAt(0) & CONTROL_CODE_MASK);
}

/** A soft keyboard reports text, not keys. Returns the keys that turn `previousText` into `text`. */
export function toKeystrokes(previousText: string, text: string): string {
  const [previousCharacters, characters] = [[...previousText], [...text]];
  const differenceIndex = previousCharacters.findIndex((character, index) => character !== characters[index]);
  const keptCount = differenceIndex < 0 ? previousCharacters.length : differenceIndex;
  return (
    BACKSPACE_SEQUENCE.repeat(previousCharacters.length - keptCount) + characters.slice(keptCount).join('')
  );
}
