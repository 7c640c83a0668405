import type { Assignment, Command, CommandArgument, Function as FunctionDefinition, Statement } from 'unbash';
import { ReturnRequest, UnsupportedSyntaxError } from '../errors';
import { evaluateArithmeticText } from '../expansion/arithmetic';
import { expandToFields, expandToText } from '../expansion/words';
import { quoteWord } from '../parse-source';
import type { SavedVariables, Shell } from '../shell';
import { applyRedirections, withRedirections } from './redirections';

/** `$_` is part of the state that a terminal keeps, so a huge argument is not recorded. */
const MAX_LAST_ARGUMENT_LENGTH = 4096;

/** Runs a command name with its assignments, arguments and redirections. */
export async function runSimpleCommand(shell: Shell, node: Command): Promise<number> {
  shell.substitutionExitCode = 0;
  const assignments = node.prefix.filter((item) => item.type === 'Assignment');
  const [name, ...args] = await expandArguments(shell, node.name ? [node.name, ...node.args] : []);
  if (name === undefined) {
    for (const assignment of assignments) await applyAssignment(shell, assignment);
    return withRedirections(shell, node.redirects, async () => shell.substitutionExitCode);
  }
  if (name === 'exec' && args.length === 0) {
    await applyRedirections(shell, node.redirects);
    return 0;
  }

  if (shell.options.has('xtrace')) await shell.writeErrorLine(`+ ${[name, ...args].join(' ')}`);
  const savedVariables = new Map(
    assignments.map((assignment) => [assignment.name, shell.getVariable(assignment.name)]),
  );
  try {
    for (const assignment of assignments) {
      await applyAssignment(shell, assignment);
      shell.exportVariable(assignment.name);
    }
    // Quoting a name keeps its alias from applying.
    const alias = node.name?.text === name ? shell.aliases.get(name) : undefined;
    const exitCode = await withRedirections(shell, node.redirects, () =>
      alias === undefined ? runFunctionOrCommand(shell, name, args) : runAlias(shell, name, alias, args),
    );
    for (const argument of node.args.filter(isArrayAssignment)) await applyAssignment(shell, argument);
    recordLastArgument(shell, args.at(-1) ?? name);
    return exitCode;
  } finally {
    shell.restoreVariables(savedVariables);
  }
}

function recordLastArgument({ variables }: Shell, argument: string): void {
  variables.set('_', {
    values: argument.length > MAX_LAST_ARGUMENT_LENGTH ? [] : [argument],
    isExported: false,
  });
}

/** `local` and `export` get a scalar assignment as one field. Of an array they get the name, and it is assigned later. */
async function expandArguments(shell: Shell, commandArguments: CommandArgument[]): Promise<string[]> {
  const fieldLists: string[][] = [];
  for (const argument of commandArguments) {
    if (argument.type === 'Word') {
      fieldLists.push(await expandToFields(shell, [argument]));
    } else if (argument.value.type === 'Word') {
      const prefix = argument.append ? (shell.getValue(argument.name) ?? '') : '';
      fieldLists.push([`${argument.name}=${prefix}${await expandToText(shell, argument.value)}`]);
    } else {
      fieldLists.push([argument.name]);
    }
  }
  return fieldLists.flat();
}

function isArrayAssignment(argument: CommandArgument): argument is Assignment {
  return argument.type === 'Assignment' && argument.value.type === 'ArrayValue';
}

async function applyAssignment(
  shell: Shell,
  { name, value, append, index, text }: Assignment,
): Promise<void> {
  if (value.type === 'ArrayValue') {
    const elements = await expandToFields(shell, value.elements);
    return shell.setValues(name, append ? [...shell.getVariable(name).values, ...elements] : elements);
  }
  const expandedValue = await expandToText(shell, value);
  const elementIndex = index
    ? Number(await evaluateArithmeticText(shell, await expandToText(shell, index)))
    : 0;
  const values = [...shell.getVariable(name).values];
  if (elementIndex < 0 || elementIndex > values.length)
    throw new UnsupportedSyntaxError(`${text} (a sparse array)`);
  values[elementIndex] = (append ? (values[elementIndex] ?? '') : '') + expandedValue;
  shell.setValues(name, values);
}

/** An alias does not apply inside its own replacement. */
async function runAlias(shell: Shell, name: string, replacement: string, args: string[]): Promise<number> {
  shell.aliases.delete(name);
  try {
    return await shell.runSource([replacement, ...args.map(quoteWord)].join(' '));
  } finally {
    shell.aliases.set(name, replacement);
  }
}

function runFunctionOrCommand(shell: Shell, name: string, args: string[]): Promise<number> {
  const definition = shell.functions.get(name);
  return definition
    ? callFunction(shell, definition, args)
    : shell.process.executor.runCommand(shell, [name, ...args]);
}

async function callFunction(
  shell: Shell,
  { body, pos, end }: FunctionDefinition,
  args: string[],
): Promise<number> {
  const statements: readonly Statement[] =
    body.type === 'CompoundList'
      ? body.commands
      : [{ type: 'Statement', pos, end, command: body, background: false }];
  const { positionalParameters } = shell;
  const callFrame: SavedVariables = new Map();
  shell.positionalParameters = args;
  shell.callFrames.push(callFrame);
  try {
    return await shell.process.executor.runStatements(shell, statements);
  } catch (error) {
    if (error instanceof ReturnRequest) return error.exitCode;
    throw error;
  } finally {
    shell.callFrames.pop();
    shell.restoreVariables(callFrame);
    shell.positionalParameters = positionalParameters;
  }
}
