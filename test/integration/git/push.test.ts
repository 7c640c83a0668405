import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import { type Origin, type OriginServer, startOriginServer } from '../../support/git/git-origins';
import { cloneInProcess } from '../../support/git/git-sandboxes';

const FILES = { 'index.php': '<?php\n' };

let server: OriginServer;
before(async () => (server = await startOriginServer()));
after(() => server.close());

/** Returns a clone with one commit on a new branch, "fix". */
async function cloneAndFix(origin: Origin, ...options: string[]) {
  const clone = await cloneInProcess(origin.url, ...options);
  await clone.runGit('switch -c fix');
  await clone.commitFiles({ 'index.php': '<?php // fixed\n' });
  return clone;
}

test('a push does not send the history again after a teammate has moved main', async () => {
  const origin = server.createOrigin({ ...FILES, 'large.bin': randomBytes(100_000) });
  const clone = await cloneAndFix(origin);
  origin.pushFiles({ 'theirs.txt': 'theirs\n' });
  await clone.runGit('push');
  assert.ok(Number(server.requests.at(-1).headers['content-length']) < 1000);
});

test('a shallow clone can push a branch after a teammate has moved main', async () => {
  const origin = server.createOrigin(FILES);
  origin.pushFiles({ 'second.txt': '2\n' });
  const clone = await cloneAndFix(origin, '--depth=1');
  origin.pushFiles({ 'theirs.txt': 'theirs\n' });
  await clone.runGit('push');
  assert.equal(origin.runBareGit('show fix:index.php'), '<?php // fixed');
});

test('a remote whose URL now names another repository gets the whole history', async () => {
  const clone = await cloneAndFix(server.createOrigin(FILES));
  const otherOrigin = server.createOrigin({ 'README.md': 'Other\n' });
  await clone.runGit(`remote set-url origin ${otherOrigin.url}`);
  await clone.runGit('push');
  assert.equal(otherOrigin.runBareGit('rev-list --count fix'), '2');
});

test('commits that return to an earlier tree are pushed with all of their files', async () => {
  const origin = server.createOrigin(FILES);
  const clone = await cloneAndFix(origin);
  await clone.commitFiles({ 'debug.php': '<?php\n// temporary\n' });
  await clone.commitFiles({ 'debug.php': null });
  await clone.runGit('push');
  assert.equal(origin.runBareGit('show fix:index.php'), '<?php // fixed');
});

test('--tags sends an annotated tag with its commit', async () => {
  const origin = server.createOrigin(FILES);
  const clone = await cloneAndFix(origin);
  await clone.runGit('tag -a v1 -m Release');
  await clone.runGit('push --tags');
  assert.match(origin.runBareGit('show v1'), /^tag v1\n.*\nRelease\n.*fixed/s);
});

test('--delete removes a tag that only the remote has', async () => {
  const origin = server.createOrigin(FILES);
  const clone = await cloneInProcess(origin.url);
  origin.runBareGit('tag v1');
  await clone.runGit('push origin --delete v1');
  assert.equal(origin.runBareGit('tag'), '');
});

test('the clone of an empty remote can push its first commit', async () => {
  const origin = server.createOrigin({});
  origin.runBareGit('update-ref -d refs/heads/main');
  const clone = await cloneInProcess(origin.url);
  await clone.commitFiles(FILES);
  await clone.runGit('push');
  assert.equal(origin.runBareGit('show main:index.php'), '<?php');
});
