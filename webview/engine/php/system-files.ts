import { SYSTEM_DIRECTORY } from '../../../src/protocol/commands';
import { getParentPath } from '../../../src/protocol/paths';
import { SYSTEM_COMMAND_NAMES } from '../../../src/protocol/shell';
import { createExtensionFiles, getRuntimeIni } from '../runtimes/extensions';
import type { LoadedRuntime } from '../runtimes/loaded-runtime';
import type { EmscriptenFs } from './emscripten';
import phpIni from './php.ini';

export const PHP_BINARY_PATH = '/usr/bin/php';
export const PHP_INI_PATH = '/etc/php.ini';

/** Creates the in-memory files that PHP expects outside the volume. The project's settings override `programIni`. */
export function createSystemFiles(fs: EmscriptenFs, runtime: LoadedRuntime, programIni: string = ''): void {
  // PHP_BINARY is empty unless argv[0] names an executable file, and libraries search PATH for the others.
  for (const name of SYSTEM_COMMAND_NAMES) writeSystemFile(fs, `${SYSTEM_DIRECTORY}/${name}`, '', 0o555);
  fs.symlink(SYSTEM_DIRECTORY, '/bin');
  writeSystemFile(fs, PHP_INI_PATH, phpIni + programIni + getRuntimeIni(runtime), 0o444);
  createExtensionFiles(fs, runtime);

  // @php-wasm 3.1.56 registers its output device under the number of /dev/random.
  fs.unlink('/dev/random');
  fs.symlink('/dev/urandom', '/dev/random');
}

function writeSystemFile(fs: EmscriptenFs, path: string, content: string, mode: number): void {
  fs.mkdirTree(getParentPath(path));
  fs.writeFile(path, content, { mode });
}
