// The `git` program: a command, or the long-lived process that answers the screens.
import { STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE } from '../../../src/protocol/engine';
import { GIT_SERVICE_COMMAND, type GitAppFunctions, type GitProgress } from '../../../src/protocol/git';
import { AsyncStreams, BrokenHandleError } from '../process/async-streams';
import { serveCalls } from '../process/serve-calls';
import { type ProcessContext, serveProgram } from '../process/serve-program';
import { connectSsh } from '../ssh/ssh-client';
import { runCommandLine } from './cli/command-line';
import { OutputClosedError } from './cli/output';
import type { GitEnvironment } from './environment';
import { createGitFunctions } from './service/git-functions';
import { createVolumeFiles } from './storage/volume-files';

const PROGRESS_INTERVAL_MS = 100;

function createProgressReporter(app: GitAppFunctions): GitEnvironment['reportProgress'] {
  let lastReport: { phase?: GitProgress['phase']; timeMs: number } = { timeMs: 0 };
  return (progress) => {
    if (progress.phase === lastReport.phase && Date.now() - lastReport.timeMs < PROGRESS_INTERVAL_MS) return;
    lastReport = { phase: progress.phase, timeMs: Date.now() };
    void app.reportProgress(progress);
  };
}

async function runGit(context: ProcessContext): Promise<number> {
  const { command, cwd, env, inheritedHandles } = context.description;
  const streams = new AsyncStreams(context.streams);
  // The functions need the app's, so they are filled in after the connection is made.
  const gitFunctions = {};
  const app = serveCalls<GitAppFunctions>(context, gitFunctions);
  const environment: GitEnvironment = {
    app,
    files: createVolumeFiles(context),
    connectSsh: (target, sshFunctions) => connectSsh(streams, target, sshFunctions),
    reportProgress: createProgressReporter(app),
  };

  if (command[1] === GIT_SERVICE_COMMAND[1]) {
    Object.assign(gitFunctions, createGitFunctions(environment, cwd));
    await streams.readBytes(STDIN_HANDLE);
    return 0;
  }
  return runCommandLine(command.slice(1), {
    environment,
    cwd,
    env,
    isTerminal: inheritedHandles.some(({ handle, terminalSize }) => handle === STDOUT_HANDLE && terminalSize),
    writeBytes: (stream, bytes) =>
      streams
        .writeBytes(stream === 'stdout' ? STDOUT_HANDLE : STDERR_HANDLE, bytes)
        .catch((error: unknown) => {
          throw error instanceof BrokenHandleError ? new OutputClosedError() : error;
        }),
  });
}

serveProgram(() => Promise.resolve(runGit));
