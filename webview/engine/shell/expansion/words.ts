import type { CommandExpansionPart, HereDoc, Word, WordPart } from 'unbash';
import { CommandError, FatalError, UnsupportedSyntaxError } from '../errors';
import { captureOutput } from '../execution/subshells';
import { decodeText } from '../io/text-codec';
import type { Shell } from '../shell';
import { evaluateArithmetic } from './arithmetic';
import { expandBraces } from './braces';
import { type Fragment, joinFragments, splitFields, toPattern } from './fields';
import { expandParameter } from './parameters';
import { findMatchingPaths } from './pathnames';
import { hasWildcard } from './patterns';

/** Applies every expansion, as for the arguments of a command. */
export async function expandToFields(shell: Shell, words: readonly Word[]): Promise<string[]> {
  const fieldLists: string[][] = [];
  for (const word of words.flatMap(expandBraces)) {
    for (const field of splitFields(await expandWord(shell, word), shell.fieldSeparators)) {
      const pattern = toPattern(field);
      const paths =
        hasWildcard(pattern) && !shell.options.has('noglob') ? findMatchingPaths(shell, pattern) : [];
      fieldLists.push(paths.length > 0 ? paths : [joinFragments(field)]);
    }
  }
  return fieldLists.flat();
}

/** Neither splits fields nor matches paths, as for the value of an assignment. */
export async function expandToText(shell: Shell, word: Word): Promise<string> {
  return joinFragments(await expandWord(shell, word));
}

export async function expandToPattern(shell: Shell, word: Word): Promise<string> {
  return toPattern(await expandWord(shell, word));
}

export async function expandHereDocument(
  shell: Shell,
  { operator, delimiter, body }: HereDoc,
): Promise<string> {
  let { text } = body;
  if (body.parts) text = joinFragments(await expandParts(shell, body.parts, true));
  else if (!delimiter?.quoted) text = text.replace(/\\(?:\n|([$`\\]))/g, '$1');
  return operator === '<<-' ? text.replace(/^\t+/gm, '') : text;
}

export async function expandWord(shell: Shell, word: Word, isQuoted: boolean = false): Promise<Fragment[]> {
  const { pos, end, text, value } = word;
  const parts = word.parts ?? [{ type: 'Literal', pos, end, text, value }];
  const fragments = await expandParts(shell, parts, isQuoted);
  const [first, ...others] = fragments;
  if (!first || isQuoted || !/^~(\/|$)/.test(text)) return fragments;
  return [
    { text: shell.getValue('HOME') ?? '~', origin: 'quoted' },
    { ...first, text: first.text.slice(1) },
    ...others,
  ];
}

async function expandParts(shell: Shell, parts: readonly WordPart[], isQuoted: boolean): Promise<Fragment[]> {
  const fragmentLists: Fragment[][] = [];
  for (const part of parts) fragmentLists.push(await expandPart(shell, part, isQuoted));
  return fragmentLists.flat();
}

async function expandPart(shell: Shell, part: WordPart, isQuoted: boolean): Promise<Fragment[]> {
  const origin = isQuoted ? 'quoted' : 'expansion';
  switch (part.type) {
    case 'Literal':
      return isQuoted ? [{ text: part.value, origin }] : splitAtEscapes(part.text);
    case 'SingleQuoted':
    case 'AnsiCQuoted':
      return [{ text: part.value, origin: 'quoted' }];
    case 'DoubleQuoted':
    case 'LocaleString':
      return expandParts(shell, part.parts, true);
    case 'Glob':
    case 'BraceExpansion': {
      const toFragment = (text: string): Fragment => ({ text, origin: isQuoted ? 'quoted' : 'literal' });
      if (!part.parts) return [toFragment(part.text)];
      const members = await expandParts(shell, part.parts, isQuoted);
      return [toFragment(part.text.charAt(0)), ...members, toFragment(part.text.slice(-1))];
    }
    case 'SimpleExpansion':
      return expandParameter(shell, { text: part.text, parameter: part.text.slice(1) }, isQuoted);
    case 'ParameterExpansion':
      return expandParameter(shell, part, isQuoted);
    case 'ArithmeticExpansion':
      return [{ text: String(await evaluateArithmetic(shell, part.expression)), origin }];
    case 'CommandExpansion':
      return [{ text: await substituteCommand(shell, part), origin }];
    case 'ExtendedGlob':
    case 'ProcessSubstitution':
      throw new UnsupportedSyntaxError(part.text);
  }
}

function splitAtEscapes(source: string): Fragment[] {
  return (source.match(/\\.?|[^\\]+/gsu) ?? [])
    .filter((token) => token !== '\\\n')
    .map((token) =>
      /^\\./su.test(token) ? { text: token.slice(1), origin: 'quoted' } : { text: token, origin: 'literal' },
    );
}

async function substituteCommand(shell: Shell, { script, text }: CommandExpansionPart): Promise<string> {
  const subshell = shell.fork();
  subshell.options.delete('errexit');
  const [, fileRedirection] = /^\$\(\s*(<\s*[^\s<]+)\s*\)$/.exec(text) ?? [];
  const runBody = (): Promise<number> =>
    fileRedirection
      ? subshell.runSource(`cat ${fileRedirection}`)
      : shell.process.executor.runStatements(subshell, script?.commands ?? []);
  try {
    const { output, exitCode } = await captureOutput(subshell, runBody);
    shell.substitutionExitCode = exitCode;
    return decodeText(output)
      .replaceAll('\0', '')
      .replace(/(?<!\n)\n+$/, '');
  } catch (error) {
    throw error instanceof CommandError ? new FatalError(`${text}: ${error.message}`) : error;
  }
}
