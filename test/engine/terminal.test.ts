import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeError } from '../../src/lib/errors/describe-error';
import { setUpEngine } from '../support/engine-fixture';
import { createTerminal } from '../support/terminal-fixture';

const { createProject, gatewayCalls, getApp } = setUpEngine();

const runScript = (script: string, files = {}) => createProject(files).runCommand(['sh', '-c', script]);
const openTerminal = (files = {}) => createTerminal(createProject(files).spawn);

test('a utility runs from an argument array, which no shell interprets', async () => {
  const { stdout } = await createProject({ '*': '', 'a.php': '' }).runCommand(['ls', '*']);

  assert.equal(stdout, '*\n');
});

test('a script runs by its shebang without the executable bit', async () => {
  const project = createProject({ 'vendor/bin/tool': '#!/usr/bin/env php\n<?php echo $argv[1];' });

  assert.equal((await project.runCommand(['vendor/bin/tool', 'ran'])).stdout, 'ran');
});

test('the stages of a pipeline run at once', async () => {
  const { stdout } = await runScript(
    `yes | php -r 'while (true) echo strtoupper(fgets(STDIN));' | head -n 2 | tr -d '\\n'`,
  );

  assert.equal(stdout, 'YY');
});

test('npm says that there is no Node', async () => {
  const { stderr, exitCode } = await runScript('npm install');

  assert.deepEqual([stderr, exitCode], ['sh: npm: command not found\nHowdah has no Node.js.\n', 127]);
});

test('tail -f passes what is saved later through each filter', async () => {
  const project = createProject({ 'app.log': 'error one\n' });
  const tail = project.startCommand([
    'sh',
    '-c',
    `tail -f app.log | grep error | sed s/^/1:/ | awk '{ print $1, $2 }' | tr : , | cut -d, -f2 | uniq`,
  ]);
  await tail.waitForOutput('error one');

  await project.saveFile('app.log', 'error one\nnotice\nerror two\n');
  await tail.waitForOutput('error two');

  assert.equal(tail.getOutput(), 'error one\nerror two\n');
});

for (const script of [
  `awk '{ getline; print }'`,
  `awk -v RS= 1`,
  `sed 's/a/b/w out'`,
  'date +%-d',
  'declare -A map; echo continued',
]) {
  test(`an unsupported feature is refused: ${script}`, async () => {
    const { stdout, exitCode } = await runScript(`echo a | { ${script}; }`);

    assert.deepEqual([stdout, exitCode > 0], ['', true]);
  });
}

test('grep -r reads 200 files with one request', async () => {
  const files = Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`src/${index % 10}/${index}.txt`, 'match']),
  );

  const { stdout } = await runScript('grep -r match src | wc -l', files);

  assert.equal(stdout, '200\n');
  assert.equal(gatewayCalls.filter(({ request }) => request.method === 'readFiles').length, 1);
});

test('a fork bomb ends at the limit of shell processes', async () => {
  const { stderr, exitCode } = await runScript(':(){ :|:& };:');

  assert.deepEqual([stderr, exitCode], ['sh: No more than 256 shell processes can run at once.\n', 126]);
});

test('endless recursion ends at the nesting limit', async () => {
  assert.equal((await runScript('f() { f; }; f')).stderr, 'sh: commands are nested more than 2000 deep\n');
});

test('a substitution with endless output ends at the size limit', async () => {
  assert.equal((await runScript('echo $(yes)')).stderr, 'sh: $(yes): data is larger than 32 MiB\n');
});

test('a variable that keeps doubling ends at the size limit', async () => {
  assert.equal(
    (await runScript('a=x; while :; do a=$a$a; done')).stderr,
    'sh: a: value is larger than 32 MiB\n',
  );
});

test('cd .. does not leave the project', async () => {
  const { stdout, stderr } = await runScript('cd ..; pwd');

  assert.deepEqual([stdout, stderr], ['/project\n', 'cd: ..: outside the project\n']);
});

test('no path or symlink reaches the files of another project', async () => {
  const other = createProject({ 'notes.txt': 'private' });
  const paths = `${other.directory} ../../../../../..${other.directory} link`;

  const { stdout } = await runScript(
    `ln -s ${other.directory} link; for p in ${paths}; do cat $p/notes.txt; sed p $p/notes.txt; echo x > $p/notes.txt; done; ls ..`,
  );

  assert.deepEqual([stdout, other.readFile('notes.txt')], ['home\nproject\ntmp\n', 'private']);
});

for (const script of ['echo text > out.txt', `php -r 'echo "text";' > out.txt`]) {
  test(`a full disk fails the write visibly: ${script}`, async (context) => {
    context.mock.method(getApp().device.files, 'appendFile', () => Promise.reject(new Error('ENOSPC')));

    const { exitCode, stderr, error } = await runScript(script);

    assert.equal(exitCode, 1);
    assert.match(
      error ? describeError(error) : stderr,
      /^Could not save “out.txt”. This device has no free storage/,
    );
  });
}

test('the directory, variables, functions and aliases persist from line to line', async () => {
  const { runLine } = await openTerminal({ 'src/a.php': '' });
  await runLine('cd src; export A=1; b=2; show() { echo "$@" $(printenv A) $b $PWD; }; alias s=show; exit 3');

  assert.equal((await runLine('s $?')).at(-1), '3 1 2 /project/src');
});

test('a cd before the command that is stopped persists', async () => {
  const { terminal, enterLine, waitForRow, runLine } = await openTerminal({ 'src/a.php': '' });
  await enterLine('cd src && yes');
  await waitForRow('y');

  await terminal.selectedTab.tab.stopRun();

  assert.equal((await runLine('pwd')).at(-1), '/project/src');
});

test('a line does not run when its directory has been removed', async () => {
  const { runLine } = await openTerminal({ 'build/a.php': '', 'index.php': '' });
  await runLine('cd build; rm -r ../build');

  await runLine('rm *.php');

  assert.equal((await runLine('ls')).at(-1), 'index.php');
});

test('a PHP script reads hidden input through stty', async () => {
  const { enterLine, waitForRow, runLine } = await openTerminal({
    'ask.php': `<?php $mode = shell_exec('stty -g'); shell_exec('stty -echo'); echo "Password:";
      $password = trim(fgets(STDIN)); shell_exec("stty $mode"); echo "\\nName:"; echo trim(fgets(STDIN)), strlen($password);`,
  });
  await enterLine('php ask.php');
  await waitForRow('Password:');
  await enterLine('secret');
  await waitForRow('Name:');

  assert.deepEqual(await runLine('Ada'), ['$ php ask.php', 'Password:', 'Name:Ada', 'Ada6']);
});

test('stty reports the size of the terminal, and fails without one', async () => {
  const { runLine } = await openTerminal();

  assert.deepEqual((await runLine('stty size; stty size < /dev/null 2> /dev/null; echo $?')).slice(1), [
    '24 44',
    '1',
  ]);
});
