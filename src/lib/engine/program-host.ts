import { createBirpc } from 'birpc';
import type { Program } from '../../protocol/engine';
import { REMOTE_CALL_OPTIONS } from '../../protocol/remote-calls';
import type { SpawnTarget } from './spawn';

export interface HostedProcess {
  project: SpawnTarget;
  /** The programs of its parent, its parent's parent, and so on. */
  ancestorPrograms: Program[];
  ended: Promise<unknown>;
}

/** Returns the app's functions for one process, which calls them through `serveCalls`. */
export type ProgramHost = (process: HostedProcess) => object;

/** Answers a process's calls to `appFunctions`. Returns the receiver of its messages. */
export function answerCalls(
  appFunctions: object,
  sendMessage: (message: unknown) => void,
): (message: unknown) => void {
  let receiveMessage: ((message: unknown) => void) | undefined;
  createBirpc(appFunctions, {
    ...REMOTE_CALL_OPTIONS,
    post: sendMessage,
    on: (listener) => {
      receiveMessage = listener;
    },
  });
  return (message) => receiveMessage?.(message);
}
