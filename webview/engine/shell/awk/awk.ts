import { type Invocation, requireOperands, splitAssignment } from '../command';
import { expandEscapes } from '../io/escapes';
import { openOperand, openStream, readOperandText, STDIN_OPERAND } from '../io/open-stream';
import type { Stream } from '../io/streams';
import { parseArguments } from '../options';
import { assertVariableName } from './expression-parser';
import { ProgramParser } from './program-parser';
import { Runtime } from './runtime';
import { parseInputValue, toNumber } from './values';

const ASSIGNMENT_OPERAND = /^[A-Za-z_]\w*=/;

/** `awk`. A program runs synchronously, so it cannot have `getline`, pipes or `system`. */
export async function runAwkProgram({ shell, args }: Invocation): Promise<number> {
  const { options, operands } = parseArguments(args, 'F= f= v=', { stopsAtOperand: true });
  const sources = options.has('f') ? [] : requireOperands(operands).splice(0, 1);
  for (const path of options.get('f') ?? []) sources.push(await readOperandText(shell, path));
  const runtime = new Runtime();
  const program = new ProgramParser(sources.join('\n'), runtime).parseProgram();
  const streamsByPath = new Map<string, Stream>();

  async function flushOutputs(): Promise<void> {
    for (const [path, { text, mode }] of runtime.pendingOutputs) {
      runtime.pendingOutputs.delete(path);
      const stream = streamsByPath.get(path) ?? openStream(shell, path, mode);
      streamsByPath.set(path, stream);
      await shell.writeToStream(stream, text);
    }
  }

  async function processInput(): Promise<void> {
    const hasFile = operands.some((operand) => !ASSIGNMENT_OPERAND.test(operand));
    for (const operand of hasFile ? operands : [...operands, STDIN_OPERAND]) {
      if (ASSIGNMENT_OPERAND.test(operand)) {
        applyAssignment(runtime, operand);
        continue;
      }
      runtime.setVariable('FILENAME', operand);
      runtime.setVariable('FNR', 0);
      for await (const lines of openOperand(shell, operand).readLineBatches(shell.signal)) {
        for (const line of lines) {
          for (const name of ['NR', 'FNR'])
            runtime.setVariable(name, toNumber(runtime.getVariable(name)) + 1);
          runtime.setField(0, line);
          if (program.runRules() === 'exit') return;
        }
        await flushOutputs();
      }
    }
  }

  for (const [name, value] of Object.entries(shell.getEnvironment()))
    runtime.getArray('ENVIRON').set(name, parseInputValue(value));
  for (const separator of options.get('F') ?? []) applyAssignment(runtime, `FS=${separator}`);
  for (const assignment of options.get('v') ?? []) applyAssignment(runtime, assignment);
  try {
    if (program.runBegin() !== 'exit' && program.readsInput) {
      await flushOutputs();
      await processInput();
    }
    program.runEnd();
  } finally {
    await flushOutputs();
  }
  return runtime.exitCode;
}

function applyAssignment(runtime: Runtime, assignment: string): void {
  const [name, value = ''] = splitAssignment(assignment);
  assertVariableName(name);
  runtime.setVariable(name, parseInputValue(expandEscapes(value, 'string')));
}
