import { FileError } from '../../../../src/protocol/files';
import { getParentPath } from '../../../../src/protocol/paths';
import { getEntryPath } from '../../files/entry';
import { forEachOperand, type Invocation, printLines, requireOperands } from '../command';
import { CommandError } from '../errors';
import { parseArguments } from '../options';

export function createDirectories(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { files } = shell;
  const { options, operands } = parseArguments(args, 'p|parents m|mode=');
  const mode = options.get('m')?.at(-1);
  if (mode !== undefined && !/^0?[0-7]{3}$/.test(mode))
    throw new CommandError(`${mode}: octal mode expected`);

  return forEachOperand(invocation, requireOperands(operands), (operand) => {
    const path = shell.resolvePath(operand).replace(/\/+$/, '');
    if (!options.has('p')) {
      if (files.findEntry(path, { followsLink: false })) throw new FileError('EEXIST', operand);
      if (!files.findEntry(getParentPath(path))) throw new FileError('ENOENT', operand);
    }
    const entry = files.createDirectory(path);
    if (mode !== undefined) files.entries.setMode(entry, parseInt(mode, 8));
  });
}

export function removePaths(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(args, 'r|R|recursive f|force d|dir v|verbose');
  const isForced = options.has('f');
  const isRecursive = options.has('r');
  const paths = isForced ? operands.filter((operand) => operand !== '') : requireOperands(operands);

  return forEachOperand(invocation, paths, async (operand) => {
    if (/(^|\/)\.\.?\/*$/.test(operand)) throw new CommandError(`${operand}: refusing to remove '.' or '..'`);
    const path = shell.resolvePath(operand);
    const entry = shell.files.findEntry(path, { followsLink: false });
    if (!entry && isForced) return;
    if (entry?.status.type === 'file' && operand.endsWith('/')) throw new FileError('ENOTDIR', operand);
    if (entry?.status.type === 'directory' && !isRecursive && !options.has('d'))
      throw new FileError('EISDIR', operand);
    shell.files.removePath(path, { isRecursive });
    if (options.has('v')) await printLines(shell, [`removed '${operand}'`]);
  });
}

export function printRealPaths(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  return forEachOperand(invocation, requireOperands(parseArguments(args, 'e').operands), (operand) =>
    printLines(shell, [getEntryPath(shell.files.getEntry(shell.resolvePath(operand))) || '/']),
  );
}
