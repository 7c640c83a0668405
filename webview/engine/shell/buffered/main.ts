// The script of the buffered utilities. It is five times the size of the shell, which loads it only on demand.
import { Buffer } from 'buffer';
import { Bash, defineCommand, type ExecResult } from 'just-bash/browser';
import { SYSTEM_DIRECTORY } from '../../../../src/protocol/commands';
import { encodeText, hasEscapedBytes } from '../io/text-codec';
import type { UtilityScope } from './buffered-run';
import { createFileSystemAdapter } from './file-system-adapter';

/** just-bash's defaults are meant for untrusted scripts on a server, and would reject a file of ordinary size. */
const MAX_STEP_COUNT = 100_000_000;
const EXECUTION_LIMITS = {
  maxCommandCount: MAX_STEP_COUNT,
  maxJqIterations: MAX_STEP_COUNT,
  maxLoopIterations: MAX_STEP_COUNT,
};

(globalThis as UtilityScope).runJustBashCommand = async ({ name, args, cwd, env, stdin, files }) => {
  // `Bash.exec` returns text, in which a byte above 127 is ambiguous. The utility's own result says which it holds.
  let utilityResult: ExecResult | undefined;
  const recordResult = defineCommand(name, async (utilityArguments, { origCommand }) => {
    if (!origCommand) throw new Error(`just-bash has no command named ${name}`);
    utilityResult = await origCommand(utilityArguments);
    return { stdout: '', stderr: utilityResult.stderr, exitCode: utilityResult.exitCode };
  });
  const bash = new Bash({
    fs: createFileSystemAdapter(files),
    cwd,
    env: { ...env, PATH: SYSTEM_DIRECTORY },
    commands: [name],
    customCommands: [recordResult],
    executionLimits: EXECUTION_LIMITS,
    defenseInDepth: false,
  });

  const { stderr, exitCode } = await bash.exec(name, {
    args,
    stdin: Buffer.from(stdin).toString('latin1'),
    stdinKind: 'bytes',
  });
  return {
    output: utilityResult ? encodeOutput(utilityResult) : new Uint8Array(),
    errorText: stderr,
    exitCode,
  };
};

function encodeOutput({ stdout, stdoutKind, stdoutEncoding }: ExecResult): Uint8Array {
  const isBinary = (stdoutKind === 'bytes' || stdoutEncoding === 'binary') && !hasEscapedBytes(stdout);
  return isBinary ? new Uint8Array(Buffer.from(stdout, 'latin1')) : encodeText(stdout);
}
