import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { describeError } from '../../src/lib/errors/describe-error';
import { setUpEngine } from '../support/engine-fixture';
import { waitUntil } from '../support/wait-until';

const { createProject, gatewayCalls, getApp } = setUpEngine();

for (const name of ['plain.php', '[id].php', 'é #1.php']) {
  test(`a script reads, writes, renames and includes ${name}`, async () => {
    const project = createProject({ [name]: '<?php return 20;' });

    const { stdout } = await project.runPhp(`
      file_put_contents('${name}', str_replace('20', '42', file_get_contents('${name}')));
      mkdir('moved');
      rename('${name}', 'moved/${name}');
      echo include 'moved/${name}';
    `);

    assert.equal(stdout, '42');
    assert.deepEqual(readdirSync(project.directory), ['moved']);
    assert.equal(project.readFile(`moved/${name}`), '<?php return 42;');
  });
}

test('reading 1 KB of a 500 MB file transfers one block', async () => {
  const project = createProject({ 'large.bin': '' });
  truncateSync(path.join(project.directory, 'large.bin'), 500_000_000);

  const { stdout } = await project.runPhp(
    '$file = fopen("large.bin", "r"); fseek($file, 300000000); echo strlen(fread($file, 1000));',
  );

  const transferredByteCount = gatewayCalls.reduce((sum, call) => sum + call.responseByteCount, 0);
  assert.equal(stdout, '1000');
  assert.equal(Math.round(transferredByteCount / 65_536), 1);
});

test('a file of several megabytes is copied exactly', async () => {
  const content = randomBytes(2_500_001).toString('hex');
  const project = createProject({ 'a.txt': content });

  const { stdout } = await project.runPhp(
    'file_put_contents("b.txt", file_get_contents("a.txt")); echo md5_file("b.txt");',
  );

  assert.equal(stdout, createHash('md5').update(content).digest('hex'));
  assert.ok(project.readFile('b.txt') === content);
});

test('copy() reads none of the content into the worker', async () => {
  const project = createProject({ source: 'x'.repeat(2_500_000) });

  await project.runPhp(`copy('source', 'target');`);

  assert.ok(project.readFile('target') === project.readFile('source'));
  assert.ok(gatewayCalls.every(({ responseByteCount }) => responseByteCount < 10_000));
});

test('a copy keeps its content when the source changes afterwards', async () => {
  const { stdout } = await createProject({ source: 'first' }).runPhp(`
    copy('source', 'target');
    file_put_contents('source', 'second');
    file_put_contents('target', '!', FILE_APPEND);
    readfile('target');
  `);

  assert.equal(stdout, 'first!');
});

test('copy() fails for a missing source, a directory and a missing target directory', async () => {
  const { stdout } = await createProject({ 'src/a': '' }).runPhp(
    `echo json_encode([@copy('missing', 'b'), @copy('src', 'b'), @copy('src/a', 'missing/b'), file_exists('b')]);`,
  );

  assert.equal(stdout, '[false,false,false,false]');
});

test('a write in the middle, a truncation and an append combine', async () => {
  const project = createProject({ 'a.txt': '0123456789' });

  await project.runPhp(`
    $file = fopen('a.txt', 'r+');
    fseek($file, 2);
    fwrite($file, 'ab');
    ftruncate($file, 6);
    file_put_contents('a.txt', '!', FILE_APPEND);
  `);

  assert.equal(project.readFile('a.txt'), '01ab45!');
});

test('a file stays readable after it is removed while open', async () => {
  const project = createProject({ 'a.txt': 'content' });

  const { stdout } = await project.runPhp(
    '$file = fopen("a.txt", "r"); unlink("a.txt"); echo fread($file, 99);',
  );

  assert.equal(stdout, 'content');
});

test('a temporary file can be renamed over a project file', async () => {
  const project = createProject({ 'a.txt': 'old' });

  await project.runPhp(
    '$path = tempnam(sys_get_temp_dir(), "a"); file_put_contents($path, "new"); rename($path, "a.txt");',
  );

  assert.equal(project.readFile('a.txt'), 'new');
});

test('a write outside the project, temporary and home directories fails', async () => {
  const { stdout } = await createProject().runPhp('var_dump(@file_put_contents("../a.txt", "lost"));');

  assert.equal(stdout, 'bool(false)\n');
});

test('a process does not see the files of the project that ran before it', async () => {
  await createProject({ 'secret.txt': 'a' }).runPhp('readfile("secret.txt"); touch("/tmp/secret.txt");');

  const { stdout } = await createProject().runPhp('echo json_encode([...glob("*"), ...glob("/tmp/*")]);');

  assert.equal(stdout, '[]');
});

test('the next run sees a saved file of the same size', async () => {
  const project = createProject({ 'a.php': '<?php echo 1;' });
  await project.runCommand(['php', 'a.php']);

  await project.saveFile('a.php', '<?php echo 2;');

  assert.equal((await project.runCommand(['php', 'a.php'])).stdout, '2');
});

test('a running script sees a file that the editor saves', async () => {
  const project = createProject({ 'a.txt': 'old' });
  const script = project.startPhp(
    'echo file_get_contents("a.txt"); fgets(STDIN); echo file_get_contents("a.txt");',
  );
  await script.waitForOutput('old');

  await project.saveFile('a.txt', 'new');
  script.closeStdin();

  assert.equal((await script.completion).output, 'oldnew');
});

test('fifty classes of one directory take one read request', async () => {
  const files = Object.fromEntries(
    Array.from({ length: 50 }, (_, index) => [`C${index}.php`, `<?php class C${index} {}`]),
  );

  await createProject(files).runPhp('for ($n = 0; $n < 50; $n++) require "/project/C$n.php";');

  assert.equal(gatewayCalls.filter(({ request }) => request.method === 'readFiles').length, 1);
});

test('a scan of fifty directories takes one read request', async () => {
  const files = Object.fromEntries(
    Array.from({ length: 50 }, (_, index) => [`src/Module${index}/Service.php`, '<?php']),
  );

  await createProject(files).runPhp('foreach (glob("src/*/*.php") as $path) file_get_contents($path);');

  assert.equal(gatewayCalls.filter(({ request }) => request.method === 'readFiles').length, 1);
});

test('a scan of fifty directories takes three list requests', async () => {
  const files = Object.fromEntries(Array.from({ length: 50 }, (_, index) => [`src/${index}/a.txt`, '']));

  await createProject(files).runPhp('glob("src/*/*.txt");');

  assert.equal(gatewayCalls.filter(({ request }) => request.method === 'list').length, 3);
});

test('a repeated run takes its files from the cache of the previous worker', async () => {
  const project = createProject({ 'a.php': '<?php echo 1;' });

  // The cache reaches the next worker shortly after a run has ended.
  await waitUntil(async () => {
    gatewayCalls.length = 0;
    assert.equal((await project.runCommand(['php', 'a.php'])).stdout, '1');
    return gatewayCalls.length === 0;
  });
});

test('a full disk fails the process and names the file', async (context) => {
  const project = createProject({ 'a.txt': 'old' });
  context.mock.method(getApp().device.files, 'appendFile', () => Promise.reject(new Error('ENOSPC')));

  const { exitCode, error, stdout } = await project.runPhp(
    'file_put_contents("a.txt", "new"); echo "saved";',
  );

  assert.deepEqual([exitCode, stdout, project.readFile('a.txt')], [1, '', 'old']);
  assert.match(describeError(error), /^Could not save “a\.txt”\. This device has no free storage/);
});
