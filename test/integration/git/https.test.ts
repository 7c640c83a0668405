import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, afterEach, before, describe, test } from 'node:test';
import { TEST_TOKEN } from '../../../dev/git/git-http-server';
import { Cancellation, CancelledError } from '../../../src/lib/async/cancellation';
import { cloneProject } from '../../../src/lib/git/clone-project';
import { answerPrompts } from '../../support/answer-prompts';
import { setUpEngine } from '../../support/engine-fixture';
import { type Origin, type OriginServer, startOriginServer } from '../../support/git/git-origins';
import { createEngineSandbox } from '../../support/git/git-sandboxes';
import { editFiles, runNativeGit } from '../../support/git/native-git';

const FILES = { 'index.php': '<?php\n' };

const engine = setUpEngine();
const getServices = () => engine.getApp().services;
let server: OriginServer;
let privateOrigin: Origin;
before(async () => {
  server = await startOriginServer();
  privateOrigin = server.createOrigin(FILES, 'private');
});
after(() => server.close());
afterEach(async () => {
  const { credentials } = getServices();
  for (const credential of credentials.store.getState().credentials)
    await credentials.deleteCredential(credential);
  server.hooks.interceptRequest = undefined;
  server.requests.length = 0;
});

const addToken = (token = TEST_TOKEN) =>
  getServices().credentials.addToken({ host: server.host, token, username: '', label: '' });
const countLogins = ({ requests }: OriginServer) =>
  requests.filter(({ headers }) => headers.authorization).length;

async function cloneUrl(url: string, ...options: string[]) {
  const sandbox = await createEngineSandbox(engine);
  return { ...sandbox, cloneResult: await sandbox.runGit(['clone', ...options, url, '.']) };
}

async function cloneAndCommit(origin: Origin, ...options: string[]) {
  await addToken();
  const clone = await cloneUrl(origin.url, ...options);
  await clone.editFiles({ 'index.php': '<?php // mine\n' });
  await clone.runGit('commit -am mine');
  return clone;
}

describe('credentials', () => {
  test('a wrong token fails the clone and leaves no files', async () => {
    await addToken('wrong');
    const { cloneResult, directory } = await cloneUrl(privateOrigin.url);
    assert.match(cloneResult.stderr, /Authentication failed/);
    assert.deepEqual(readdirSync(directory), []);
  });

  test('a token inside the URL moves to secure storage', async () => {
    const clone = await cloneUrl(privateOrigin.url.replace('//', `//me:${TEST_TOKEN}@`));
    assert.equal(runNativeGit(clone.directory, 'remote get-url origin'), privateOrigin.url);
    assert.equal((await clone.runGit('fetch')).exitCode, 0);
  });

  test('a token is not sent on after a redirect to another host', async (context) => {
    const otherServer = await startOriginServer();
    context.after(otherServer.close);
    await addToken();
    server.hooks.interceptRequest = ({ headers, url }, response) =>
      Boolean(headers.authorization && response.writeHead(302, { Location: otherServer.origin + url }).end());

    const { cloneResult } = await cloneUrl(privateOrigin.url);

    assert.match(cloneResult.stderr, new RegExp(`Authentication failed for '${otherServer.host}'`));
    assert.deepEqual([countLogins(server), countLogins(otherServer)], [1, 0]);
  });

  test('a token follows a redirect within its host', async () => {
    await addToken();
    server.hooks.interceptRequest = ({ url }, response) =>
      Boolean(
        url.startsWith('/moved') &&
        response.writeHead(301, { Location: url.replace('moved', 'private') }).end(),
      );
    assert.equal((await cloneUrl(`${server.origin}/moved.git`)).readFile('index.php'), '<?php\n');
  });

  for (const [answer, expectedExitCode] of [
    ['allow', 0],
    [undefined, 128],
  ]) {
    test(`Git started by PHP ${answer ? 'gets a token when the user allows it' : 'gets no token when the user declines'}`, async (context) => {
      await addToken();
      const { askedPrompts, stop } = answerPrompts(getServices().prompts, answer);
      context.after(stop);
      const { exitCode } = await engine
        .createProject()
        .runPhp(`system('git clone -q ${privateOrigin.url} .', $code); exit($code);`);
      assert.deepEqual([askedPrompts.length, exitCode], [1, expectedExitCode]);
    });
  }

  test('Git started by the shell gets a token without a prompt', async () => {
    await addToken();
    const { exitCode } = await engine
      .createProject()
      .runCommand(['sh', '-c', `git clone -q ${privateOrigin.url} .`]);
    assert.equal(exitCode, 0);
  });
});

describe('push', () => {
  test('the first push of a branch sets its upstream', async () => {
    const origin = server.createOrigin(FILES);
    const clone = await cloneAndCommit(origin);
    await clone.runGit('switch -c fix');
    await clone.runGit('push');
    assert.equal(origin.runBareGit('show fix:index.php'), '<?php // mine');
    assert.equal(runNativeGit(clone.directory, 'status -sb'), '## fix...origin/fix');
  });

  test('a push that would drop a commit of the remote is rejected', async () => {
    const origin = server.createOrigin(FILES);
    const clone = await cloneAndCommit(origin);
    origin.pushFiles({ 'theirs.txt': 'theirs\n' }, 'theirs');
    assert.match((await clone.runGit('push')).stderr, /Pull them, then push again/);
    assert.equal(origin.runBareGit('log -1 --format=%s'), 'theirs');
  });

  test('a merge commit reaches the remote whole', async () => {
    const origin = server.createOrigin(FILES);
    const clone = await cloneAndCommit(origin);
    origin.pushFiles({ 'theirs.txt': 'theirs\n' });
    await clone.runGit('pull');
    await clone.runGit('push');
    assert.equal(origin.runBareGit('rev-list --count main'), '4');
    assert.equal(origin.runBareGit('fsck --strict'), '');
  });

  test('the message of a hook that refuses the push is shown', async () => {
    const origin = server.createOrigin(FILES);
    editFiles(origin.bareDirectory, {
      'hooks/pre-receive': { executableContent: '#!/bin/sh\necho main is protected\nexit 1\n' },
    });
    const clone = await cloneAndCommit(origin);
    assert.match((await clone.runGit('push')).stderr, /pre-receive hook declined\nmain is protected/);
  });

  test('a shallow clone can push', async () => {
    const origin = server.createOrigin(FILES);
    origin.pushFiles({ 'second.txt': '2\n' });
    await (await cloneAndCommit(origin, '--depth=1')).runGit('push');
    assert.equal(origin.runBareGit('rev-list --count main'), '3');
  });
});

describe('fetch and clone', () => {
  test('an interrupted fetch leaves the refs unchanged', async () => {
    const origin = server.createOrigin(FILES);
    const clone = await cloneUrl(origin.url);
    const refsBefore = runNativeGit(clone.directory, 'show-ref');
    origin.pushFiles({ 'new.txt': 'new\n' });
    server.hooks.interceptRequest = ({ method }, response) => {
      if (method !== 'POST') return false;
      response
        .writeHead(200, { 'Content-Type': 'application/x-git-upload-pack-result' })
        .end('0008NAK\n0009\x01PACK');
      return true;
    };

    assert.match((await clone.runGit('fetch')).stderr, /closed before the server had finished/);
    assert.equal(runNativeGit(clone.directory, 'show-ref'), refsBefore);
  });

  test('a shallow clone has one commit until it is unshallowed', async () => {
    const origin = server.createOrigin(FILES);
    origin.pushFiles({ 'second.txt': '2\n' });
    const clone = await cloneUrl(origin.url, '--depth=1');
    assert.equal(runNativeGit(clone.directory, 'rev-list --count HEAD'), '1');
    await clone.runGit('fetch --unshallow');
    assert.equal(runNativeGit(clone.directory, 'rev-list --count HEAD'), '2');
  });

  test('a remote whose HEAD names a missing branch is cloned at the branch that it has', async () => {
    const origin = server.createOrigin(FILES);
    origin.runBareGit('symbolic-ref HEAD refs/heads/master');
    assert.equal((await cloneUrl(origin.url)).readFile('index.php'), '<?php\n');
  });

  for (const name of ['..', '.git', '.GIT']) {
    test(`a tree entry named ${name} is refused`, async () => {
      const origin = server.createOrigin(FILES);
      const treeOid = origin.runGit(
        'mktree',
        `040000 tree ${origin.runGit('rev-parse HEAD^{tree}')}\t${name}\n`,
      );
      origin.runGit(
        `update-ref refs/heads/main ${origin.runGit(`commit-tree -p HEAD -m unsafe ${treeOid}`)}`,
      );
      origin.pushBranches();
      const { cloneResult, directory } = await cloneUrl(origin.url);
      assert.match(cloneResult.stderr, /not safe to check out/);
      assert.deepEqual(readdirSync(directory), []);
    });
  }

  test('submodule links and LFS pointers are kept, and named as not fetched', async () => {
    const pointer = `version https://git-lfs.github.com/spec/v1\noid sha256:${'a'.repeat(64)}\nsize 9\n`;
    const origin = server.createOrigin({ '.gitattributes': '*.psd filter=lfs -text\n', 'logo.psd': pointer });
    origin.runGit(`update-index --add --cacheinfo 160000,${'b'.repeat(40)},libs/theme`);
    origin.runGit('commit -m submodule');
    origin.pushBranches();

    const clone = await cloneUrl(origin.url);
    await clone.runGit('add --all');

    assert.equal(
      clone.cloneResult.stderr,
      'warning: submodule not fetched: libs/theme\nwarning: LFS file not fetched: logo.psd\n',
    );
    assert.equal(runNativeGit(clone.directory, 'write-tree'), origin.runGit('rev-parse HEAD^{tree}'));
  });

  test('a cancelled clone leaves no project', async () => {
    const cancellation = new Cancellation();
    server.hooks.interceptRequest = () => {
      cancellation.cancel();
      return true;
    };
    const values = { url: privateOrigin.url, branch: '', credentialId: '', isShallow: false };
    await assert.rejects(cloneProject(getServices(), values, { cancellation }), CancelledError);
    assert.deepEqual(getServices().projects.store.getState().projects, []);
  });
});

test('Composer takes the version of the project from its branch', async () => {
  const clone = await cloneUrl(server.createOrigin({ 'composer.json': '{"name": "acme/shop"}' }).url);
  await clone.runGit('switch -c 2.x');
  const { stdout } = await clone.runCommand(['composer', 'show', '--self', '--format=json']);
  assert.deepEqual(JSON.parse(stdout).versions, ['2.x-dev']);
});
