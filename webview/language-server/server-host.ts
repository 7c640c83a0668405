import type { DirectoryListing } from '../../src/protocol/files';
import type { IndexEntry } from './index/index-entry';
import type { PhpParser } from './syntax/php-parser';

/** All input and output of the server. Paths are relative to the project root, which is ''. */
export interface ServerHost {
  loadParser(): Promise<PhpParser>;
  /** Returns the declarations of the project's PHP version. */
  loadBuiltIns(): Promise<IndexEntry[]>;
  /**
   * Returns the listing of `path`, or none when it is no directory. With `isRecursive`, the host may add listings of
   * descendants to save later calls.
   */
  listDirectory(path: string, isRecursive: boolean): Promise<DirectoryListing[]>;
  /** Returns the text of each file by its path, without the files that do not exist. */
  readFiles(paths: string[]): Promise<Map<string, string>>;
  /** Returns the content of each shard by its name, without the shards that do not exist. */
  readIndexShards(names: string[]): Promise<Map<string, Uint8Array>>;
  writeIndexShard(name: string, bytes: Uint8Array): Promise<void>;
  /** Whether `php -l` accepts `text`. */
  isValidPhp(text: string): Promise<boolean>;
}
