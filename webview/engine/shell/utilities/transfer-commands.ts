// `cp`, `mv` and `ln`. Those of just-bash 3.6.5 lack common options, and create a file for a target such as `missing/`.
import { FileError } from '../../../../src/protocol/files';
import { getBaseName } from '../../../../src/protocol/paths';
import { forEachOperand, type Invocation, printLines } from '../command';
import { CommandError } from '../errors';
import { NULL_DEVICE_PATH } from '../io/open-stream';
import { parseArguments, type ParsedArguments } from '../options';
import { copyPath } from './copy-path';

const SHARED_SYNTAX = 'f|force v|verbose T|no-target-directory';

export function copyFiles(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const parsedArguments = parseArguments(
    args,
    `r|R|recursive a|archive p|preserve n|no-clobber ${SHARED_SYNTAX}`,
  );
  const { options } = parsedArguments;
  const isRecursive = options.has('r') || options.has('a');
  const preservesMetadata = options.has('p') || options.has('a');

  return forEachTransfer(invocation, parsedArguments, (source, targetPath) => {
    const target = shell.files.findEntry(targetPath);
    if (target && options.has('n')) return;
    if (source === NULL_DEVICE_PATH) return void shell.files.writeFile(targetPath, new Uint8Array());

    const sourcePath = shell.resolvePath(source);
    const entry = shell.files.getEntry(sourcePath);
    if (entry === target) throw new CommandError(`${source}: source and target are the same file`);
    if (entry.status.type === 'directory' && !isRecursive)
      throw new CommandError(`${source}: Is a directory (use -r)`);
    copyPath(shell.files, sourcePath, targetPath, { isRecursive, preservesMetadata });
  });
}

export function moveFiles(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const parsedArguments = parseArguments(args, `n|no-clobber ${SHARED_SYNTAX}`);
  return forEachTransfer(invocation, parsedArguments, (source, targetPath) => {
    const sourcePath = shell.resolvePath(source);
    const target = shell.files.findEntry(targetPath, { followsLink: false });
    if (target && parsedArguments.options.has('n')) return;
    // This also keeps a symlink from replacing the file that it leads to.
    if (target && target === shell.files.findEntry(sourcePath)) {
      throw new CommandError(`${source}: source and target are the same file`);
    }
    shell.files.renamePath(sourcePath, targetPath);
  });
}

export function createLinks(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { files } = shell;
  const { options, operands } = parseArguments(args, `s|symbolic n|no-dereference ${SHARED_SYNTAX}`);
  if (!options.has('s')) throw new CommandError('hard links are not supported (use -s)');
  if (operands.length === 1) operands.push('.');
  const destination = files.findEntry(shell.resolvePath(operands.at(-1) ?? '.'), { followsLink: false });
  if (options.has('n') && destination?.status.type === 'symlink') options.set('T', []);

  return forEachTransfer(invocation, { options, operands }, (linkTarget, linkPath) => {
    const existing = files.findEntry(linkPath, { followsLink: false });
    const isLinkTarget = existing === files.findEntry(shell.resolvePath(linkTarget));
    if (existing && options.has('f') && !isLinkTarget) files.removePath(linkPath);
    files.createSymlink(linkPath, linkTarget);
  });
}

/** The last operand is the target of the one before it, or else a directory that receives all of the others. */
function forEachTransfer(
  invocation: Invocation,
  { options, operands }: ParsedArguments,
  transferFile: (source: string, targetPath: string) => void,
): Promise<number> {
  const { shell } = invocation;
  const sources = operands.slice(0, -1);
  const destination = operands.at(-1) ?? '';
  if (sources.length === 0) throw new CommandError('missing operand');
  const isDirectory = (path: string): boolean =>
    shell.files.findEntry(shell.resolvePath(path))?.status.type === 'directory';
  const isIntoDirectory = !options.has('T') && isDirectory(destination);
  const needsDirectory = sources.length > 1 || (destination.endsWith('/') && !sources.every(isDirectory));
  if (needsDirectory && !isIntoDirectory) throw new FileError('ENOTDIR', destination);

  const usedTargets = new Set<string>();
  return forEachOperand(invocation, sources, async (source) => {
    const target = isIntoDirectory
      ? `${destination.replace(/\/+$/, '')}/${getBaseName(source.replace(/\/+$/, ''))}`
      : destination;
    if (usedTargets.has(target) && !isDirectory(source))
      throw new CommandError(`${source}: will not overwrite just-created ${target}`);
    // `cp -r .. backup` copies into `backup`, not into its parent.
    transferFile(source, shell.resolvePath(target.replace(/\/\.\.$/, '')));
    usedTargets.add(target);
    if (options.has('v')) await printLines(shell, [`'${source}' -> '${target}'`]);
  });
}
