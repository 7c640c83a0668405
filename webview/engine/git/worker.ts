// The `git` program: a command, or a process that answers the screens until it is killed.
import { GIT_SERVICE_COMMAND, type GitAppFunctions, type GitProgress } from '../../../src/protocol/git';
import { AsyncStreams } from '../process/async-streams';
import { serveCalls } from '../process/serve-calls';
import { type ProcessContext, serveProgram } from '../process/serve-program';
import { runCommandLine } from './cli/command-line';
import { Output } from './cli/output';
import { StandardOutput } from './cli/standard-output';
import type { GitEnvironment } from './environment';
import { createGitFunctions } from './service/git-functions';
import { createVolumeFiles } from './storage/volume-files';

const PROGRESS_INTERVAL_MS = 100;

function createEnvironment(
  context: ProcessContext,
  streams: AsyncStreams,
  app: GitAppFunctions,
  showProgress: (progress: GitProgress) => Promise<void>,
): GitEnvironment {
  let lastReport: { phase?: GitProgress['phase']; timeMs: number } = { timeMs: 0 };
  return {
    app,
    files: createVolumeFiles(context),
    // Most commands need no SSH, and initialising its libraries would delay each of them.
    connectSsh: async (target, sshFunctions) =>
      (await import('../ssh/ssh-client')).connectSsh(streams, target, sshFunctions),
    reportProgress: (progress) => {
      if (progress.phase === lastReport.phase && Date.now() - lastReport.timeMs < PROGRESS_INTERVAL_MS)
        return;
      lastReport = { phase: progress.phase, timeMs: Date.now() };
      void showProgress(progress);
    },
  };
}

function serveScreens(context: ProcessContext, streams: AsyncStreams): Promise<never> {
  // The functions need the app's, so they are filled in after the connection is made.
  const gitFunctions = {};
  const app = serveCalls<GitAppFunctions>(context, gitFunctions);
  const environment = createEnvironment(context, streams, app, app.reportProgress);
  Object.assign(gitFunctions, createGitFunctions(environment, context.description.cwd));
  return new Promise(() => undefined);
}

async function runCommand(context: ProcessContext, streams: AsyncStreams): Promise<number> {
  const { command, cwd, env, inheritedHandles } = context.description;
  const standardOutput = new StandardOutput(streams, inheritedHandles);
  const app = serveCalls<GitAppFunctions>(context, {});
  const environment = createEnvironment(context, streams, app, (progress) =>
    standardOutput.showProgress(progress),
  );
  const exitCode = await runCommandLine(command.slice(1), {
    environment,
    cwd,
    env,
    output: new Output(standardOutput),
  });
  await standardOutput.eraseProgress();
  return exitCode;
}

serveProgram(async () => (context) => {
  const runProgram = context.description.command[1] === GIT_SERVICE_COMMAND[1] ? serveScreens : runCommand;
  return runProgram(context, new AsyncStreams(context.streams));
});
