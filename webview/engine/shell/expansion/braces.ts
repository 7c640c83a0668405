import type { BraceExpansionPart, Word } from 'unbash';
import { FatalError } from '../errors';
import { parseWords } from '../parse-source';

const MAX_WORD_COUNT = 100_000;
const NUMBER_SEQUENCE = /^\{(-?\d+)\.\.(-?\d+)(?:\.\.-?(\d+))?\}$/;
const LETTER_SEQUENCE = /^\{(?:([a-z])\.\.([a-z])|([A-Z])\.\.([A-Z]))\}$/;

/** Expands `{a,b}` and `{1..3}`. As in bash, this works on source text, before every other expansion. */
export function expandBraces(word: Word): Word[] {
  const words: Word[] = [];
  for (const expandedWord of generateWords(word)) assertWordCount(words.push(expandedWord));
  return words;
}

function* generateWords(word: Word): Generator<Word> {
  const parts = word.parts ?? [];
  for (const part of parts) {
    const alternatives = part.type === 'BraceExpansion' ? listAlternatives(part) : undefined;
    if (!alternatives) continue;
    for (const alternative of alternatives) {
      const text = parts.map((other) => (other === part ? alternative : other.text)).join('');
      for (const parsedWord of parseWords(text)) yield* generateWords(parsedWord);
    }
    return;
  }
  yield word;
}

function listAlternatives(part: BraceExpansionPart): string[] | undefined {
  const [, first, last, step] = NUMBER_SEQUENCE.exec(part.text) ?? [];
  if (first && last) {
    const width = /^0\d/.test(first) || /^0\d/.test(last) ? Math.max(first.length, last.length) : 0;
    const numbers = createRange(Number(first), Number(last), Number(step) || 1);
    return numbers.map((number) => String(number).padStart(width, '0'));
  }
  const [firstLetter, lastLetter] = LETTER_SEQUENCE.exec(part.text)?.slice(1).filter(Boolean) ?? [];
  if (firstLetter && lastLetter) {
    return createRange(firstLetter.charCodeAt(0), lastLetter.charCodeAt(0), 1).map((code) =>
      String.fromCharCode(code),
    );
  }
  const alternatives = splitAtCommas(part);
  return alternatives.length > 1 ? alternatives : undefined;
}

function createRange(first: number, last: number, step: number): number[] {
  const length = Math.floor(Math.abs(last - first) / step) + 1;
  assertWordCount(length);
  return Array.from({ length }, (_, index) => first + Math.sign(last - first) * step * index);
}

function splitAtCommas({ parts, text }: BraceExpansionPart): string[] {
  const tokens = (parts ?? [{ type: 'Literal', text: text.slice(1, -1) }]).flatMap((part) =>
    part.type === 'Literal' ? (part.text.match(/\\?./gs) ?? []) : [part.text],
  );
  const alternatives = [''];
  let depth = 0;
  for (const token of tokens) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    alternatives.push(token === ',' && depth === 0 ? '' : `${alternatives.pop()}${token}`);
  }
  return alternatives;
}

function assertWordCount(wordCount: number): void {
  if (wordCount > MAX_WORD_COUNT) throw new FatalError(`braces expand to more than ${MAX_WORD_COUNT} words`);
}
