import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../scripts/assets/locations';
import { toError } from '../../src/lib/errors/to-error';
import { type GitServer, startGitServer, TEST_TOKEN } from './git-http-server';

/** Fixed, because a clone stores its remote's URL. */
const GIT_SERVER_PORT = 8091;
const SAMPLE_NAME = 'shop.git';
const PATHS_BY_SUBJECT = {
  'Add the catalogue and the cart': ['autoload.php', 'composer.json', 'src'],
  'Add the web page': ['public', 'templates'],
  'Add the example and the README': ['.'],
};

/** Serves the demo project as a repository, which is created in `directory` on first use and keeps what is pushed. */
export async function serveSampleRepository(directory: string): Promise<GitServer | undefined> {
  try {
    const gitDirectory = path.join(directory, SAMPLE_NAME);
    if (!existsSync(gitDirectory)) createSampleRepository(gitDirectory);
    const server = await startGitServer({ directory, port: GIT_SERVER_PORT });
    console.log(
      `Clone ${server.origin}/${SAMPLE_NAME} to try Git. To push, add the token ${TEST_TOKEN} for that host.`,
    );
    return server;
  } catch (error) {
    console.warn(`The sample Git server did not start: ${toError(error).message}`);
    return undefined;
  }
}

function createSampleRepository(gitDirectory: string): void {
  execFileSync('git', ['init', '--quiet', '--bare', '--initial-branch=main', gitDirectory]);
  const settings = ['user.name=Howdah', 'user.email=howdah@example.com', 'commit.gpgSign=false'];
  const runGit = (...commandArguments: string[]): Buffer =>
    execFileSync(
      'git',
      [
        ...settings.flatMap((setting) => ['-c', setting]),
        `--git-dir=${gitDirectory}`,
        '--work-tree=.',
        ...commandArguments,
      ],
      {
        cwd: path.join(REPOSITORY_DIRECTORY, 'assets/demo'),
      },
    );
  for (const [subject, paths] of Object.entries(PATHS_BY_SUBJECT)) {
    runGit('add', ...paths);
    runGit('commit', '--quiet', '--message', subject);
  }
}
