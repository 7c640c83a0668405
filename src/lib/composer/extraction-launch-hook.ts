import { isVolumePath } from '../../protocol/paths';
import type { LaunchHook } from '../engine/launch-hook';
import { applyWrite } from '../files/apply-write';

const WRITER_ID = 'rm';
const UNZIP_PATTERN = /^sh -c exec '(?:\/usr\/bin\/)?unzip' '-qq' '([^']+)' '-d' '([^']+)'$/;
const CLEAN_UP_PATTERN = /^sh -c exec 'rm' '-rf' '([^']+\/composer\/[0-9a-f]{8})'$/;

/**
 * Composer runs these two command lines for every package, and starting a shell costs more than either command.
 * A line that does not match goes to the shell as usual.
 */
export const extractWithoutShell: LaunchHook = async (launch, volume) => {
  const commandLine = launch.command.join(' ');
  const [, archivePath, directory] = UNZIP_PATTERN.exec(commandLine) ?? [];
  if (archivePath && directory) return { ...launch, command: ['unzip', '-qq', archivePath, '-d', directory] };

  const [, path] = CLEAN_UP_PATTERN.exec(commandLine) ?? [];
  if (!path || !isVolumePath(path) || !(await volume.getStatus(path))) return launch;
  await applyWrite(volume, { type: 'remove', path, isRecursive: true }, WRITER_ID);
  return { ...launch, isComplete: true };
};
