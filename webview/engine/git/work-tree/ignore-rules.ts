import createMatcher, { type Ignore } from 'ignore';
import { getParentPath, HOME_DIRECTORY, resolvePath } from '../../../../src/protocol/paths';
import type { Repository } from '../repository';
import { readTextFile } from '../storage/git-files';

/** Without `allowRelativePaths`, the matcher throws on a file named "...". */
const MATCHER_OPTIONS = { ignorecase: false, allowRelativePaths: true };
const DEFAULT_EXCLUDES_PATH = '~/.config/git/ignore';

/** The gitignore rules of a work tree. A directory's file is read only when a path within it is tested. */
export class IgnoreRules {
  private readonly matchersByDirectory = new Map<string, Ignore>();

  constructor(private readonly repository: Repository) {}

  isIgnored(path: string, isDirectory: boolean): boolean {
    return this.getMatcher(getParentPath(path)).ignores(isDirectory ? `${path}/` : path);
  }

  private getMatcher(directory: string): Ignore {
    const matcher = this.matchersByDirectory.get(directory) ?? this.buildMatcher(directory);
    this.matchersByDirectory.set(directory, matcher);
    return matcher;
  }

  private buildMatcher(directory: string): Ignore {
    const { config, files, rootDirectory, workTree } = this.repository;
    if (directory === '') {
      const globalPath = (config.get('core.excludesfile') ?? DEFAULT_EXCLUDES_PATH).replace(
        /^~/,
        HOME_DIRECTORY,
      );
      return createMatcher(MATCHER_OPTIONS)
        .add(readTextFile(files, resolvePath(rootDirectory, globalPath)) ?? '')
        .add(workTree.readText('.git/info/exclude') ?? '')
        .add(workTree.readText('.gitignore') ?? '');
    }
    const parentMatcher = this.getMatcher(getParentPath(directory));
    const lines = workTree.readText(`${directory}/.gitignore`)?.split(/\r?\n/);
    if (!lines) return parentMatcher;
    const patterns = lines.filter((line) => line.trim() !== '' && !line.startsWith('#'));
    return createMatcher(MATCHER_OPTIONS)
      .add(parentMatcher)
      .add(patterns.map((pattern) => anchorPattern(pattern, directory)));
  }
}

/** Rewrites a pattern of the `.gitignore` in `directory` so that it has the same meaning at the root. */
function anchorPattern(pattern: string, directory: string): string {
  const negation = pattern.startsWith('!') ? '!' : '';
  const body = pattern.slice(negation.length);
  const isAnchored = body.trimEnd().slice(0, -1).includes('/');
  const escapedDirectory = directory.replace(/[\\*?[\]]/g, '\\$&');
  return `${negation}/${escapedDirectory}/${isAnchored ? body.replace(/^\//, '') : `**/${body}`}`;
}
