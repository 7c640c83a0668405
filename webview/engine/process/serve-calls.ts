import { type BirpcReturn, createBirpc } from 'birpc';
import { REMOTE_CALL_OPTIONS } from '../../../src/protocol/remote-calls';
import type { ProcessContext } from './serve-program';

/** The program's end of `connectToProgram`: answers calls to `programFunctions`, and returns the app's functions. */
export function serveCalls<AppFunctions extends object>(
  context: ProcessContext,
  programFunctions: object,
): BirpcReturn<AppFunctions, object> {
  return createBirpc<AppFunctions, object>(programFunctions, {
    ...REMOTE_CALL_OPTIONS,
    post: (message: unknown) => context.host.sendOperation({ type: 'message', message }),
    on: (listener) => {
      context.onMessage = listener;
    },
  });
}
