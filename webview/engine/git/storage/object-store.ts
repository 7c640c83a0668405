import { bytesToHex } from '@noble/hashes/utils.js';
import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import type { BlockBuffer } from './block-buffer';
import type { GitFiles } from './git-files';
import {
  decodeLooseObject,
  encodeLooseObject,
  type GitObject,
  hashObject,
  type ObjectType,
  OID_BYTES,
} from './git-object';
import { PackFile } from './pack-file';
import { PackIndex } from './pack-index';

/** The loose and packed objects of a repository. Adding one needs no lock, because objects never change. */
export class ObjectStore {
  private readonly packsByPath = new Map<string, PackFile>();

  constructor(
    private readonly files: GitFiles,
    private readonly directory: string,
  ) {}

  hasObject(oid: string): boolean {
    const isPacked = this.listPacks().some((pack) => pack.index.findOffset(oid) !== undefined);
    return isPacked || this.files.getStatus(this.getLoosePath(oid)) !== undefined;
  }

  assertObjectExists(oid: string): void {
    if (!this.hasObject(oid)) throw createMissingError(oid);
  }

  readObject(oid: string): GitObject {
    const object =
      findPackedObject(this.packsByPath.values(), oid) ??
      this.findLooseObject(oid) ??
      findPackedObject(this.listPacks(), oid);
    if (!object) throw createMissingError(oid);
    return object;
  }

  readContent(oid: string, expectedType: ObjectType): Uint8Array {
    const { type, content } = this.readObject(oid);
    if (type !== expectedType)
      throw new GitError(`${abbreviateOid(oid)} is a ${type}, not a ${expectedType}.`);
    return content;
  }

  /** Returns the id of the object. */
  writeObject(type: ObjectType, content: Uint8Array): string {
    const oid = hashObject({ type, content });
    if (!this.hasObject(oid))
      this.files.writeFile(this.getLoosePath(oid), encodeLooseObject({ type, content }));
    return oid;
  }

  /** The index is written last, because a pack without one is not seen. */
  addPack(pack: BlockBuffer, index: Uint8Array): void {
    const checksum = bytesToHex(pack.readRange(pack.length - OID_BYTES, pack.length));
    const basePath = `${this.directory}/pack/pack-${checksum}`;
    this.files.writeFile(`${basePath}.pack`, ...pack.iterateParts());
    this.files.writeFile(`${basePath}.idx`, index);
    this.packsByPath.set(`${basePath}.pack`, new PackFile(new PackIndex(index), pack.length, pack.readRange));
  }

  /** `prefix` has at least two digits. */
  listOids(prefix: string): string[] {
    const directoryName = prefix.slice(0, 2);
    const looseOids = this.files
      .listDirectory(`${this.directory}/${directoryName}`)
      .map(({ name }) => directoryName + name)
      .filter((oid) => oid.startsWith(prefix));
    return [...new Set([...looseOids, ...this.listPacks().flatMap((pack) => pack.index.listOids(prefix))])];
  }

  private findLooseObject(oid: string): GitObject | undefined {
    const path = this.getLoosePath(oid);
    return this.files.getStatus(path) && decodeLooseObject(this.files.readFile(path));
  }

  /** Also opens the packs that another process has added. */
  private listPacks(): PackFile[] {
    for (const { name, status } of this.files.listDirectory(`${this.directory}/pack`)) {
      const path = `${this.directory}/pack/${name}`;
      if (!name.endsWith('.pack') || this.packsByPath.has(path)) continue;
      const indexPath = path.replace(/pack$/, 'idx');
      if (!this.files.getStatus(indexPath)) continue;
      const index = new PackIndex(this.files.readFile(indexPath));
      const readRange = (start: number, end: number): Uint8Array => this.files.readRange(path, start, end);
      this.packsByPath.set(path, new PackFile(index, status.size, readRange));
    }
    return [...this.packsByPath.values()];
  }

  private getLoosePath(oid: string): string {
    return `${this.directory}/${oid.slice(0, 2)}/${oid.slice(2)}`;
  }
}

function createMissingError(oid: string): GitError {
  return new GitError(`Object ${abbreviateOid(oid)} is missing from this repository.`);
}

function findPackedObject(packs: Iterable<PackFile>, oid: string): GitObject | undefined {
  for (const pack of packs) {
    const object = pack.findObject(oid);
    if (object) return object;
  }
  return undefined;
}
