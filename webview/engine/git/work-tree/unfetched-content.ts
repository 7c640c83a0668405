import type { UnfetchedContent } from '../../../../src/protocol/git';
import type { Repository } from '../repository';
import { MODES } from '../storage/snapshot';

/** The specification of Git LFS keeps a pointer below this size. */
const MAX_POINTER_BYTES = 1024;

export function listUnfetchedContent(repository: Repository): UnfetchedContent {
  const { workTree } = repository;
  const { files } = repository.readIndex();
  const isPointer = (path: string): boolean =>
    workTree.attributes.getValues(path).filter === 'lfs' &&
    (workTree.getStatus(path)?.size ?? Infinity) < MAX_POINTER_BYTES;
  return {
    submodulePaths: [...files.keys()].filter((path) => files.get(path)?.mode === MODES.submodule),
    largeFilePaths: [...files.keys()].filter(isPointer),
  };
}
