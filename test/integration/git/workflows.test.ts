// Each step runs here and in native git. After it, the work tree, the index and HEAD must be the same.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startComparison } from '../../support/git/git-comparison';
import { type Origin, type OriginServer, startOriginServer } from '../../support/git/git-origins';
import { cloneInProcess, createInProcessSandbox } from '../../support/git/git-sandboxes';
import { createLines, type FileEdits, runNativeGit } from '../../support/git/native-git';

let server: OriginServer;
let origin: Origin;
before(async () => {
  server = await startOriginServer();
  origin = server.createOrigin({
    '.gitattributes': '* text=auto eol=lf\n*.lock merge=binary\n',
    '.gitignore': '.env\n',
    'a.txt': createLines('a'),
    'app.lock': createLines('lock'),
    'src/b.txt': createLines('b'),
  });
  origin.commitOnBranch('topic', { 'a.txt': createLines('a', { 18: 'topic' }) });
  origin.commitOnBranch('topic', { 'topic.txt': 'topic\n' });
  origin.commitOnBranch('locked', { 'app.lock': createLines('lock', { 18: 'theirs' }) });
  for (const command of ['switch --orphan unrelated', 'commit --allow-empty -m Unrelated', 'switch main'])
    origin.runGit(command);
  origin.pushFiles({
    'a.txt': createLines('a', { 2: 'main' }),
    'app.lock': createLines('lock', { 2: 'main' }),
    'main.txt': 'main\n',
  });
});
after(() => server.close());

const EDITS = { 'a.txt': createLines('a', { 10: 'mine' }), 'src/b.txt': 'mine\n' };
const NEW_FILES = { '.env': 'secret\n', 'new.txt': 'new\n', 'src/new.txt': 'new\n', 'docs/new.txt': 'new\n' };

/** A step is a command or some edits. A command that starts with "!" must fail. */
const WORKFLOWS: Record<string, (string | FileEdits)[]> = {
  'a soft reset keeps the changes staged': ['reset --soft HEAD~1'],
  'a mixed reset keeps the changes in the work tree': [EDITS, 'add .', 'reset HEAD~1'],
  'a hard reset keeps only untracked files': [EDITS, NEW_FILES, 'add src', 'reset --hard origin/topic'],
  'a hard reset ends a conflicted merge': ['!merge origin/locked', 'reset --hard'],
  'a reset of a path unstages it': [EDITS, 'add .', 'reset HEAD a.txt'],
  'ORIG_HEAD undoes a merge': ['merge origin/topic', 'reset --hard ORIG_HEAD'],
  'a rebase replays the commits of a branch': ['switch topic', 'rebase main'],
  'a pull rebases when pull.rebase is set': [
    'reset --hard HEAD~1',
    EDITS,
    'commit -am mine',
    '-c pull.rebase=true pull',
  ],
  'a pull with --rebase fast-forwards': ['reset --hard HEAD~1', 'pull --rebase'],
  'cherry-pick copies commits': ['cherry-pick origin/topic~1 origin/topic'],
  'cherry-pick --no-commit leaves a conflict to resolve': ['!cherry-pick -n origin/locked'],
  'revert undoes a commit': ['revert --no-edit HEAD'],
  'a squash merge becomes one ordinary commit': ['merge --squash origin/topic', 'commit -m squashed'],
  'unrelated histories merge only on request': [
    '!merge origin/unrelated',
    'pull origin unrelated --allow-unrelated-histories',
  ],
  'a commit of a path leaves other files staged': [EDITS, 'add a.txt', 'commit -m partial src'],
  'a stash of a path leaves other files changed': [EDITS, NEW_FILES, 'stash -u -- src', 'stash pop'],
  'stash clear drops every stash': [EDITS, 'stash save work', 'stash clear'],
  'a dash names the previous branch': ['switch topic', 'checkout -', 'switch -'],
  'mv moves a directory with its edited and untracked files': [EDITS, NEW_FILES, 'mv src lib'],
  'mv changes the case of a name': ['mv a.txt A.txt', 'mv A.txt src'],
  'clean enters untracked directories only with -d': [NEW_FILES, 'clean -n', 'clean -f', 'clean -fd'],
  'clean stays within the current directory': [NEW_FILES, '-C src clean -fd'],
};

for (const [name, steps] of Object.entries(WORKFLOWS)) {
  test(name, async () => {
    const both = await startComparison(createInProcessSandbox(), origin);
    for (const step of steps) {
      if (typeof step !== 'string') await both.editFiles(step);
      else if (step.startsWith('!')) await both.failGit(step.slice(1));
      else await both.runGit(step);
    }
    await both.assertSameStatusAndIntegrity();
  });
}

test('a pull merges nothing after the user has switched branches during its download', async (context) => {
  const clone = await cloneInProcess(origin.url);
  context.after(() => (server.hooks.interceptRequest = undefined));
  server.hooks.interceptRequest = () => {
    runNativeGit(clone.directory, 'switch topic');
    return false;
  };
  await assert.rejects(clone.runGit('pull'), /switched branches during the pull/);
});
