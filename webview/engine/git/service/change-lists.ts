import type { LineCounts } from '../../../../src/protocol/diff';
import type { ChangedFile, ChangeList } from '../../../../src/protocol/git';
import { createWorkTreeChange, type FileChange, readChangeContents } from '../diff/file-changes';
import { TextDiff } from '../diff/text-diff';
import type { Repository } from '../repository';
import { getVersionKey, isWithinDiffLimit, MAX_DIFFED_BYTES } from './file-diffs';

/** Bounds what crosses the bridge after each save, as in a project whose vendor directory is not ignored. */
const MAX_LISTED_FILE_COUNT = 2000;
const MAX_COUNTED_FILE_COUNT = 200;
const MAX_CACHED_COUNT = 5000;

/** Turns changes into the lists that the screens show, and remembers the line counts of each pair of versions. */
export class ChangeLists {
  private readonly countsByVersionKey = new Map<string, LineCounts | undefined>();

  constructor(private readonly repository: Repository) {}

  describeChanges(changes: FileChange[]): ChangeList {
    return createList(changes, (change) => this.countLines(change));
  }

  /** `files` differ between the index and the work tree. */
  describeWorkTreeFiles(files: ChangedFile[]): ChangeList {
    const { repository } = this;
    const countsByPath = new Map<string, LineCounts | undefined>();
    for (const path of repository.workTree.prefetchFiles(
      files.slice(0, MAX_COUNTED_FILE_COUNT).map((file) => file.path),
    )) {
      if ((repository.workTree.getStatus(path)?.size ?? 0) > MAX_DIFFED_BYTES) continue;
      countsByPath.set(
        path,
        this.countLines(createWorkTreeChange(repository, path, repository.readIndex().files.get(path))),
      );
    }
    return createList(files, ({ path }) => countsByPath.get(path));
  }

  private countLines(change: FileChange): LineCounts | undefined {
    const key = getVersionKey(change);
    if (this.countsByVersionKey.size > MAX_CACHED_COUNT) this.countsByVersionKey.clear();
    if (!this.countsByVersionKey.has(key)) {
      const contents = readChangeContents(this.repository, change);
      const isCountable = contents.isText && isWithinDiffLimit(contents);
      this.countsByVersionKey.set(
        key,
        isCountable ? new TextDiff(contents.oldContent, contents.newContent).countLines() : undefined,
      );
    }
    return this.countsByVersionKey.get(key);
  }
}

function createList<File extends ChangedFile>(
  files: File[],
  getLineCounts: (file: File) => LineCounts | undefined,
): ChangeList {
  return {
    totalCount: files.length,
    files: files.slice(0, MAX_LISTED_FILE_COUNT).map((file, index) => ({
      path: file.path,
      previousPath: file.previousPath,
      kind: file.kind,
      lineCounts: index < MAX_COUNTED_FILE_COUNT ? getLineCounts(file) : undefined,
    })),
  };
}
