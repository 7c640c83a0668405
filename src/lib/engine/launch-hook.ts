import { toError } from '../errors/to-error';
import type { Volume } from '../files/volume';
import type { ProcessResult } from './spawn';

/** A process that is about to start. */
export interface Launch {
  command: string[];
  cwd: string;
  env: Record<string, string>;
  /** Set by a hook that has done the command's work. The process then exits with code 0, without a worker. */
  isComplete?: boolean;
  /** Runs when the process has ended, however it ended. A rejection becomes the `error` of the process. */
  finish?: (exitCode: number, hasExitedItself: boolean) => Promise<void>;
}

/** Lets a feature adjust the commands that concern it, whether a screen, the shell or a script starts them. */
export type LaunchHook = (launch: Launch, volume: Volume) => Promise<Launch>;

export async function applyLaunchHooks(
  hooks: LaunchHook[],
  { command, cwd, env }: Launch,
  volume: Volume,
): Promise<Launch> {
  let launch: Launch = { command, cwd, env };
  for (const hook of hooks) launch = await hook(launch, volume);
  return launch;
}

/** Returns the error of the process. A `launch` that has rejected is that error already. */
export async function finishLaunch(
  launch: Promise<Launch>,
  { exitCode, error }: ProcessResult,
  hasExitedItself: boolean,
): Promise<Error | undefined> {
  try {
    await (await launch).finish?.(exitCode, hasExitedItself);
    return error;
  } catch (finishError) {
    return error ?? toError(finishError);
  }
}
