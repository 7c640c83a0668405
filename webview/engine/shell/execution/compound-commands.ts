import type { ArithmeticFor, Case, CompoundList, For, If, While, Word } from 'unbash';
import { LoopRequest } from '../errors';
import { evaluateArithmetic } from '../expansion/arithmetic';
import { compilePattern } from '../expansion/patterns';
import { expandToFields, expandToPattern, expandToText } from '../expansion/words';
import type { Shell } from '../shell';
import { runAsCondition, runStatements } from './statements';

export async function runIf(shell: Shell, node: If): Promise<number> {
  for (const branch of [node, ...node.elif]) {
    if (await testClause(shell, branch.clause)) return runStatements(shell, branch.then.commands);
  }
  return runStatements(shell, node.else?.commands ?? []);
}

export async function runCase(shell: Shell, { word, items }: Case): Promise<number> {
  const subject = await expandToText(shell, word);
  let exitCode = 0;
  let fallsThrough = false;
  for (const { pattern, body, terminator = ';;' } of items) {
    if (!fallsThrough && !(await matchesAnyPattern(shell, subject, pattern))) continue;
    exitCode = await runStatements(shell, body.commands);
    if (terminator === ';;') break;
    fallsThrough = terminator === ';&';
  }
  return exitCode;
}

export async function runFor(shell: Shell, { name, wordlist, body }: For): Promise<number> {
  const values = wordlist ? await expandToFields(shell, wordlist) : shell.positionalParameters;
  return runLoop(shell, body, async (iterationIndex) => {
    const value = values[iterationIndex];
    if (value !== undefined) shell.setValues(name.value, [value]);
    return value !== undefined;
  });
}

export function runArithmeticFor(
  shell: Shell,
  { initialize, test, update, body }: ArithmeticFor,
): Promise<number> {
  return runLoop(shell, body, async (iterationIndex) => {
    await evaluateArithmetic(shell, iterationIndex === 0 ? initialize : update);
    return !test || (await evaluateArithmetic(shell, test)) !== 0n;
  });
}

export function runWhile(shell: Shell, { kind, clause, body }: While): Promise<number> {
  return runLoop(shell, body, async () => (await testClause(shell, clause)) === (kind === 'while'));
}

/** `startIteration` returns false to end the loop. */
async function runLoop(
  shell: Shell,
  body: CompoundList,
  startIteration: (iterationIndex: number) => Promise<boolean>,
): Promise<number> {
  let exitCode = 0;
  for (let iterationIndex = 0; ; iterationIndex++) {
    shell.signal.throwIfAborted();
    shell.loopDepth += 1;
    try {
      if (!(await startIteration(iterationIndex))) return exitCode;
      exitCode = await runStatements(shell, body.commands);
    } catch (error) {
      if (!(error instanceof LoopRequest)) throw error;
      if (error.loopCount > 1) throw new LoopRequest(error.action, error.loopCount - 1);
      if (error.action === 'break') return 0;
      exitCode = 0;
    } finally {
      shell.loopDepth -= 1;
    }
  }
}

async function testClause(shell: Shell, clause: CompoundList): Promise<boolean> {
  return (await runAsCondition(shell, () => runStatements(shell, clause.commands))) === 0;
}

async function matchesAnyPattern(shell: Shell, subject: string, patterns: readonly Word[]): Promise<boolean> {
  for (const pattern of patterns) {
    if (compilePattern(await expandToPattern(shell, pattern)).test(subject)) return true;
  }
  return false;
}
