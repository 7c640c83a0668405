import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Pickers } from '../lib/platform/platform';
import { removeSymlinks } from './remove-symlinks';
import { toStorageUri } from './storage-uri';

export function createNativePickers(): Pickers {
  return {
    pickFile: async (targetPath) => {
      const document = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (document) await new File(document.uri).move(new File(toStorageUri(targetPath)));
      return document?.name;
    },

    pickDirectory: async () => {
      const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
      return (
        directory && {
          // Android's document id, such as "primary:shop", begins with its storage volume.
          name: directory.name.slice(directory.name.lastIndexOf(':') + 1),
          // Such an id may also be opaque. Only a native copy gets the real names, so each child is copied whole.
          items: directory.list().map((child) => ({
            copyInto: (directoryPath) => copyWithoutSymlinks(child, directoryPath),
          })),
        }
      );
    },
  };
}

async function copyWithoutSymlinks(source: File | Directory, directoryPath: string): Promise<void> {
  const directory = new Directory(toStorageUri(directoryPath));
  await source.copy(directory);
  // Android copies only content.
  if (Platform.OS !== 'ios') return;
  const copy = directory.list().find(({ name }) => name.normalize() === source.name.normalize());
  await removeSymlinks(copy ?? directory, new Directory(toStorageUri(`${directoryPath}.symlinks`)));
}

/** The codes are ERR_FILE_PICKING_CANCELLED on iOS and ERR_PICKER_CANCELLED on Android. */
function ignoreCancellation(error: unknown): undefined {
  const isCancellation =
    error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
  if (!isCancellation) throw error;
}
