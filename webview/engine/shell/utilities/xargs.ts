import { STDIN_HANDLE } from '../../../../src/protocol/engine';
import { type Invocation, parseInteger } from '../command';
import { CANNOT_EXECUTE_EXIT_CODE, CommandError, NOT_FOUND_EXIT_CODE } from '../errors';
import { runShell } from '../execution/subshells';
import { readOperandText, STDIN_OPERAND } from '../io/open-stream';
import { NULL_STREAM } from '../io/streams';
import { parseArguments, type ParsedArguments } from '../options';

const COMMAND_FAILED_EXIT_CODE = 123;
/** The exit codes of a command that end `xargs` at once, with the code of `xargs` for each. */
const FINAL_EXIT_CODES = new Map([
  [CANNOT_EXECUTE_EXIT_CODE, CANNOT_EXECUTE_EXIT_CODE],
  [NOT_FOUND_EXIT_CODE, NOT_FOUND_EXIT_CODE],
  [255, 124],
]);

/** `xargs`. It accepts `-P`, and still runs one command at a time. */
export async function runWithInputArguments({ shell, args }: Invocation): Promise<number> {
  const syntax = '0|null r|no-run-if-empty d|delimiter= I= n|max-args= P|max-procs=';
  const parsedArguments = parseArguments(args, syntax, { stopsAtOperand: true });
  const items = splitItems(await readOperandText(shell, STDIN_OPERAND), parsedArguments);

  let hasFailed = false;
  for (const command of createCommands(items, parsedArguments)) {
    const subshell = shell.fork();
    subshell.descriptors.set(STDIN_HANDLE, NULL_STREAM);
    const exitCode = await runShell(subshell, () => shell.process.executor.runCommand(subshell, command));
    const finalExitCode = FINAL_EXIT_CODES.get(exitCode);
    if (finalExitCode) return finalExitCode;
    hasFailed ||= exitCode !== 0;
  }
  return hasFailed ? COMMAND_FAILED_EXIT_CODE : 0;
}

function splitItems(text: string, { options }: ParsedArguments): string[] {
  const delimiter = options.has('0') ? '\0' : options.get('d')?.at(-1)?.replace('\\n', '\n');
  if (delimiter)
    return text.split(delimiter).filter((item, index, items) => item !== '' || index < items.length - 1);
  if (options.has('I')) return text.match(/\S.*/g) ?? [];
  const words = text.match(/(?:"[^"\n]*"|'[^'\n]*'|\\.|\S)+/g) ?? [];
  return words.map((word) => word.replace(/"([^"]*)"|'([^']*)'|\\(.)/g, '$1$2$3'));
}

function createCommands(items: string[], { options, operands }: ParsedArguments): string[][] {
  const command = operands.length > 0 ? operands : ['echo'];
  const placeholder = options.get('I')?.at(-1);
  if (placeholder)
    return items.map((item) => command.map((argument) => argument.replaceAll(placeholder, () => item)));
  if (items.length === 0) return options.has('r') ? [] : [command];

  const batchSize = parseInteger(options.get('n')?.at(-1) ?? String(items.length));
  if (batchSize < 1) throw new CommandError('option -n needs a value of 1 or more');
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) => [
    ...command,
    ...items.slice(index * batchSize, (index + 1) * batchSize),
  ]);
}
