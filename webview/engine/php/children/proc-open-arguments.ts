import { getParentPath } from '../../../../src/protocol/paths';
import type { PhpInstance } from '../php-instance';
import { isComposite, type PhpError, type ZendValue } from '../zend/zend-api';

const STANDARD_DESCRIPTORS = [0, 1, 2];

/** Checks the first argument of `proc_open()`. Returns the error that native PHP raises for it. */
export function findCommandError(php: PhpInstance, command: ZendValue | undefined): PhpError | undefined {
  if (!isComposite(command, 'array')) return undefined;
  const words = [...php.zend.readEntries(command).values()];
  if (words.length === 0)
    return {
      type: 'ValueError',
      message: 'proc_open(): Argument #1 ($command) must have at least one element',
    };
  if (words[0] === '')
    return { type: 'ValueError', message: 'First element must contain a non-empty program name' };
  const index = words.findIndex((word) => typeof word === 'string' && word.includes('\0'));
  return index < 0
    ? undefined
    : { type: 'ValueError', message: `Command array element ${index + 1} contains a null byte` };
}

/** The same for the second argument. */
export function findSpecError(php: PhpInstance, spec: ZendValue | undefined): PhpError | undefined {
  const knownDescriptors = [...STANDARD_DESCRIPTORS];
  for (const [descriptor, item] of php.zend.readEntries(spec)) {
    if (typeof descriptor !== 'number') return describeArgumentError('must be an integer indexed array only');
    const error = isComposite(item, 'resource') ? undefined : findItemError(php, item, knownDescriptors);
    if (error) return error;
    knownDescriptors.push(descriptor);
  }
  return undefined;
}

function findItemError(php: PhpInstance, item: ZendValue, knownDescriptors: number[]): PhpError | undefined {
  if (!isComposite(item, 'array')) return describeArgumentError('must only contain arrays and streams');
  const fields = php.zend.readEntries(item);
  const [type, target, mode] = [0, 1, 2].map((index) => fields.get(index));
  if (typeof type !== 'string') return { type: 'ValueError', message: 'Missing handle qualifier in array' };

  switch (type) {
    case 'null':
      return undefined;
    case 'pipe':
      return target === undefined
        ? { type: 'ValueError', message: "Missing mode parameter for 'pipe'" }
        : undefined;
    case 'redirect':
      return findRedirectionError(target, knownDescriptors);
    case 'file':
      if (typeof target !== 'string' || typeof mode !== 'string')
        return { type: 'ValueError', message: "Missing file name or mode parameter for 'file'" };
      return canOpenFile(php, target, mode)
        ? undefined
        : { type: 'warning', message: `Failed to open ${target}` };
    default:
      return { type: 'warning', message: `${type} is not a valid descriptor spec/mode` };
  }
}

function findRedirectionError(
  target: ZendValue | undefined,
  knownDescriptors: number[],
): PhpError | undefined {
  if (target === undefined) return { type: 'ValueError', message: 'Missing redirection target' };
  if (typeof target !== 'number')
    return { type: 'ValueError', message: `Redirection target must be of type int, ${typeof target} given` };
  return knownDescriptors.includes(target)
    ? undefined
    : { type: 'warning', message: `Redirection target ${target} not found` };
}

function canOpenFile({ fs }: PhpInstance, path: string, mode: string): boolean {
  if (path.includes('://')) return true;
  if (fs.analyzePath(path).exists) return !mode.startsWith('x');
  return !mode.startsWith('r') && fs.analyzePath(getParentPath(path) || '.').exists;
}

function describeArgumentError(requirement: string): PhpError {
  return { type: 'ValueError', message: `proc_open(): Argument #2 ($descriptor_spec) ${requirement}` };
}
