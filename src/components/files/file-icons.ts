import { getExtension } from '../../protocol/paths';
import type { IconTileProps } from '../ui/IconTile';

const FILE_ICONS: [fileExtensions: string[], icon: IconTileProps][] = [
  [['php', 'phtml'], { icon: 'file-text', color: 'keyword' }],
  [['json', 'lock', 'yml', 'yaml', 'xml', 'neon', 'env', 'ini'], { icon: 'file-text', color: 'number' }],
  [['md', 'txt'], { icon: 'file-text', color: 'info' }],
  [['html', 'twig', 'css', 'js', 'ts'], { icon: 'file-text', color: 'variable' }],
  [['sqlite', 'sqlite3', 'db', 'sql'], { icon: 'database', color: 'info' }],
  [['png', 'jpg', 'jpeg', 'gif', 'webp', 'svg', 'ico'], { icon: 'image', color: 'type' }],
];

export function getFileIcon(path: string): IconTileProps {
  const [, icon] = FILE_ICONS.find(([fileExtensions]) => fileExtensions.includes(getExtension(path))) ?? [];
  return icon ?? { icon: 'file', color: 'textSecondary' };
}
