import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedDirectory, Pickers } from '../lib/platform/platform';
import { copyWithoutSymlinks } from './copy-without-symlinks';
import { toStorageUri } from './storage-uri';
import { createTimeSlicer } from './time-slice';

export function createNativePickers(): Pickers {
  return {
    pickFile: async (targetPath) => {
      const document = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (document) await new File(document.uri).move(new File(toStorageUri(targetPath)));
      return document?.name;
    },

    pickDirectory: async () => {
      const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
      if (!directory) return undefined;
      return Platform.OS === 'ios' ? describeIosDirectory(directory) : describeAndroidDirectory(directory);
    },
  };
}

function describeIosDirectory(directory: Directory): PickedDirectory {
  const callNative = createTimeSlicer();
  return {
    name: directory.name,
    items: directory.list().map((child) => ({
      copyInto: (directoryPath) => copyWithoutSymlinks(child, directoryPath, callNative),
    })),
  };
}

/** Android's names are document ids, such as "primary:shop", and may be opaque. Only a native copy gets the real ones. */
function describeAndroidDirectory(directory: Directory): PickedDirectory {
  return {
    name: directory.name.slice(directory.name.lastIndexOf(':') + 1),
    items: directory.list().map((child) => ({
      copyInto: (directoryPath) => child.copy(new Directory(toStorageUri(directoryPath))),
    })),
  };
}

/** The codes are ERR_FILE_PICKING_CANCELLED on iOS and ERR_PICKER_CANCELLED on Android. */
function ignoreCancellation(error: unknown): undefined {
  const isCancellation =
    error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED');
  if (!isCancellation) throw error;
}
