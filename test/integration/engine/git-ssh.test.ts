import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { answerPrompts } from '../../support/answer-prompts';
import { setUpEngine } from '../../support/engine-fixture';
import { createEngineSandbox } from '../../support/git/git-sandboxes';
import { createNativeRepository, runNativeGit } from '../../support/git/native-git';
import { generateOpenSshKey, startSshServer } from '../../support/ssh-server';
import { createTemporaryDirectory } from '../../support/temporary-files';

/** Several times the server's rekey limit. */
const TRANSFERRED_BYTES = 400_000;

const engine = setUpEngine();
let server: Awaited<ReturnType<typeof startSshServer>>;
before(async () => (server = await startSshServer({ config: { RekeyLimit: '64K' } })));
after(() => server.close());

/** Imports a new key, which Git then uses because it is the newest. */
async function prepareClone(context, keyType: string, { isAuthorized = true } = {}) {
  const { credentials, prompts } = engine.getApp().services;
  context.after(answerPrompts(prompts, 'accept').stop);
  const { privateKey, publicKey } = generateOpenSshKey(['-t', keyType]);
  await credentials.importSshKey({ label: keyType, privateKey, passphrase: '' });
  if (isAuthorized) server.authorizeKey(publicKey);

  const teammate = createNativeRepository({ 'first.bin': randomBytes(TRANSFERRED_BYTES) });
  // The quote must reach the server's shell as text.
  const bareDirectory = `${createTemporaryDirectory()}/it's.git`;
  teammate.runGit(['clone', '--bare', '.', bareDirectory]);
  const url = `ssh://${server.username}@${server.host}:${server.port}${bareDirectory}`;
  return { teammate, bareDirectory, url, sandbox: await createEngineSandbox(engine) };
}

async function runAcrossRekey(sandbox, command: string | string[]) {
  const previousCount = server.countKeyExchanges();
  const { exitCode, stderr } = await sandbox.runGit(command);
  assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: '' });
  assert.ok(server.countKeyExchanges() - previousCount > 1, `${command} did not rekey`);
}

for (const keyType of ['ed25519', 'rsa', 'ecdsa']) {
  test(`clones, fetches and pushes across rekeys with an ${keyType} key`, async (context) => {
    const { teammate, bareDirectory, url, sandbox } = await prepareClone(context, keyType);
    await runAcrossRekey(sandbox, ['clone', url, '.']);

    teammate.commitFiles({ 'second.bin': randomBytes(TRANSFERRED_BYTES) });
    teammate.runGit(['push', bareDirectory, 'main']);
    await runAcrossRekey(sandbox, 'pull');

    await sandbox.editFiles({ 'first.bin': randomBytes(TRANSFERRED_BYTES) });
    await sandbox.runGit('commit -am third');
    await runAcrossRekey(sandbox, 'push');

    assert.equal(
      runNativeGit(bareDirectory, 'rev-list main'),
      runNativeGit(sandbox.directory, 'rev-list -3 main'),
    );
    assert.equal(runNativeGit(bareDirectory, 'fsck --strict'), '');
  });
}

test('a key that the server does not know fails the clone', async (context) => {
  const { url, sandbox } = await prepareClone(context, 'ed25519', { isAuthorized: false });
  assert.match((await sandbox.runGit(['clone', url, '.'])).stderr, /Authentication failed/);
  assert.deepEqual(readdirSync(sandbox.directory), []);
});

test('a wrong path shows the message of the server', async (context) => {
  const { url, sandbox } = await prepareClone(context, 'ed25519');
  assert.match(
    (await sandbox.runGit(['clone', `${url}-missing`, '.'])).stderr,
    /does not appear to be a git repository/,
  );
});
