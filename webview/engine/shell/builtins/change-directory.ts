import { FileError } from '../../../../src/protocol/files';
import { isVolumePath, PROJECT_DIRECTORY } from '../../../../src/protocol/paths';
import { getEntryPath } from '../../files/entry';
import { type Invocation, printLines } from '../command';
import { CommandError } from '../errors';
import { parseArguments } from '../options';

/** Without an operand it returns to the project root. Symlinks are resolved, as with `cd -P`. */
export async function changeDirectory({ shell, args }: Invocation): Promise<number> {
  const [operand = PROJECT_DIRECTORY, ...otherOperands] = parseArguments(args, 'L P').operands;
  if (otherOperands.length > 0) throw new CommandError('too many arguments');
  const target = operand === '-' ? shell.getValue('OLDPWD') : operand;
  if (target === undefined) throw new CommandError('OLDPWD not set');

  const entry = shell.files.getEntry(shell.resolvePath(target || '.'));
  if (entry.status.type !== 'directory') throw new FileError('ENOTDIR', target);
  const path = getEntryPath(entry);
  if (!isVolumePath(path)) throw new CommandError(`${target}: outside the project`);

  shell.setValues('OLDPWD', [shell.cwd]);
  shell.setValues('PWD', [path]);
  shell.cwd = path;
  return operand === '-' ? printLines(shell, [path]) : 0;
}
