// The script of the buffered utilities. It is ten times the size of the shell, which loads it only on demand.
import { Buffer } from 'buffer';
import { Bash, defineCommand, type ExecResult } from 'just-bash/browser';
import { SYSTEM_DIRECTORY } from '../../../../src/protocol/commands';
import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import { decodeText, encodeText, hasEscapedBytes } from '../io/text-codec';
import type { UtilityScope } from './buffered-run';
import { createFileSystemAdapter } from './file-system-adapter';

const TEXT_FILTER_NAMES: BufferedUtilityName[] = ['awk', 'sed', 'tr'];
/** just-bash's defaults are meant for untrusted scripts on a server, and would reject a file of ordinary size. */
const MAX_STEP_COUNT = 100_000_000;
const EXECUTION_LIMITS = {
  maxAwkIterations: MAX_STEP_COUNT,
  maxCommandCount: MAX_STEP_COUNT,
  maxJqIterations: MAX_STEP_COUNT,
  maxLoopIterations: MAX_STEP_COUNT,
  maxSedIterations: MAX_STEP_COUNT,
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
    stdin: encodeInput(name, stdin),
    stdinKind: 'bytes',
  });
  return {
    output: utilityResult ? encodeOutput(utilityResult) : new Uint8Array(),
    errorText: stderr,
    exitCode,
  };
};

/**
 * just-bash 3.6.5 reads input that is not UTF-8 as Latin-1, and a text filter then writes it as UTF-8. It leaves text
 * with escaped bytes alone, so in that form the bytes come out as they went in.
 */
function encodeInput(name: BufferedUtilityName, bytes: Uint8Array): string {
  const text = TEXT_FILTER_NAMES.includes(name) ? decodeText(bytes) : '';
  return hasEscapedBytes(text) ? text : Buffer.from(bytes).toString('latin1');
}

function encodeOutput({ stdout, stdoutKind, stdoutEncoding }: ExecResult): Uint8Array {
  const isBinary = (stdoutKind === 'bytes' || stdoutEncoding === 'binary') && !hasEscapedBytes(stdout);
  return isBinary ? new Uint8Array(Buffer.from(stdout, 'latin1')) : encodeText(stdout);
}
