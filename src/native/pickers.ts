import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import type { Pickers } from '../lib/platform/platform';
import { toStorageUri } from './storage-uri';

export function createNativePickers(): Pickers {
  return {
    pickFile: async (targetPath) => {
      const document = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (document) await new File(document.uri).move(new File(toStorageUri(targetPath)));
      return document?.name;
    },

    pickDirectory: async (targetPath) => {
      const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
      if (!directory) return undefined;
      // Under Android's Storage Access Framework, `name` may be an opaque id. A copy gets the real name.
      const container = new Directory(toStorageUri(`${targetPath}.picked`));
      container.create();
      try {
        await directory.copy(container);
        const [copy] = container.list();
        const name = copy?.name;
        await copy?.move(new Directory(toStorageUri(targetPath)));
        return name;
      } finally {
        container.delete();
      }
    },
  };
}

/** The codes are ERR_FILE_PICKING_CANCELLED on iOS and ERR_PICKER_CANCELLED on Android. */
function ignoreCancellation(error: unknown): undefined {
  const isCancellation =
    error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
  if (!isCancellation) throw error;
}
