import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { runInProcessGit } from '../../support/git/in-process-git';
import { createLines, createNativeRepository, editFiles, tryNativeGit } from '../../support/git/native-git';

describe('prints what native git prints for', () => {
  const { directory, runGit, commitFiles, commitOnBranch } = createNativeRepository({
    'a.txt': createLines('a'),
    'src/b.txt': createLines('b'),
    'old.txt': createLines('old'),
    'gone.txt': 'gone\n',
    'image.bin': Buffer.from([0, 1]),
  });
  commitOnBranch('topic', { 'topic.txt': 'topic\n' }, 'Add a topic');
  commitFiles(
    { 'a.txt': createLines('a', { 2: 'two', 19: 'nineteen' }), 'image.bin': Buffer.from([0, 2]) },
    'Edit a\n\nWith a body.',
  );
  const setUpCommands = [
    'tag --annotate --message=v1 v1',
    'tag release/v0 HEAD~1',
    'remote add origin https://example.com/shop.git',
    'update-ref refs/remotes/origin/main topic',
    'branch --set-upstream-to=origin/main',
    'gc --aggressive --quiet',
    'mv old.txt new.txt',
    'update-index --index-version=4',
  ];
  for (const command of setUpCommands) runGit(command);
  editFiles(directory, {
    'src/b.txt': { executableContent: createLines('b', { 9: 'nine' }).trimEnd() },
    'gone.txt': null,
    'née x.txt': 'x\n',
    'more/x': 'x\n',
  });

  const commands = [
    'status --porcelain',
    'status --porcelain -z -uall',
    'status -sb src',
    'status --short -- */x',
    'ls-files',
    'ls-files --others --exclude-standard -- **.txt',
    '-C src ls-files -m',
    'diff',
    'diff --cached',
    'diff HEAD --name-status',
    'diff HEAD~1 HEAD -U1',
    'diff main...topic --numstat',
    'diff --name-only --diff-filter=d',
    'log',
    'log --oneline -1',
    'log -p -- a.txt',
    'log --pretty=format:%h%x09%an%x09%aI%x09%s main..topic',
    'log --oneline --author=Test -i --grep=^add\\|body',
    'tag',
    'tag -l x*',
    'describe',
    'describe --tags --always topic',
    'branch -vv',
    'show',
    'show topic:topic.txt',
    'branch',
    'branch -a --no-color --no-abbrev -v',
    'remote -v',
    'config branch.main.remote',
    'rev-parse HEAD v1 v1^{} main~1 topic^{tree}',
    'rev-parse --abbrev-ref HEAD @{u}',
    'rev-list --no-commit-header --format=%H -n1 HEAD',
    '-C src rev-parse --show-toplevel --show-prefix',
  ];
  for (const command of commands) {
    test(`git ${command}`, async () => {
      assert.deepEqual(await runInProcessGit(directory, command), tryNativeGit(directory, command));
    });
  }
});

describe('refuses', () => {
  const cases: [command: string | string[], exitCode: number, message: RegExp][] = [
    ['bisect start', 1, /'bisect' is not supported.\nHowdah’s Git has these commands: add, /],
    ['rebase -i main', 129, /does not support -i here.\nusage: git rebase /],
    ['reset --hard topic', 128, /would be overwritten.*\n\t\.env/],
    ['clean -d', 129, /-f to delete them/],
    ['mv a.txt .env', 128, /already exists/],
    [['commit', '--allow-empty', '-m', ' \n '], 128, /Enter a commit message/],
    ['switch -c ../escape', 128, /not a valid name for a branch/],
    ['branch main/fix', 128, /A branch named “main” already exists/],
    ['branch -d topic', 128, /topic has commits that are on no other branch/],
    ['add ../outside', 128, /outside the repository/],
    ['add .env', 128, /These paths are ignored.*\n\t\.env/],
    ['switch topic', 128, /would be overwritten.*\n\t\.env/],
    ['remote add origin /some/path', 128, /A repository URL starts with/],
  ];
  const { directory, commitFiles, commitOnBranch } = createNativeRepository({ 'a.txt': 'a\n' });
  commitOnBranch('topic', { '.env': 'theirs\n' });
  commitFiles({ '.gitignore': '.env\n', '.env': 'mine\n' });
  for (const [command, exitCode, message] of cases) {
    test(`git ${command}`, async () => {
      const result = await runInProcessGit(directory, command);
      assert.match(result.stderr, message);
      assert.equal(result.exitCode, exitCode);
    });
  }
});

test('aborting a merge keeps an earlier edit that was staged during the merge', async () => {
  const { directory, commitFiles, commitOnBranch } = createNativeRepository({
    'a.txt': 'a\n',
    'mine.txt': 'old\n',
  });
  commitOnBranch('topic', { 'a.txt': 'theirs\n' });
  commitFiles({ 'a.txt': 'ours\n' });
  editFiles(directory, { 'mine.txt': 'uncommitted\n' });

  for (const command of ['merge topic', 'add --all', 'merge --abort'])
    await runInProcessGit(directory, command);

  assert.equal(readFileSync(path.join(directory, 'mine.txt'), 'utf8'), 'uncommitted\n');
  assert.equal(tryNativeGit(directory, 'status --porcelain').stdout, ' M mine.txt\n');
});

test('leaving commits that are on no branch is refused', async () => {
  const { directory, runGit, commitFiles } = createNativeRepository({ 'a.txt': 'a\n' });
  runGit('switch --detach');
  commitFiles({ 'a.txt': 'detached\n' });
  assert.match(
    (await runInProcessGit(directory, 'switch main')).stderr,
    /Your latest commits are on no branch/,
  );
});

test('a config value with quotes and line breaks stays one value', async () => {
  const { directory, runGit } = createNativeRepository({});
  const value = 'a "b" \\ # c\n[core]\n\tbare = true';
  await runInProcessGit(directory, ['config', 'user.name', value]);
  assert.equal(runGit('config --local user.name'), value);
});

test('a file marked skip-worktree is not staged', async () => {
  const { directory, runGit } = createNativeRepository({ 'config.php': 'sample\n' });
  runGit('update-index --skip-worktree config.php');
  editFiles(directory, { 'config.php': 'secret\n' });
  await runInProcessGit(directory, 'add --all');
  assert.equal(runGit('show :config.php'), 'sample');
});

test('a file that git-crypt must encrypt is not staged', async () => {
  const { directory, runGit } = createNativeRepository({ '.gitattributes': '*.key filter=git-crypt\n' });
  editFiles(directory, { 'api.key': 'secret\n' });
  await runInProcessGit(directory, 'add --all');
  assert.equal(runGit('status --porcelain'), '?? api.key');
});

test('the rules of core.excludesFile apply', async () => {
  const { directory, runGit } = createNativeRepository({});
  editFiles(directory, { '.git/global-ignore': 'auth.json\n', 'auth.json': 'secret\n' });
  runGit(['config', 'core.excludesFile', `${directory}/.git/global-ignore`]);
  assert.equal((await runInProcessGit(directory, 'status --porcelain')).stdout, '');
});

test('staging a submodule that conflicts keeps our link', async () => {
  const { directory, runGit } = createNativeRepository({});
  const stages = ['a', 'b', 'c'].map((digit, index) => `160000 ${digit.repeat(40)} ${index + 1}\ttheme\n`);
  runGit('update-index --index-info', stages.join(''));
  await runInProcessGit(directory, 'add --all');
  assert.equal(runGit('ls-files --stage'), `160000 ${'b'.repeat(40)} 0\ttheme`);
});

test('a rebase that conflicts changes nothing', async () => {
  const { directory, runGit, commitFiles, commitOnBranch } = createNativeRepository({ 'a.txt': 'a\n' });
  commitOnBranch('topic', { 'a.txt': 'theirs\n' });
  commitFiles({ 'a.txt': 'ours\n' });
  const statusBefore = runGit('status --porcelain=v2 --branch');
  assert.match(
    (await runInProcessGit(directory, 'rebase topic')).stderr,
    /conflicts in these files.*\n\ta\.txt/,
  );
  assert.equal(runGit('status --porcelain=v2 --branch'), statusBefore);
});

test('a conflicted binary file is listed as unmerged', async () => {
  const { directory, commitFiles, commitOnBranch } = createNativeRepository({});
  commitOnBranch('topic', { 'logo.png': '\0theirs' });
  commitFiles({ 'logo.png': '\0ours' });
  await runInProcessGit(directory, 'merge topic');
  assert.equal((await runInProcessGit(directory, 'diff --name-only --diff-filter=U')).stdout, 'logo.png\n');
});
