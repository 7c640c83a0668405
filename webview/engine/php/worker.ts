// The worker that runs one PHP command-line process.
import { type ProcessContext, serveProgram } from '../process/serve-program';
import { loadComposerFile } from './composer-file';
import { connectProcess } from './connect-process';
import { createPhpInstance, type PhpInstance } from './php-instance';
import { createSystemFiles, PHP_BINARY_PATH, PHP_INI_PATH } from './system-files';

const EXIT_CODE_MASK = 0xff;

async function runCommandLine(php: PhpInstance, context: ProcessContext): Promise<number> {
  const { command, cwd } = context.description;
  await loadComposerFile(php.fs, command);
  connectProcess(php, context);
  php.fs.chdir(cwd);
  for (const argument of [PHP_BINARY_PATH, '-c', PHP_INI_PATH, ...command.slice(1)]) {
    php.callWithStrings('wasm_add_cli_arg', argument);
  }

  try {
    return (await php.callEntryPoint('run_cli')) & EXIT_CODE_MASK;
  } catch (error) {
    if (isExitStatus(error)) return error.status & EXIT_CODE_MASK;
    throw error;
  }
}

/** Emscripten implements libc's `exit()` by throwing this. */
function isExitStatus(value: unknown): value is { status: number } {
  return value instanceof Object && 'name' in value && value.name === 'ExitStatus';
}

serveProgram(async (getRuntime) => {
  const runtime = await getRuntime();
  const php = await createPhpInstance(runtime);
  createSystemFiles(php.fs, runtime);
  return (context) => runCommandLine(php, context);
});
