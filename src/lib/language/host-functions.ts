import type { LanguageHostFunctions } from '../../protocol/editor-language';
import { type Base64, type DirectoryListing, MAX_WHOLE_FILE_BYTES } from '../../protocol/files';
import { HOME_DIRECTORY, PROJECT_DIRECTORY, toProjectPath, toVolumePath } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import { answerFileCall } from '../engine/file-calls';
import type { Spawn } from '../engine/spawn';
import { ignoreFileError } from '../files/errors';
import type { Volume } from '../files/volume';

const INDEX_DIRECTORY = `${HOME_DIRECTORY}/.cache/howdah/index`;
const MAX_SHARD_BYTES = 8 * 1024 * 1024;
const WRITER_ID = 'language-server';

/** Serves the language server from `volume`. File content passes through as base64, undecoded. */
export function createHostFunctions(volume: Volume, spawn: Spawn): LanguageHostFunctions {
  async function readExistingFiles(
    directory: string,
    paths: string[],
    maxByteCount: number,
  ): Promise<[string, Base64][]> {
    const files: [string, Base64][] = [];
    for (const path of paths) {
      const data = await volume.readFile(`${directory}/${path}`, maxByteCount).catch(ignoreFileError);
      if (data !== undefined) files.push([path, data]);
    }
    return files;
  }

  return {
    async listDirectory(path, isRecursive) {
      const parameters = { path: toVolumePath(path), isRecursive };
      const answer = await answerFileCall(volume, { method: 'list', parameters }).catch(ignoreFileError);
      const { listings = [] } = (answer?.result ?? {}) as { listings?: DirectoryListing[] };
      return listings.map((listing) => ({ ...listing, path: toProjectPath(listing.path) ?? '' }));
    },
    readFiles: (paths) => readExistingFiles(PROJECT_DIRECTORY, paths, MAX_WHOLE_FILE_BYTES),
    readIndexShards: (names) => readExistingFiles(INDEX_DIRECTORY, names, MAX_SHARD_BYTES),
    async writeIndexShard(name, data) {
      await volume.applyOperation({ type: 'createDirectory', path: INDEX_DIRECTORY }, WRITER_ID);
      await volume.applyOperation(
        { type: 'replaceFile', path: `${INDEX_DIRECTORY}/${name}`, data },
        WRITER_ID,
      );
    },
    async isValidPhp(data) {
      const process = spawn(['php', '-l'], PROJECT_DIRECTORY, {});
      await process.writeStdin(data);
      const { exitCode, error } = await collectOutput(process);
      if (error) throw error;
      return exitCode === 0;
    },
  };
}
