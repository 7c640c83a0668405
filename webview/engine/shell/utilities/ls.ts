import type { FileStatus } from '../../../../src/protocol/files';
import { forEachOperand, type Invocation, printLines } from '../command';
import { USAGE_EXIT_CODE } from '../errors';
import { parseArguments, type ParsedArguments } from '../options';
import type { Shell } from '../shell';
import { arrangeInColumns, colorText, type TextColor } from './terminal-text';

interface ListedFile {
  name: string;
  status: FileStatus;
}

type Options = ParsedArguments['options'];

const SYNTAX =
  '1 a|all A|almost-all d|directory F|classify h|human-readable l r|reverse R|recursive S t color';
const SIZE_SUFFIXES = ['', 'K', 'M', 'G'];
const FILE_KINDS: Record<
  FileStatus['type'] | 'executable',
  { letter: string; suffix: string; color?: TextColor }
> = {
  directory: { letter: 'd', suffix: '/', color: 'blue' },
  symlink: { letter: 'l', suffix: '@', color: 'cyan' },
  executable: { letter: '-', suffix: '*', color: 'green' },
  file: { letter: '-', suffix: '' },
};

export async function listFiles(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(args, SYNTAX);
  const files: ListedFile[] = [];
  const directories: ListedFile[] = [];
  const exitCode = await forEachOperand(invocation, operands.length > 0 ? operands : ['.'], (name) => {
    const path = shell.resolvePath(name);
    const { status } = shell.files.getEntry(path, { followsLink: name.endsWith('/') });
    const targetStatus = options.has('l') ? status : shell.files.findEntry(path)?.status;
    (targetStatus?.type === 'directory' && !options.has('d') ? directories : files).push({ name, status });
  });

  let isFirstSection = files.length === 0;
  const printDirectory = async (path: string): Promise<void> => {
    const children = sortFiles(listChildren(shell, path, options), options);
    const heading = operands.length > 1 || options.has('R') ? [`${isFirstSection ? '' : '\n'}${path}:`] : [];
    isFirstSection = false;
    if (options.has('l') && !shell.getTerminalSize()) heading.push(formatTotal(children));
    await printLines(shell, [...heading, ...formatFiles(shell, children, options)]);
    for (const { name, status } of options.has('R') ? children : []) {
      if (status.type === 'directory' && name !== '.' && name !== '..')
        await printDirectory(`${path.replace(/\/$/, '')}/${name}`);
    }
  };
  await printLines(shell, formatFiles(shell, sortFiles(files, options), options));
  for (const { name } of sortFiles(directories, options)) await printDirectory(name);
  return exitCode === 0 ? 0 : USAGE_EXIT_CODE;
}

export function compareNames(first: { name: string }, second: { name: string }): number {
  return first.name < second.name ? -1 : 1;
}

function listChildren(shell: Shell, directory: string, options: Options): ListedFile[] {
  const path = shell.resolvePath(directory);
  const children = shell.files.listDirectory(path);
  if (!options.has('a')) return children.filter(({ name }) => options.has('A') || !name.startsWith('.'));
  return [
    ...['.', '..'].map((name) => ({ name, status: shell.files.getEntry(`${path}/${name}`).status })),
    ...children,
  ];
}

function sortFiles(files: ListedFile[], options: Options): ListedFile[] {
  files.sort(compareNames);
  if (options.has('S')) files.sort((first, second) => second.status.size - first.status.size);
  if (options.has('t')) files.sort((first, second) => second.status.modifiedAtMs - first.status.modifiedAtMs);
  return options.has('r') ? files.reverse() : files;
}

function formatFiles(shell: Shell, files: ListedFile[], options: Options): string[] {
  const terminalSize = shell.getTerminalSize();
  const formatName = ({ name, status }: ListedFile): string => {
    const { color, suffix } = getFileKind(status);
    return (terminalSize && color ? colorText(name, color) : name) + (options.has('F') ? suffix : '');
  };
  if (!options.has('l')) {
    const names = files.map(formatName);
    return terminalSize && !options.has('1') ? arrangeInColumns(names, terminalSize.columnCount) : names;
  }

  // A volume has no owners or hard links. Their columns would crowd a phone, but a script counts on them.
  const owner = shell.getValue('USER') || 'user';
  const ownerColumns = terminalSize ? '' : ` 1 ${owner} ${owner}`;
  const formatSize = ({ size }: FileStatus): string =>
    options.has('h') ? abbreviateSize(size) : String(size);
  const sizeWidth = files.reduce((width, { status }) => Math.max(width, formatSize(status).length), 0);
  return files.map((file) => {
    const { status } = file;
    const target = status.linkTarget === undefined ? '' : ` -> ${status.linkTarget}`;
    const size = formatSize(status).padStart(sizeWidth);
    return `${formatMode(status)}${ownerColumns} ${size} ${formatTime(status.modifiedAtMs)} ${formatName(file)}${target}`;
  });
}

function formatTotal(files: ListedFile[]): string {
  return `total ${files.reduce((kibibytes, { status }) => kibibytes + Math.ceil(status.size / 1024), 0)}`;
}

function getFileKind({ type, mode }: FileStatus): (typeof FILE_KINDS)['file'] {
  return FILE_KINDS[type === 'file' && (mode & 0o111) !== 0 ? 'executable' : type];
}

function formatMode(status: FileStatus): string {
  const permissions = [...'rwxrwxrwx'].map((letter, index) =>
    status.mode & (0o400 >> index) ? letter : '-',
  );
  return getFileKind(status).letter + permissions.join('');
}

function abbreviateSize(size: number): string {
  const exponent = Math.min(Math.floor(Math.log2(size || 1) / 10), SIZE_SUFFIXES.length - 1);
  const number = size / 1024 ** exponent;
  const digits = exponent > 0 && number < 10 ? (Math.ceil(number * 10) / 10).toFixed(1) : Math.ceil(number);
  return `${digits}${SIZE_SUFFIXES[exponent]}`;
}

function formatTime(timeMs: number): string {
  const date = new Date(timeMs);
  const [, month, day, year] = date.toDateString().split(' ');
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return `${month} ${day} ${isThisYear ? date.toTimeString().slice(0, 'hh:mm'.length) : ` ${year}`}`;
}
