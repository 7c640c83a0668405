import {
  type ArchiveError,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_UNPACKED_BYTES,
} from '../../protocol/archive';
import { formatByteCount } from '../text/format';

const MAX_QUOTED_NAME_LENGTH = 80;

export function describeArchiveError({ fault, entryName }: ArchiveError): string {
  const quotedName =
    entryName.length > MAX_QUOTED_NAME_LENGTH
      ? `“${entryName.slice(0, MAX_QUOTED_NAME_LENGTH)}…”`
      : `“${entryName}”`;
  switch (fault) {
    case 'notZip':
      return 'This is not a ZIP file, or it is incomplete.';
    case 'tooLarge':
      return `This ZIP is larger than ${formatByteCount(MAX_ARCHIVE_BYTES)}. Leave out vendor/ or large media, and try again.`;
    case 'tooManyEntries':
      return `This ZIP holds more than ${MAX_ARCHIVE_ENTRY_COUNT.toLocaleString('en')} files and folders. Leave out vendor/ and node_modules/, and try again.`;
    case 'unpackedTooLarge':
      return `This ZIP would unpack to more than ${formatByteCount(MAX_UNPACKED_BYTES)}.`;
    case 'encrypted':
      return 'This ZIP has a password. Make one without a password, and try again.';
    case 'unsafePath':
      return `This ZIP holds an unsafe path, which leads out of the project: ${quotedName}.`;
    case 'conflictingPath':
      return `This ZIP puts ${quotedName} inside a file or a link.`;
    case 'nameTooLong':
      return `This ZIP holds a name that is too long: ${quotedName}.`;
    case 'unsupportedCompression':
      return 'This ZIP uses an uncommon compression method. Make one with Deflate, and try again.';
    case 'damaged':
      return `This ZIP is damaged at ${quotedName}. Get a fresh copy, and try again.`;
  }
}
