import { COMPOSER_PATH, removeSystemDirectory } from '../../protocol/commands';
import type { Launch, LaunchHook } from '../engine/launch-hook';
import type { Volume } from '../files/volume';
import { OfflineError } from '../platform/offline-error';
import type { Device } from '../platform/platform';
import { ComposerMissingError, readComposerVersion } from './bundled-composer';
import { PackageTransaction } from './package-transaction';

type ComposerDevice = Pick<Device, 'assets' | 'createUuid' | 'network'>;

/** Composer also accepts a prefix of each. */
const DOWNLOADING_COMMANDS = [
  'install',
  'reinstall',
  'update',
  'upgrade',
  'require',
  'remove',
  'rm',
  'uninstall',
  'create-project',
];

/** Each of Composer's usual ten jobs is a shell and its child, which would use most of the engine's processes. */
const DEFAULT_ENVIRONMENT = { COMPOSER_MAX_PARALLEL_PROCESSES: '3' };

/** Runs `composer` as the PHP script that it is, and rolls back a change of packages that does not finish. */
export function createComposerLaunchHook(device: ComposerDevice): LaunchHook {
  return async (launch, volume) => {
    const command = expandComposerCommand(launch.command);
    const scriptIndex = command.indexOf(COMPOSER_PATH);
    if (scriptIndex < 0) return launch;
    if (!(await readComposerVersion(device.assets))) throw new ComposerMissingError();

    const composerLaunch = { ...launch, command, env: { ...DEFAULT_ENVIRONMENT, ...launch.env } };
    const commandName = findDownloadingCommand(command.slice(scriptIndex + 1));
    return commandName ? addRollback(composerLaunch, commandName, volume, device) : composerLaunch;
  };
}

function expandComposerCommand(command: string[]): string[] {
  const [name = '', ...commandArguments] = command;
  return removeSystemDirectory(name) === 'composer' ? ['php', COMPOSER_PATH, ...commandArguments] : command;
}

function findDownloadingCommand(composerArguments: string[]): string | undefined {
  const typedName = composerArguments.find((argument) => /^\w/.test(argument));
  return typedName && DOWNLOADING_COMMANDS.find((name) => name.startsWith(typedName));
}

/** Composer writes the manifests before it downloads, and cannot revert them when it is killed. */
async function addRollback(
  launch: Launch,
  commandName: string,
  volume: Volume,
  { createUuid, network }: ComposerDevice,
): Promise<Launch> {
  const wasOnline = await network.isOnline();
  const transaction = await PackageTransaction.begin(volume, {
    id: createUuid(),
    directory: launch.cwd,
    // A new project needs its composer.json, so that Install can complete it.
    includesManifests: commandName !== 'create-project',
  });
  return {
    ...launch,
    // Composer then works from its cache, and fails at once when that is not enough.
    env: wasOnline ? launch.env : { ...launch.env, COMPOSER_DISABLE_NETWORK: '1' },
    finish: async (exitCode, hasExitedItself) => {
      if (!hasExitedItself) return transaction.rollBackChanges();
      // When only a script has failed, vendor/ matches the new manifests.
      if (exitCode === 0 || transaction.hasInstalledPackages) return transaction.commitChanges();

      await transaction.rollBackManifests();
      if (!wasOnline || !(await network.isOnline())) throw new OfflineError();
    },
  };
}
