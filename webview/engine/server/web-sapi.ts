import { toByteArray } from 'base64-js';
import type { PhpRequest } from '../../../src/protocol/server';
import type { EmscriptenFs } from '../php/emscripten';
import type { PhpInstance } from '../php/php-instance';
import { PHP_INI_PATH } from '../php/system-files';
import prelude from './prelude.php';

const SERVER_INI_PATH = '/etc/php-server.ini';
const PRELUDE_PATH = '/etc/server-prelude.php';
/** The SAPI needs a script even when only the router runs. */
const EMPTY_SCRIPT_PATH = '/etc/server-empty.php';
/** They follow the project's settings. The prelude defines the two functions again. */
const PRELUDE_INI_LINES = [
  `auto_prepend_file = ${PRELUDE_PATH}`,
  'disable_functions = "${disable_functions},flush,ob_implicit_flush"',
];
const READ_ONLY = { mode: 0o444 };

/** `iniLines` are the `-d` options of `php -S`. */
export function createSapiFiles(fs: EmscriptenFs, iniLines: string[]): void {
  const projectIni = fs.readFile(PHP_INI_PATH, { encoding: 'utf8' });
  fs.writeFile(SERVER_INI_PATH, [projectIni, ...iniLines, ...PRELUDE_INI_LINES].join('\n'), READ_ONLY);
  fs.writeFile(PRELUDE_PATH, prelude, READ_ONLY);
  fs.writeFile(EMPTY_SCRIPT_PATH, '', READ_ONLY);
}

export function startSapi(php: PhpInstance): void {
  php.callWithStrings('wasm_set_phpini_path', SERVER_INI_PATH);
  // OPcache turns itself off under a name that it does not know, and router scripts test for this one.
  php.callWithStrings('wasm_set_sapi_name', 'cli-server');
  if (php.callWithStrings('php_wasm_init') !== 0) throw new Error('php_wasm_init failed');
}

/** Returns the script's exit code. */
export async function handleRequest(php: PhpInstance, cwd: string, request: PhpRequest): Promise<number> {
  const { exports } = php;
  php.fs.chdir(cwd);
  describeRequest(php, request);

  // The SAPI keeps the address of the body without copying it.
  const body = toByteArray(request.body);
  const bodyAddress = exports.malloc(body.length);
  new Uint8Array(exports.memory.buffer).set(body, bodyAddress);
  exports.wasm_set_request_body(bodyAddress);
  exports.wasm_set_content_length(body.length);
  const exitCode = await php.callEntryPoint('wasm_sapi_handle_request');
  exports.free(bodyAddress);
  return exitCode;
}

function describeRequest(php: PhpInstance, request: PhpRequest): void {
  const { method, target, headers, serverVariables, scriptPath, routerPath, relinkedPaths } = request;
  const fields = {
    request_method: method,
    request_uri: target,
    query_string: /\?([^#]+)/.exec(target)?.[1],
    path_translated: scriptPath ?? EMPTY_SCRIPT_PATH,
    content_type: serverVariables.CONTENT_TYPE,
    cookies: serverVariables.HTTP_COOKIE,
  };
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) php.callWithStrings(`wasm_set_${name}`, value);
  }

  const preludeContext = JSON.stringify({
    headers: Object.fromEntries(headers),
    scriptPath,
    routerPath,
    relinkedPaths,
  });
  for (const [name, value] of Object.entries({ ...serverVariables, HOWDAH_CONTEXT: preludeContext })) {
    php.callWithStrings('wasm_add_SERVER_entry', name, value);
  }
}
