import type { GitAppFunctions, GitProgress } from '../../../src/protocol/git';
import type { SshAppFunctions, SshTarget } from '../../../src/protocol/ssh';
import type { SshClient } from '../ssh/ssh-client';
import type { GitFiles } from './storage/git-files';

/** Everything outside itself that the Git code uses. */
export interface GitEnvironment {
  files: GitFiles;
  app: GitAppFunctions;
  connectSsh: (target: SshTarget, app: SshAppFunctions) => Promise<SshClient>;
  reportProgress: (progress: GitProgress) => void;
}
