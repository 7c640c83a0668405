import { Paths } from 'expo-file-system';
import { splitStoragePath } from '../lib/platform/file-store';

/** Each read of `Paths.document` parses a URL in JavaScript and creates a native object. */
const STORAGE_ROOT_URI = Paths.document.uri;

/** expo-file-system 57 leaves characters such as `[` and `|` unescaped when it joins paths, and Android then throws. */
export function toStorageUri(path: string): string {
  return STORAGE_ROOT_URI + splitStoragePath(path).map(encodeURIComponent).join('/');
}
