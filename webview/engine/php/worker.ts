// The worker that runs one PHP command-line process.
import { HOME_DIRECTORY, resolvePath } from '../../../src/protocol/paths';
import { type ProcessContext, serveProgram } from '../process/serve-program';
import { loadComposerFile } from './composer-file';
import { connectProcess } from './connect-process';
import { createPhpInstance, type PhpInstance } from './php-instance';
import { createSystemFiles, PHP_BINARY_PATH, PHP_INI_PATH } from './system-files';

const EXIT_CODE_MASK = 0xff;
const MAX_PATH_LENGTH = 255;
/** ImageMagick looks for its configuration here at every start. */
const PROBED_PATH = `${HOME_DIRECTORY}/.config/ImageMagick`;

async function runCommandLine(php: PhpInstance, context: ProcessContext): Promise<number> {
  const { command, cwd } = context.description;
  await loadComposerFile(php.fs, command);
  const { finishRequest } = connectProcess(php, context);
  // One request then covers the probe, the working directory and the script, whichever argument that is.
  context.files.lookUpAhead([
    PROBED_PATH,
    ...command.map((argument) => resolvePath(cwd, argument.slice(0, MAX_PATH_LENGTH))),
  ]);
  php.fs.chdir(cwd);
  for (const argument of [PHP_BINARY_PATH, '-c', PHP_INI_PATH, ...command.slice(1)]) {
    php.callWithStrings('wasm_add_cli_arg', argument);
  }

  try {
    return (await php.callEntryPoint('run_cli')) & EXIT_CODE_MASK;
  } catch (error) {
    if (isExitStatus(error)) return error.status & EXIT_CODE_MASK;
    throw error;
  } finally {
    finishRequest();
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
