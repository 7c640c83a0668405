import { getExtension } from '../../protocol/paths';

const BINARY_KINDS: [fileExtensions: string[], description: string][] = [
  [['zip', 'gz', 'tgz', 'tar', 'bz2', 'xz', '7z', 'rar'], 'Archive'],
  [['phar'], 'PHP archive'],
  [['pdf'], 'PDF document'],
  [['doc', 'docx', 'xls', 'xlsx', 'odt', 'ods'], 'Office document'],
  [['sqlite', 'sqlite3', 'db'], 'Database'],
  [['ttf', 'otf', 'woff', 'woff2', 'eot'], 'Font'],
  [['mp3', 'wav', 'ogg', 'm4a'], 'Audio'],
  [['mp4', 'mov', 'webm'], 'Video'],
  [['avif', 'heic', 'tif', 'tiff', 'psd'], 'Image'],
  [['mo'], 'Compiled translations'],
  [['so', 'dll', 'exe', 'wasm'], 'Compiled program'],
];

export function describeBinaryFile(path: string): string {
  const [, description] = BINARY_KINDS.find(([extensions]) => extensions.includes(getExtension(path))) ?? [];
  return description ?? 'Binary file';
}
