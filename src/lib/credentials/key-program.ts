import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import type { SshKeyFunctions, SshKeyPair } from '../../protocol/ssh';
import { connectToProgram } from '../engine/program-connection';
import type { SpawnFactory } from '../engine/spawn';

/** Keys belong to no project, so the program runs on a volume of its own, which stays empty. */
const SPAWN_TARGET = { rootPath: 'ssh-client', fixedRuntimeVersion: BUNDLED_RUNTIME_VERSION };

/** Runs each call in a new process of the `ssh-client` program. */
export function createKeyProgram(engine: SpawnFactory): SshKeyFunctions {
  function runCall(call: (program: SshKeyFunctions) => Promise<SshKeyPair>): Promise<SshKeyPair> {
    const { program, process } = connectToProgram<SshKeyFunctions>(engine.createSpawn(SPAWN_TARGET), [
      'ssh-client',
    ]);
    return call(program).finally(() => process.kill());
  }
  return {
    generateKey: () => runCall((program) => program.generateKey()),
    importKey: (pemText, passphrase) => runCall((program) => program.importKey(pemText, passphrase)),
  };
}
