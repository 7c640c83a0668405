// Repairs the proc_* functions of @php-wasm 3.1.56:
// 1. proc_terminate() calls a kill() that always fails.
// 2. proc_get_status() reports an ended child as stopped, and never as signaled.
// 3. proc_open() frees uninitialised pointers when it rejects an argument, which corrupts the heap.
import type { Handle } from '../../../../src/protocol/engine';
import type { PhpInstance } from '../php-instance';
import { isComposite, type ZendValue } from '../zend/zend-api';
import type { ChildTable } from './child-table';
import { findCommandError, findSpecError } from './proc-open-arguments';

const SIGTERM = 15;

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
    const status = zend.takeEntries(returnValue);
    const childEnd = children.findEnd(child);
    const exitCode = childEnd && childEnd.signal === undefined ? childEnd.exitCode : undefined;
    zend.setArrayItems(returnValue, {
      command: status.get('command') as string,
      pid: child,
      ...(Number(php.version) >= 8.3 && { cached: exitCode !== undefined }),
      running: childEnd === undefined,
      signaled: childEnd?.signal !== undefined,
      stopped: false,
      exitcode: exitCode ?? -1,
      termsig: childEnd?.signal ?? 0,
      stopsig: 0,
    });
  });

  functions.replaceFunction('proc_open', 'zaz|zzz', ([command, spec], { returnValue, callOriginal }) => {
    const error = findCommandError(php, command) ?? findSpecError(php, spec);
    if (!error) return callOriginal();
    zend.raiseError(error);
    zend.writeValue(returnValue, false);
  });
}
