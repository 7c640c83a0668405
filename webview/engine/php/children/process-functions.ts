// Repairs the proc_* functions of @php-wasm 3.1.56:
// 1. proc_terminate() calls a kill() that always fails.
// 2. proc_get_status() reports an ended child as stopped, and never as signaled.
// 3. proc_open() frees uninitialised pointers when it rejects a descriptor, which corrupts the heap.
import type { Handle } from '../../../../src/protocol/engine';
import { getParentPath } from '../../../../src/protocol/paths';
import type { PhpInstance } from '../php-instance';
import { isComposite, type ZendValue } from '../zend/zend-api';
import type { ChildTable } from './child-table';

const SIGTERM = 15;
const STANDARD_DESCRIPTORS: ZendValue[] = [0, 1, 2];

export function repairProcessFunctions(php: PhpInstance, children: ChildTable): void {
  const { functions, heap, zend } = php;

  /** The process id is the first member of the resource's struct. */
  function findChild(resource: ZendValue | undefined): Handle | undefined {
    const address = isComposite(resource, 'resource') ? zend.fetchResource(resource, 'process') : 0;
    return address === 0 ? undefined : heap.readInt32(address);
  }

  functions.replaceFunction('proc_terminate', 'r|l', ([resource, signal = SIGTERM], { returnValue }) => {
    const child = findChild(resource);
    if (child === undefined) return;
    children.sendSignal(child, Number(signal));
    zend.writeValue(returnValue, true);
  });

  functions.replaceFunction('proc_get_status', 'r', ([resource], { returnValue, callOriginal }) => {
    const child = findChild(resource);
    if (child === undefined) return;
    callOriginal();
    const signal = children.findEnd(child)?.signal;
    zend.setArrayItems(returnValue, { stopped: false, signaled: signal !== undefined, termsig: signal ?? 0 });
  });

  functions.replaceFunction('proc_open', 'zaz|zzz', ([, specification], { returnValue, callOriginal }) => {
    const problem = findSpecificationProblem(php, zend.readEntries(specification));
    if (problem === undefined) return callOriginal();
    zend.raiseWarning(problem);
    zend.writeValue(returnValue, false);
  });
}

function findSpecificationProblem(php: PhpInstance, items: Map<ZendValue, ZendValue>): string | undefined {
  const knownDescriptors = [...STANDARD_DESCRIPTORS];
  for (const [descriptor, item] of items) {
    if (typeof descriptor !== 'number') return 'descriptor spec must be an integer indexed array';
    const problem = isComposite(item, 'resource') ? undefined : findItemProblem(php, item, knownDescriptors);
    if (problem !== undefined) return problem;
    knownDescriptors.push(descriptor);
  }
  return undefined;
}

function findItemProblem(
  php: PhpInstance,
  item: ZendValue,
  knownDescriptors: ZendValue[],
): string | undefined {
  const fields = php.zend.readEntries(item);
  const [type, target = null, mode] = [0, 1, 2].map((index) => fields.get(index));
  switch (type) {
    case 'null':
      return undefined;
    case 'pipe':
      return fields.has(1) ? undefined : "Missing mode parameter for 'pipe'";
    case 'redirect':
      return knownDescriptors.includes(target) ? undefined : 'Redirection target not found';
    case 'file':
      if (typeof target !== 'string' || typeof mode !== 'string')
        return "Missing file name or mode for 'file'";
      return canOpenFile(php, target, mode) ? undefined : `Failed to open ${target}`;
    case 'pty':
    case 'socket':
      return `${type} descriptors are not supported on this system`;
    default:
      return 'Descriptor item must be a stream or a valid descriptor spec';
  }
}

function canOpenFile({ fs }: PhpInstance, path: string, mode: string): boolean {
  if (path.includes('://')) return true;
  if (fs.analyzePath(path).exists) return !mode.startsWith('x');
  return !mode.startsWith('r') && fs.analyzePath(getParentPath(path) || '.').exists;
}
