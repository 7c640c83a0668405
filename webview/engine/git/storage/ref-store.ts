import { GitError } from '../../../../src/protocol/git-error';
import { isValidRefName } from '../../../../src/protocol/git-names';
import { isWithin } from '../../../../src/protocol/paths';
import { decodeUtf8 } from './bytes';
import { type GitFiles, listFilesRecursively, readTextFile } from './git-files';
import { isOid } from './git-object';
import { cacheParsedFile } from './parsed-file';
import { comparePaths } from './snapshot';

export const BRANCH_PREFIX = 'refs/heads/';
export const REMOTE_PREFIX = 'refs/remotes/';
export const TAG_PREFIX = 'refs/tags/';

const SYMBOLIC_PREFIX = 'ref: ';
const MAX_SYMBOLIC_DEPTH = 5;

/** The new id of each ref. Null deletes the ref. */
export type RefUpdates = Record<string, string | null>;

/** The new text of each file, by its path in `.git`. Null deletes the file. */
export type StateFileUpdates = Record<string, string | null>;

export interface Head {
  /** The ref that a commit moves: the current branch, or HEAD itself when it is detached. */
  ref: string;
  branch?: string;
  /** Absent before the first commit of the branch. */
  oid?: string;
}

export function shortenRefName(ref: string): string {
  return ref.replace(/^refs\/(heads|remotes|tags)\//, '');
}

export function formatSymbolicRef(targetRef: string): string {
  return `${SYMBOLIC_PREFIX}${targetRef}\n`;
}

/** Moves the current branch, and keeps its previous commit as ORIG_HEAD, from which the move can be undone. */
export function planHeadMove(head: Head, oid: string | undefined): RefUpdates {
  return { ORIG_HEAD: head.oid ?? null, [head.ref]: oid ?? null };
}

/** Reads refs. It only plans their changes, which a transaction then makes together with the rest of an operation. */
export class RefStore {
  private readonly readPackedRefs: () => ReadonlyMap<string, string>;

  constructor(
    private readonly files: GitFiles,
    private readonly gitDirectory: string,
  ) {
    this.readPackedRefs = cacheParsedFile(files, `${gitDirectory}/packed-refs`, parsePackedRefs);
  }

  readHead(): Head {
    const text = this.readLooseRef('HEAD') ?? '';
    if (!text.startsWith(SYMBOLIC_PREFIX)) return { ref: 'HEAD', oid: this.resolveRef('HEAD') };
    const ref = text.slice(SYMBOLIC_PREFIX.length);
    return { ref, branch: shortenRefName(ref), oid: this.resolveRef(ref) };
  }

  resolveRef(ref: string, remainingDepth: number = MAX_SYMBOLIC_DEPTH): string | undefined {
    if (remainingDepth === 0 || !isValidRefName(ref)) return undefined;
    const text = this.readLooseRef(ref) ?? this.readPackedRefs().get(ref) ?? '';
    if (text.startsWith(SYMBOLIC_PREFIX))
      return this.resolveRef(text.slice(SYMBOLIC_PREFIX.length), remainingDepth - 1);
    return isOid(text) ? text : undefined;
  }

  /** Returns the id of each direct ref by its full name, in order of name. `prefix` ends with a slash. */
  listRefs(prefix: string): Map<string, string> {
    const { files, gitDirectory } = this;
    const oids = new Map([...this.readPackedRefs()].filter(([ref]) => ref.startsWith(prefix)));
    const looseRefs = listFilesRecursively(files, `${gitDirectory}/${prefix}`).map((name) => prefix + name);
    for (const ref of files.prefetchFiles(looseRefs, (looseRef) => `${gitDirectory}/${looseRef}`)) {
      const text = this.readLooseRef(ref) ?? '';
      if (isOid(text) && isValidRefName(ref)) oids.set(ref, text);
    }
    return new Map([...oids].sort(([first], [second]) => comparePaths(first, second)));
  }

  /** Returns the ref that keeps `name` from being created. "fix" and "fix/cart" collide, because a ref is a file. */
  findCollidingRef(prefix: string, name: string): string | undefined {
    const ref = prefix + name;
    return [...this.listRefs(prefix).keys()].find((other) => isWithin(other, ref) || isWithin(ref, other));
  }

  /** Tags and remote branches go into `packed-refs`, so that a fetch of thousands writes one file. */
  planUpdates(updates: RefUpdates): StateFileUpdates {
    const packedRefs = new Map(this.readPackedRefs());
    const looseFiles: StateFileUpdates = {};
    let havePackedRefsChanged = false;
    for (const [ref, oid] of Object.entries(updates)) {
      if (!isValidRefName(ref)) throw new GitError(`“${ref}” is not a valid name for a branch or a tag.`);
      const isPacked = oid !== null && (ref.startsWith(TAG_PREFIX) || ref.startsWith(REMOTE_PREFIX));
      if (isPacked) packedRefs.set(ref, oid);
      if (isPacked || (oid === null && packedRefs.delete(ref))) havePackedRefsChanged = true;
      looseFiles[ref] = oid === null || isPacked ? null : `${oid}\n`;
    }
    return havePackedRefsChanged
      ? { 'packed-refs': formatPackedRefs(packedRefs), ...looseFiles }
      : looseFiles;
  }

  private readLooseRef(ref: string): string | undefined {
    return readTextFile(this.files, `${this.gitDirectory}/${ref}`)?.trim();
  }
}

function parsePackedRefs(content: Uint8Array = new Uint8Array()): Map<string, string> {
  const matches = decodeUtf8(content).matchAll(/^([0-9a-f]{40}) (.+)$/gm);
  return new Map([...matches].map(([, oid = '', ref = '']) => [ref, oid]));
}

function formatPackedRefs(oids: Map<string, string>): string {
  const lines = [...oids.keys()].sort(comparePaths).map((ref) => `${oids.get(ref)} ${ref}\n`);
  return `# pack-refs with: sorted \n${lines.join('')}`;
}
