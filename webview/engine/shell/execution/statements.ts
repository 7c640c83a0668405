import type { AndOr, Pipeline, PipelineNode, Statement } from 'unbash';
import { STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import { ExitRequest, FatalError, UnsupportedSyntaxError } from '../errors';
import { evaluateArithmetic } from '../expansion/arithmetic';
import { MemoryPipe } from '../io/memory-pipe';
import { NULL_STREAM } from '../io/streams';
import type { Shell } from '../shell';
import { runArithmeticFor, runCase, runFor, runIf, runWhile } from './compound-commands';
import { evaluateTestExpression } from './conditions';
import { withRedirections } from './redirections';
import { runSimpleCommand } from './simple-command';
import { runShell, startJob } from './subshells';

/** Asynchronous recursion overflows no stack, so without a limit it would take all memory. */
const MAX_COMMAND_DEPTH = 2000;
/** An ended job is kept so that `wait` can return its exit code. */
const MAX_REMEMBERED_JOB_COUNT = 1024;
/** Any other command fails only through one of these inside it, where `set -e` has been applied already. */
const ERREXIT_NODE_TYPES: PipelineNode['type'][] = [
  'ArithmeticCommand',
  'Command',
  'Pipeline',
  'Subshell',
  'TestCommand',
];

export async function runStatements(shell: Shell, statements: readonly Statement[]): Promise<number> {
  let exitCode = 0;
  for (const { command, background } of statements) {
    exitCode = background ? runInBackground(shell, command) : await runAndOrList(shell, command);
    shell.lastExitCode = exitCode;
  }
  return exitCode;
}

/** Runs a command whose failure `set -e` ignores. */
export async function runAsCondition(shell: Shell, runCondition: () => Promise<number>): Promise<number> {
  shell.conditionDepth += 1;
  try {
    return await runCondition();
  } finally {
    shell.conditionDepth -= 1;
  }
}

function runInBackground(shell: Shell, list: PipelineNode | AndOr): number {
  const job = startJob(shell, (subshell) => {
    subshell.descriptors.set(STDIN_HANDLE, NULL_STREAM);
    return runAndOrList(subshell, list);
  });
  shell.lastJobId = ++shell.process.lastJobId;
  shell.jobs.set(shell.lastJobId, job);
  for (const [jobId, { isRunning }] of shell.jobs) {
    if (shell.jobs.size <= MAX_REMEMBERED_JOB_COUNT) break;
    if (!isRunning) shell.jobs.delete(jobId);
  }
  return 0;
}

async function runAndOrList(shell: Shell, list: PipelineNode | AndOr): Promise<number> {
  const { commands, operators } = list.type === 'AndOr' ? list : { commands: [list], operators: [] };
  for (const [index, node] of commands.entries()) {
    const isSkipped = index > 0 && (operators[index - 1] === '&&') !== (shell.lastExitCode === 0);
    if (isSkipped) continue;
    const isTested = index < operators.length || isNegated(node);
    shell.lastExitCode = await (isTested
      ? runAsCondition(shell, () => runNode(shell, node))
      : runNode(shell, node));
    if (node.type !== 'Pipeline') shell.pipelineExitCodes = [shell.lastExitCode];
    if (shell.commandDepth === 0) shell.onPipelineEnd?.();
    if (!isTested && shell.lastExitCode !== 0) await handleFailure(shell, node);
  }
  return shell.lastExitCode;
}

/** Runs the ERR trap, and applies `set -e`. */
async function handleFailure(shell: Shell, node: PipelineNode): Promise<void> {
  const { lastExitCode, errorTrap, options, conditionDepth, callFrames } = shell;
  const { type } = node.type === 'Redirected' ? node.command : node;
  if (conditionDepth > 0 || !ERREXIT_NODE_TYPES.includes(type)) return;
  if (errorTrap && (callFrames.length === 0 || options.has('errtrace'))) {
    await runAsCondition(shell, () => shell.runSource(errorTrap));
    shell.lastExitCode = lastExitCode;
  }
  if (options.has('errexit')) throw new ExitRequest(lastExitCode);
}

function isNegated(node: PipelineNode): boolean {
  return node.type === 'Pipeline' && node.prefixes.filter(({ type }) => type === 'Negation').length % 2 === 1;
}

async function runNode(shell: Shell, node: PipelineNode): Promise<number> {
  await shell.process.yieldIfDue();
  shell.signal.throwIfAborted();
  if (shell.commandDepth >= MAX_COMMAND_DEPTH) {
    throw new FatalError(`commands are nested more than ${MAX_COMMAND_DEPTH} deep`);
  }
  shell.commandDepth += 1;
  try {
    return await dispatchNode(shell, node);
  } catch (error) {
    return await shell.reportFailure('sh', error);
  } finally {
    shell.commandDepth -= 1;
  }
}

async function dispatchNode(shell: Shell, node: PipelineNode): Promise<number> {
  switch (node.type) {
    case 'Command':
      return runSimpleCommand(shell, node);
    case 'Pipeline':
      return runPipeline(shell, node);
    case 'Redirected':
      return withRedirections(shell, node.redirects, () => runNode(shell, node.command));
    case 'BraceGroup':
      return runStatements(shell, node.body.commands);
    case 'Subshell':
      return runShell(shell.fork(), (subshell) => runStatements(subshell, node.body.commands));
    case 'If':
      return runIf(shell, node);
    case 'Case':
      return runCase(shell, node);
    case 'For':
      return runFor(shell, node);
    case 'ArithmeticFor':
      return runArithmeticFor(shell, node);
    case 'While':
      return runWhile(shell, node);
    case 'TestCommand':
      return (await evaluateTestExpression(shell, node.expression)) ? 0 : 1;
    case 'ArithmeticCommand':
      return (await evaluateArithmetic(shell, node.expression)) === 0n ? 1 : 0;
    case 'Function':
      shell.functions.set(node.name.value, node);
      return 0;
    case 'Select':
    case 'Coproc':
      throw new UnsupportedSyntaxError(node.type.toLowerCase());
  }
}

async function runPipeline(shell: Shell, pipeline: Pipeline): Promise<number> {
  const startedAtMs = performance.now();
  const [firstCommand, secondCommand] = pipeline.commands;
  const exitCode = await (firstCommand && !secondCommand
    ? runNode(shell, firstCommand)
    : runStages(shell, pipeline));
  if (pipeline.prefixes.some(({ type }) => type === 'Time')) {
    await shell.writeErrorLine(`real ${((performance.now() - startedAtMs) / 1000).toFixed(3)}s`);
  }
  return isNegated(pipeline) ? Number(exitCode === 0) : exitCode;
}

/** Runs all commands of the pipeline at once. */
async function runStages(shell: Shell, { commands, operators }: Pipeline): Promise<number> {
  const pipes = operators.map(() => new MemoryPipe());
  const exitCodes = await Promise.all(
    commands.map(async (command, index) => {
      const subshell = shell.fork();
      const [inputPipe, outputPipe] = [pipes[index - 1], pipes[index]];
      if (inputPipe) subshell.descriptors.set(STDIN_HANDLE, { input: inputPipe.input });
      if (outputPipe) subshell.descriptors.set(STDOUT_HANDLE, outputPipe.writingEnd);
      if (outputPipe && operators[index] === '|&')
        subshell.descriptors.set(STDERR_HANDLE, outputPipe.writingEnd);
      const exitCode = await runShell(subshell, () => runNode(subshell, command));
      inputPipe?.close();
      outputPipe?.close();
      return exitCode;
    }),
  );
  shell.pipelineExitCodes = exitCodes;
  return (
    (shell.options.has('pipefail') ? exitCodes.filter((exitCode) => exitCode !== 0) : exitCodes).at(-1) ?? 0
  );
}
