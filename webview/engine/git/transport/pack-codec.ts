import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { indexPack, packObjects } from 'isomorphic-git';
import { GitError } from '../../../../src/protocol/git-error';
import type { GitEnvironment } from '../environment';
import { createView } from '../storage/bytes';
import { encodeLooseObject, OID_BYTES } from '../storage/git-object';
import { createLibraryFiles, LIBRARY_DIRECTORY } from '../storage/library-files';
import type { ObjectStore } from '../storage/object-store';

const PACK_NAME = 'received.pack';
const OBJECT_COUNT_OFFSET = 8;

/** Verifies `pack`, which fills its buffer, and returns its `.idx` file. */
export async function createPackIndex(
  pack: Uint8Array<ArrayBuffer>,
  reportProgress: GitEnvironment['reportProgress'],
): Promise<Uint8Array> {
  const damageError = new GitError('The download was damaged. Try again.');
  const checksum = sha1(pack.subarray(0, -OID_BYTES));
  if (bytesToHex(checksum) !== bytesToHex(pack.subarray(-OID_BYTES))) throw damageError;

  let index = new Uint8Array();
  const { oids } = await indexPack({
    fs: createLibraryFiles({
      // The library would copy a typed array, but only wraps its buffer.
      readFile: (path) => (path === PACK_NAME ? pack.buffer : undefined),
      writeFile: (content) => (index = new Uint8Array(content)),
    }),
    dir: LIBRARY_DIRECTORY,
    filepath: PACK_NAME,
    onProgress: ({ phase, loaded, total }) => {
      if (phase === 'Receiving objects')
        reportProgress({ phase: 'indexing', completedCount: loaded, totalCount: total });
    },
  });
  // isomorphic-git 1.47 leaves out an object that it cannot resolve, and reports no error.
  if (oids.length !== createView(pack).getUint32(OBJECT_COUNT_OFFSET)) throw damageError;
  return index;
}

/** The library gets each object as a loose one, so that it never loads one of the repository's packs whole. */
export async function createPack(objects: ObjectStore, oids: string[]): Promise<Uint8Array> {
  const fs = createLibraryFiles({
    readFile: (path) => {
      const oid = /^objects\/(\w{2})\/(\w{38})$/.exec(path)?.slice(1).join('');
      return oid && encodeLooseObject(objects.readObject(oid), 0);
    },
  });
  const { packfile } = await packObjects({ fs, gitdir: LIBRARY_DIRECTORY, oids });
  if (!packfile) throw new Error('packObjects returned no packfile');
  return packfile;
}
