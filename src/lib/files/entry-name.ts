import { object, type ObjectSchema, string } from 'yup';
import { isPathSegment } from '../../protocol/paths';
import { encodeText, getByteLength } from '../encoding/base64';

const MAX_NAME_BYTES = 255;

/** The name of a new or renamed entry. It may hold slashes, which name directories to create. */
export const ENTRY_NAME_SCHEMA: ObjectSchema<{ name: string }> = object({
  name: string()
    .trim()
    .required('Enter a name.')
    .test('segments', 'No part of the name can be empty, “.” or “..”.', (name) =>
      name.split('/').every(isPathSegment),
    )
    .test('length', 'This name is too long.', (name) =>
      name.split('/').every((segment) => getByteLength(encodeText(segment)) <= MAX_NAME_BYTES),
    ),
});

/** Returns "Cart copy.php" for `copyNumber` 1, and "Cart copy 2.php" for 2. A leading dot starts no extension. */
export function getCopyName(name: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
  return name.replace(/^\.?[^.]*/, (stem) => stem + suffix);
}

/** Both are relative to the project root, whose path is ''. */
export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}
