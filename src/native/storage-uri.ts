import { Paths } from 'expo-file-system';
import { splitStoragePath } from '../lib/platform/file-store';

/** expo-file-system 57 leaves characters such as `[` and `|` unescaped when it joins paths, and Android then throws. */
export function toStorageUri(path: string): string {
  return Paths.document.uri + splitStoragePath(path).map(encodeURIComponent).join('/');
}
