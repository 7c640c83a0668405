import { isVolumePath, resolvePath } from '../../protocol/paths';
import { BUILTIN_NAMES, type ShellState, SYSTEM_COMMAND_NAMES } from '../../protocol/shell';
import { ignoreFileError } from '../files/errors';
import type { Volume } from '../files/volume';
import { VENDOR_BIN_DIRECTORY } from './terminal-environment';

export interface CompletionCandidate {
  label: string;
  /** The text before the caret once this candidate is chosen. */
  completedText: string;
}

export interface Completion {
  /** The text before the caret, extended as far as all candidates agree. */
  completedText: string;
  candidates: CompletionCandidate[];
}

type DirectoryReader = Pick<Volume, 'listDirectory'>;

/** A word, whose last quote may still be open. */
const WORD = /(?:\\.|'[^']*'?|"[^"]*"?|[^\s|&;<>()])+/g;
const QUOTED_PART = /\\(.)|'([^']*)'?|"([^"]*)"?/g;
/** An operator or the start of the line, followed only by keywords and assignments. */
const COMMAND_POSITION =
  /(?:^|[|&;(])\s*(?:(?:do|else|env|exec|if|then|time|which|while|xargs|\w+=\S*)\s+)*$/;
const DIRECTORY_POSITION = /(?:^|[|&;(])\s*cd\s+$/;

/** Completes the command name or the path at the end of `text`. */
export async function completeWord(
  text: string,
  { cwd, aliases }: Pick<ShellState, 'cwd' | 'aliases'>,
  volume: DirectoryReader,
): Promise<Completion> {
  const lastWord = [...text.matchAll(WORD)].find((match) => match.index + match[0].length === text.length);
  // In `--configuration=phpunit.xml`, the path starts after the equals sign.
  const wordSource = (lastWord?.[0] ?? '').replace(/^[\w-]+=/, '');
  const textBefore = text.slice(0, text.length - wordSource.length);
  const word = wordSource.replace(QUOTED_PART, '$1$2$3');
  const directoryPrefix = word.slice(0, word.lastIndexOf('/') + 1);
  const namePrefix = word.slice(directoryPrefix.length);

  const allNames =
    directoryPrefix === '' && COMMAND_POSITION.test(textBefore)
      ? [
          ...BUILTIN_NAMES,
          ...SYSTEM_COMMAND_NAMES,
          ...aliases.map(([name]) => name),
          ...(await listNames(volume, VENDOR_BIN_DIRECTORY)),
        ]
      : await listNames(volume, resolvePath(cwd, directoryPrefix));
  const needsDirectory = DIRECTORY_POSITION.test(textBefore);
  const names = [...new Set(allNames)]
    .filter((name) => (namePrefix === '' ? !name.startsWith('.') : name.startsWith(namePrefix)))
    .filter((name) => !needsDirectory || name.endsWith('/'))
    .sort();

  const insertName = (name: string): string => textBefore + escapeWord(directoryPrefix + name);
  const candidates = names.map((name) => ({
    label: name,
    completedText: insertName(name) + (name.endsWith('/') ? '' : ' '),
  }));
  const completedText =
    names.length > 1 ? insertName(findCommonPrefix(names)) : (candidates[0]?.completedText ?? text);
  return { completedText, candidates };
}

/** The name of a directory ends in a slash. */
async function listNames(volume: DirectoryReader, directoryPath: string): Promise<string[]> {
  const listing = isVolumePath(directoryPath)
    ? await volume.listDirectory(directoryPath).catch(ignoreFileError)
    : undefined;
  return listing?.entries.map(([name, { type }]) => (type === 'directory' ? `${name}/` : name)) ?? [];
}

function findCommonPrefix(sortedNames: string[]): string {
  const [first, last] = [[...(sortedNames[0] ?? '')], [...(sortedNames.at(-1) ?? '')]];
  const differenceIndex = first.findIndex((character, index) => character !== last[index]);
  return (differenceIndex < 0 ? first : first.slice(0, differenceIndex)).join('');
}

function escapeWord(text: string): string {
  return text.replace(/[\s\\'"`$&|;<>()*?[\]{}#~!]/g, '\\$&');
}
