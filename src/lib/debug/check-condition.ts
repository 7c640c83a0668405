import { PROJECT_DIRECTORY } from '../../protocol/paths';
import { collectOutput } from '../engine/collect-output';
import type { Spawn } from '../engine/spawn';

/** It parses the expression without running it. */
const CHECK_SCRIPT = String.raw`
try {
    token_get_all("<?php return $argv[1];", TOKEN_PARSE);
} catch (CompileError $error) {
    echo ucfirst(str_replace('token ";"', 'end', $error->getMessage()));
}`;

/** Returns PHP's message for a syntax error. Xdebug would take such a condition for false, and say nothing. */
export async function findConditionError(spawn: Spawn, condition: string): Promise<string | undefined> {
  if (condition === '') return undefined;
  const { stdout, error } = await collectOutput(
    spawn(['php', '-r', CHECK_SCRIPT, '--', condition], PROJECT_DIRECTORY, {}),
  );
  if (error) throw error;
  return stdout || undefined;
}
