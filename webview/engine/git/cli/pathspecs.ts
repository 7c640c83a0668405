import picomatch from 'picomatch/posix';
import { GitError } from '../../../../src/protocol/git-error';
import { getParentPath, isWithin, resolvePath } from '../../../../src/protocol/paths';
import { findRevision } from '../history/revisions';
import type { Repository } from '../repository';
import type { PathFilter } from '../storage/snapshot';
import type { ParsedArguments } from './arguments';

/** With `bash`, a star also matches slashes, as it does in a pathspec. */
const GLOB_OPTIONS = { bash: true, dot: true, nobrace: true, noextglob: true, nonegate: true };

export interface Pathspec {
  text: string;
  /** From the root of the repository. */
  path: string;
  matchesPath: PathFilter;
}

/** Converts a path from the root of the repository to one from `cwd`. */
export function toRelativePath({ rootDirectory }: Repository, cwd: string, path: string): string {
  const absolutePath = `${rootDirectory}/${path}`;
  let prefix = '';
  let directory = cwd;
  for (; !isWithin(absolutePath, directory); directory = getParentPath(directory)) prefix += '../';
  return prefix + absolutePath.slice(directory.length + 1) || './';
}

/** The inverse of `toRelativePath`. */
export function toRepositoryPath({ rootDirectory }: Repository, cwd: string, text: string): string {
  const absolutePath = resolvePath(cwd, text);
  if (!isWithin(absolutePath, rootDirectory)) throw new GitError(`'${text}' is outside the repository.`);
  return absolutePath.slice(rootDirectory.length + 1);
}

export function parsePathspecs(repository: Repository, cwd: string, texts: string[]): Pathspec[] {
  const { workTree } = repository;
  return texts.map((text) => {
    if (text === '' || text.startsWith(':'))
      throw new GitError(`Howdah’s Git does not support the pathspec '${text}'.`);
    const path = toRepositoryPath(repository, cwd, text);
    // A file named "[id].php" stands for itself only.
    const matchesGlob =
      /[*?[]/.test(path) && !workTree.getStatus(path) ? picomatch(path, GLOB_OPTIONS) : undefined;
    return {
      text,
      path,
      matchesPath: (other) => path === '' || isWithin(other, path) || matchesGlob?.(other) === true,
    };
  });
}

/** Without pathspecs, every path is included. */
export function combinePathspecs(pathspecs: Pathspec[]): PathFilter {
  return (path) => pathspecs.length === 0 || pathspecs.some(({ matchesPath }) => matchesPath(path));
}

export function assertPathspecsMatch(pathspecs: Pathspec[], knownPaths: string[]): void {
  const unmatched = pathspecs.find(({ matchesPath }) => !knownPaths.some(matchesPath));
  if (unmatched) throw new GitError(`pathspec '${unmatched.text}' did not match any files`);
}

/** Without "--", the revisions end at the first operand that names none. Each later one must then look like a path. */
export function splitRevisionsAndPaths(
  repository: Repository,
  cwd: string,
  { operands, trailingPaths }: ParsedArguments<never>,
): { revisions: string[]; pathspecs: Pathspec[] } {
  if (trailingPaths)
    return { revisions: operands, pathspecs: parsePathspecs(repository, cwd, trailingPaths) };
  const isRevision = (operand: string): boolean =>
    operand !== '..' &&
    operand
      .replace(/^\^/, '')
      .split(/\.{2,3}/)
      .every((part) => findRevision(repository, part || 'HEAD'));
  const firstPathIndex = operands.findIndex((operand) => !isRevision(operand));
  const revisions = firstPathIndex === -1 ? operands : operands.slice(0, firstPathIndex);
  const pathspecs = parsePathspecs(repository, cwd, operands.slice(revisions.length));

  const trackedPaths = pathspecs.length > 0 ? [...repository.readIndex().files.keys()] : [];
  const unknown = pathspecs.find(
    ({ path, matchesPath }) => !repository.workTree.getStatus(path) && !trackedPaths.some(matchesPath),
  );
  if (unknown)
    throw new GitError(
      `ambiguous argument '${unknown.text}': unknown revision or path not in the working tree.`,
    );
  return { revisions, pathspecs };
}
