import { CommandError } from '../errors';
import { replaceOccurrences } from '../expansion/posix-regexp';

/** Returns undefined when it has replaced nothing. */
export type Substitution = (text: string) => string | undefined;

const GROUP_REFERENCE = /^\\\d$/;

/** `flags` are those of the `s` command. */
export function createSubstitution(
  getMatcher: () => RegExp,
  replacement: string,
  flags: string,
): Substitution {
  const tokens = replacement.match(/\\.|&|[^\\&]+/gsu) ?? [];
  const groupCount = (new RegExp(`${getMatcher().source}|`, 'su').exec('')?.length ?? 1) - 1;
  const invalidToken = tokens.find((token) => GROUP_REFERENCE.test(token) && Number(token[1]) > groupCount);
  if (invalidToken) throw new CommandError(`invalid reference ${invalidToken} in the replacement`);
  const firstOccurrence = Number(/\d+/.exec(flags)?.[0] ?? 1);
  const lastOccurrence = flags.includes('g') ? Infinity : firstOccurrence;

  return (text) => {
    const { result, replacementCount } = replaceOccurrences(
      text,
      getMatcher(),
      [firstOccurrence, lastOccurrence],
      (match) => expandReplacement(tokens, match),
    );
    return replacementCount > 0 ? result : undefined;
  };
}

/** The `y` command. */
export function createTransliteration(source: string, target: string): Substitution {
  const [sourceCharacters = [], targetCharacters = []] = [source, target].map((text) => [
    ...text.replaceAll('\\\\', '\\'),
  ]);
  if (sourceCharacters.length !== targetCharacters.length)
    throw new CommandError('the strings of the y command differ in length');
  return (text) =>
    Array.from(text, (character) => targetCharacters[sourceCharacters.indexOf(character)] ?? character).join(
      '',
    );
}

/** `\U` and `\L` change the case up to `\E`, and `\u` and `\l` that of the next character. */
function expandReplacement(tokens: string[], match: RegExpMatchArray): string {
  let result = '';
  let caseToken = '';
  let nextCharacterCaseToken = '';
  for (const token of tokens) {
    if (/^\\[ULE]$/.test(token)) {
      caseToken = token;
    } else if (/^\\[ul]$/.test(token)) {
      nextCharacterCaseToken = token.toUpperCase();
    } else {
      const text = applyCase(expandToken(token, match), caseToken);
      result += applyCase(text.charAt(0), nextCharacterCaseToken) + text.slice(1);
      if (text !== '') nextCharacterCaseToken = '';
    }
  }
  return result;
}

function expandToken(token: string, match: RegExpMatchArray): string {
  if (token === '&') return match[0];
  return GROUP_REFERENCE.test(token) ? (match[Number(token[1])] ?? '') : token.replace('\\', '');
}

function applyCase(text: string, caseToken: string): string {
  if (caseToken === '\\U') return text.toUpperCase();
  return caseToken === '\\L' ? text.toLowerCase() : text;
}
