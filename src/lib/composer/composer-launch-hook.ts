import { COMPOSER_PATH, removeSystemDirectory } from '../../protocol/commands';
import type { Launch, LaunchHook } from '../engine/launch-hook';
import type { Volume } from '../files/volume';
import { OfflineError } from '../platform/offline-error';
import type { Device, Network } from '../platform/platform';
import { ComposerMissingError, readComposerVersion } from './bundled-composer';
import { backUpManifests } from './manifest-backup';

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

/** Runs `composer` as the PHP script that it is, and protects the manifests while it changes packages. */
export function createComposerLaunchHook({
  assets,
  network,
}: Pick<Device, 'assets' | 'network'>): LaunchHook {
  return async (launch, volume) => {
    const command = expandComposerCommand(launch.command);
    const scriptIndex = command.indexOf(COMPOSER_PATH);
    if (scriptIndex < 0) return launch;
    if (!(await readComposerVersion(assets))) throw new ComposerMissingError();

    const composerLaunch = { ...launch, command };
    return isDownloadingCommand(command.slice(scriptIndex + 1))
      ? protectManifests(composerLaunch, volume, network)
      : composerLaunch;
  };
}

function expandComposerCommand(command: string[]): string[] {
  const [name = '', ...commandArguments] = command;
  return removeSystemDirectory(name) === 'composer' ? ['php', COMPOSER_PATH, ...commandArguments] : command;
}

function isDownloadingCommand(composerArguments: string[]): boolean {
  const commandName = composerArguments.find((argument) => /^\w/.test(argument));
  return commandName !== undefined && DOWNLOADING_COMMANDS.some((name) => name.startsWith(commandName));
}

/** Composer writes the manifests before it downloads, and cannot revert them when it is killed. */
async function protectManifests(launch: Launch, volume: Volume, network: Network): Promise<Launch> {
  const wasOnline = await network.isOnline();
  const backup = await backUpManifests(volume, launch.cwd);
  return {
    ...launch,
    // Composer then works from its cache, and fails at once when that is not enough.
    env: wasOnline ? launch.env : { ...launch.env, COMPOSER_DISABLE_NETWORK: '1' },
    finish: async (exitCode, hasExitedItself) => {
      const { hasInstalledPackages } = backup.stopWatching();
      // When only a script has failed, vendor/ matches the new manifests.
      if (hasExitedItself && (exitCode === 0 || hasInstalledPackages)) return;

      await backup.restoreManifests();
      if (hasExitedItself && !(wasOnline && (await network.isOnline()))) throw new OfflineError();
    },
  };
}
