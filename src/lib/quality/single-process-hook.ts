// The parallel modes of the tools need listening sockets or fork(), and the engine has neither.
import { findScriptIndex } from '../../protocol/commands';
import { getBaseName, isVolumePath, resolvePath, TEMPORARY_DIRECTORY } from '../../protocol/paths';
import { encodeText } from '../encoding/base64';
import type { Launch, LaunchHook } from '../engine/launch-hook';
import { applyWrite } from '../files/apply-write';
import type { Volume } from '../files/volume';
import { WRITER_ID } from './quality-tool';
import { findConfigFile } from './tool-config';
import { RECTOR } from './tools/rector';

/** A command of the form `php <phpOptions> <script> <toolArguments>`. */
interface ToolLaunch extends Pick<Launch, 'cwd' | 'env'> {
  phpOptions: string[];
  script: string;
  toolArguments: string[];
}

type ToolAdapter = (launch: ToolLaunch, volume: Volume) => Partial<ToolLaunch> | Promise<Partial<ToolLaunch>>;

/** PHPStan needs 440 MiB for a small project. The user's own options come later, and so take precedence. */
const ANALYSER_PHP_OPTIONS = ['-d', 'memory_limit=1G'];
/** PHPStan 2.1 otherwise analyses in fibers, which most WebViews cannot run. Rector has PHPStan inside it. */
const NO_FIBERS_ENVIRONMENT = { PHPSTAN_FNSR: '0' };

const RECTOR_WRAPPER_PATH = `${TEMPORARY_DIRECTORY}/rector-single-process.php`;
const RECTOR_WRAPPER = `<?php
return static function (Rector\\Config\\RectorConfig $config): void {
    $config->import(getenv('RECTOR_PROJECT_CONFIG'));
    $config->disableParallel();
};
`;
/** These are the commands other than `process`, which is the default. */
const RECTOR_OTHER_COMMAND_PATTERN =
  /^(--help|-h|--version|-V|help|list|list-rules|composer-based|custom-rule|setup-ci|\w+-config)$/;

const ADAPTERS = new Map<string, ToolAdapter>([
  ['phpstan', adaptPhpstan],
  ['psalm', adaptPsalm],
  ['php-cs-fixer', adaptCsFixer],
  ['rector', adaptRector],
]);

/** Makes a quality tool run in one process, without a change to its config. */
export const runToolInSingleProcess: LaunchHook = async (launch, volume) => {
  const [php = '', ...phpArguments] = launch.command;
  const scriptIndex = findScriptIndex(phpArguments);
  const script = phpArguments[scriptIndex] ?? '';
  const adaptLaunch = ADAPTERS.get(getBaseName(script).replace(/\.phar$/, ''));
  if (!adaptLaunch || getBaseName(php) !== 'php') return launch;

  const toolLaunch = {
    ...launch,
    script,
    phpOptions: phpArguments.slice(0, scriptIndex),
    toolArguments: phpArguments.slice(scriptIndex + 1),
  };
  const { phpOptions, toolArguments, env } = { ...toolLaunch, ...(await adaptLaunch(toolLaunch, volume)) };
  return { ...launch, env, command: [php, ...ANALYSER_PHP_OPTIONS, ...phpOptions, script, ...toolArguments] };
};

function adaptPhpstan({ phpOptions, env }: ToolLaunch): Partial<ToolLaunch> {
  return {
    phpOptions: [...phpOptions, '-d', 'disable_functions=proc_open'],
    env: { ...NO_FIBERS_ENVIRONMENT, ...env },
  };
}

/** Without the variable, Psalm restarts itself to turn on the JIT. `--init` accepts no further option. */
function adaptPsalm({ toolArguments, env }: ToolLaunch): Partial<ToolLaunch> {
  const otherArguments = toolArguments.filter((argument) => !argument.startsWith('--threads='));
  return {
    toolArguments: toolArguments.includes('--init') ? toolArguments : ['--threads=1', ...otherArguments],
    env: { ...env, PSALM_ALLOW_XDEBUG: '1' },
  };
}

/** A release without the parallel runner rejects `--sequential`. */
async function adaptCsFixer(
  { cwd, script, toolArguments }: ToolLaunch,
  volume: Volume,
): Promise<Partial<ToolLaunch>> {
  const runnerPath = resolvePath(cwd, `${script}/../../friendsofphp/php-cs-fixer/src/Runner/Parallel`);
  if (!isVolumePath(runnerPath) || !(await volume.getStatus(runnerPath))) return {};
  return {
    toolArguments: toolArguments.flatMap((argument) =>
      argument === 'fix' || argument === 'check' ? [argument, '--sequential'] : argument,
    ),
  };
}

/** Rector has no option for this, so it gets a config that imports the project's own. */
async function adaptRector(
  { cwd, env, toolArguments }: ToolLaunch,
  volume: Volume,
): Promise<Partial<ToolLaunch>> {
  if (RECTOR_OTHER_COMMAND_PATTERN.test(toolArguments[0] ?? '')) return {};

  const otherArguments = toolArguments.flatMap(
    (argument) => /^(--config|-c)=(.*)/.exec(argument)?.slice(1) ?? argument,
  );
  const optionIndex = otherArguments.findIndex((argument) => argument === '--config' || argument === '-c');
  const configFile =
    optionIndex < 0 ? await findConfigFile(volume, RECTOR, cwd) : otherArguments.splice(optionIndex, 2)[1];
  if (configFile === undefined) return {};

  await applyWrite(
    volume,
    { type: 'replaceFile', path: RECTOR_WRAPPER_PATH, data: encodeText(RECTOR_WRAPPER) },
    WRITER_ID,
  );
  return {
    toolArguments: [...otherArguments, '--config', RECTOR_WRAPPER_PATH],
    env: { ...NO_FIBERS_ENVIRONMENT, ...env, RECTOR_PROJECT_CONFIG: resolvePath(cwd, configFile) },
  };
}
