// `npm run -s engine`: runs one command through the app's `spawn`, with a directory as the project root.
import { once } from 'node:events';
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildAssets } from '../../scripts/assets/build-assets';
import type { SpawnedProcess } from '../../src/lib/engine/spawn';
import { describeError } from '../../src/lib/errors/describe-error';
import { parseExtraVersions } from '../../src/lib/runtimes/runtime-sources';
import { BUNDLED_RUNTIME_VERSION } from '../../src/protocol/assets';
import { PROJECT_DIRECTORY } from '../../src/protocol/paths';
import { BROWSER_NAMES, type BrowserName } from './browsers';
import { startHeadlessApp } from './headless-app';

const USAGE =
  'Usage: npm run -s engine -- [--php 8.3] [--browser chromium|webkit] <directory> <command> [arguments…]';
const USAGE_EXIT_CODE = 2;
const OPTIONS = {
  php: { type: 'string', default: BUNDLED_RUNTIME_VERSION },
  browser: { type: 'string', default: 'chromium' },
} as const;

interface Invocation {
  runtimeVersion: string;
  browserName: BrowserName;
  directory: string;
  command: string[];
}

function parseInvocation(commandLine: string[]): Invocation {
  // Options end at the directory: those after it belong to the command.
  const { tokens } = parseArgs({ args: commandLine, options: OPTIONS, strict: false, tokens: true });
  const directoryIndex = tokens.find((token) => token.kind === 'positional')?.index ?? commandLine.length;
  const { values } = parseArgs({ args: commandLine.slice(0, directoryIndex), options: OPTIONS });
  const [directoryArgument, ...command] = commandLine.slice(directoryIndex);
  const browserName = BROWSER_NAMES.find((name) => name === values.browser);
  if (!directoryArgument || command.length === 0 || !browserName) throw new Error(USAGE);

  // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${directory} is not a directory`);
  return { runtimeVersion: values.php, browserName, directory, command };
}

async function forwardInput(child: SpawnedProcess): Promise<void> {
  try {
    for await (const chunk of process.stdin) await child.writeStdin((chunk as Buffer).toString('base64'));
  } finally {
    child.closeStdin();
  }
}

async function forwardOutput(child: SpawnedProcess): Promise<void> {
  for await (const { stream, data } of child.output) {
    const writeError = await new Promise((resolve) => process[stream].write(data, 'base64', resolve));
    // Leaving the loop closes the command's output, as the reader of ours has done.
    if (writeError) return;
  }
}

async function runInvocation({
  runtimeVersion,
  browserName,
  directory,
  command,
}: Invocation): Promise<number> {
  await buildAssets('ignore');
  const app = await startHeadlessApp(browserName, { extraVersions: parseExtraVersions(runtimeVersion) });
  // Nobody can answer a question here, such as whether to trust an SSH host.
  app.services.prompts.store.subscribe(({ prompt }) => prompt?.submitAnswer(undefined));
  try {
    const spawn = app.services.engine.createSpawn({
      ...app.linkProject(directory),
      fixedRuntimeVersion: runtimeVersion,
    });
    const { stdin, stdout } = process;
    const terminalSize =
      stdin.isTTY && stdout.isTTY ? { columnCount: stdout.columns, rowCount: stdout.rows } : undefined;
    const child = spawn(command, PROJECT_DIRECTORY, {}, { terminalSize });

    const interruptions = [once(process, 'SIGINT'), once(process, 'SIGTERM'), once(stdout, 'error')];
    void Promise.race(interruptions).then(() => child.kill());
    void Promise.allSettled([forwardInput(child)]);
    await forwardOutput(child);

    const { exitCode, error } = await child.result;
    if (error) console.error(describeError(error));
    return exitCode;
  } finally {
    await app.close();
  }
}

async function runCli(): Promise<number> {
  try {
    return await runInvocation(parseInvocation(process.argv.slice(2)));
  } catch (error) {
    console.error(describeError(error));
    return USAGE_EXIT_CODE;
  }
}

void runCli().then((exitCode) => process.exit(exitCode));
