import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { afterEach, before, describe, test } from 'node:test';
import { bundlePageScript, NODE_POLYFILLS } from '../../../scripts/assets/page-bundles';
import { encodeText } from '../../../src/lib/encoding/base64';
import { connectToProgram } from '../../../src/lib/engine/program-connection';
import { answerPrompts } from '../../support/answer-prompts';
import { setUpEngine } from '../../support/engine-fixture';
import { generateOpenSshKey, startSshServer } from '../../support/ssh-server';
import { createTemporaryDirectory } from '../../support/temporary-files';
import { waitUntil } from '../../support/wait-until';

const KEY_TYPES = {
  ed25519: ['-t', 'ed25519'],
  RSA: ['-t', 'rsa', '-b', '2048'],
  'ECDSA P-256': ['-t', 'ecdsa', '-b', '256'],
  'ECDSA P-384': ['-t', 'ecdsa', '-b', '384'],
  'ECDSA P-521': ['-t', 'ecdsa', '-b', '521'],
};

describe('the SSH client against OpenSSH', () => {
  const { createProject, getApp } = setUpEngine();
  const cleanUps: (() => unknown)[] = [];

  before(async () => {
    const { assets } = getApp().device;
    const { readAsset } = assets;
    const script = await bundlePageScript('test/support/ssh-client-worker.ts', NODE_POLYFILLS);
    assets.readAsset = async (name) =>
      name === 'ssh-client-worker.js' ? encodeText(script) : readAsset(name);
  });
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0)) cleanUp();
    // The system may give a later server the same port.
    const { knownHosts } = getApp().services.credentials;
    for (const host of knownHosts.store.getState().hosts) await knownHosts.forgetHost(host);
  });

  async function createClient({
    serverOptions = {},
    privateKey = '',
    answer = 'accept',
    isAuthorized = true,
  } = {}) {
    const { credentials, prompts } = getApp().services;
    const key = privateKey
      ? await credentials.importSshKey({ label: 'Key', privateKey, passphrase: '' })
      : await credentials.generateSshKey({ label: 'Key' });
    const server = await startSshServer(serverOptions);
    if (isAuthorized) server.authorizeKey(key.publicKey);
    const { askedPrompts, stop } = answerPrompts(prompts, answer);
    const { program, process } = connectToProgram(
      createProject().spawn,
      ['ssh-client'],
      credentials.createSshFunctions(key.id),
    );
    cleanUps.push(stop, process.kill, server.close);

    const connect = () =>
      program.connect({ host: server.host, port: server.port, username: server.username });
    const runCommand = async (commandLine: string) => {
      await program.executeCommand(commandLine);
      return program.readText();
    };
    return { server, program, askedPrompts, connect, runCommand };
  }

  async function connectClient(options = {}) {
    const client = await createClient(options);
    await client.connect();
    return client;
  }

  test('signs in with a generated key', async () => {
    const { runCommand } = await connectClient();
    assert.equal(await runCommand('echo hello'), 'hello\n');
  });

  for (const [typeName, keygenOptions] of Object.entries(KEY_TYPES)) {
    test(`connects when both the user key and the host key are ${typeName}`, async () => {
      const { runCommand } = await connectClient({
        privateKey: generateOpenSshKey(keygenOptions).privateKey,
        serverOptions: { hostKey: generateOpenSshKey(keygenOptions) },
      });
      assert.equal(await runCommand('echo hello'), 'hello\n');
    });
  }

  for (const algorithm of ['ecdh-sha2-nistp256', 'diffie-hellman-group14-sha256']) {
    test(`connects to a server that offers only ${algorithm}`, async () => {
      const { runCommand } = await connectClient({ serverOptions: { config: { KexAlgorithms: algorithm } } });
      assert.equal(await runCommand('echo hello'), 'hello\n');
    });
  }

  test('connects to a server that shows a banner', async () => {
    const bannerPath = path.join(createTemporaryDirectory({ banner: 'Authorised use only\n' }), 'banner');
    const { runCommand } = await connectClient({ serverOptions: { config: { Banner: bannerPath } } });
    assert.equal(await runCommand('echo hello'), 'hello\n');
  });

  test('completes the curve25519 exchange whatever the leading bits of its random keys', async () => {
    const { connect, server } = await createClient({
      serverOptions: { config: { KexAlgorithms: 'curve25519-sha256' } },
    });
    for (let count = 0; count < 8; count++) await connect();
    assert.equal(server.countKeyExchanges(), 8);
  });

  for (const cipher of ['aes128-gcm@openssh.com', 'aes256-ctr', 'aes128-ctr']) {
    test(`downloads from a server that offers only ${cipher}`, async () => {
      const { runCommand } = await connectClient({
        serverOptions: { config: { Ciphers: cipher, RekeyLimit: '64K' } },
      });
      assert.ok((await runCommand('yes | head -c 200000')) === 'y\n'.repeat(100_000));
    });
  }

  test('refuses CTR with encrypt-then-MAC', async () => {
    const config = { Ciphers: 'aes256-ctr', MACs: 'hmac-sha2-256-etm@openssh.com' };
    const { connect } = await createClient({ serverOptions: { config } });
    await assert.rejects(connect(), /offers no SSH algorithms that Howdah supports/);
  });

  test('shows on first contact the fingerprint that ssh-keygen computes', async () => {
    const { askedPrompts, server } = await connectClient();
    assert.equal(askedPrompts[0].details[0].text, server.fingerprint);
  });

  test('stops when the user declines the host key', async () => {
    const { connect } = await createClient({ answer: 'cancel' });
    await assert.rejects(connect(), { name: 'HostKeyRejectedError' });
  });

  test('stops when the host key has changed', async () => {
    const { connect, server } = await connectClient();
    server.replaceHostKey();
    await assert.rejects(connect(), { name: 'HostKeyChangedError' });
  });

  test('reports a key that the server does not accept', async () => {
    const { connect } = await createClient({ isAuthorized: false });
    await assert.rejects(connect(), { name: 'AuthenticationError', host: '127.0.0.1' });
  });

  test('downloads across key exchanges that the server starts', async () => {
    const { runCommand, server } = await connectClient({ serverOptions: { config: { RekeyLimit: '128K' } } });
    const expectedOutput = Array.from({ length: 300_000 }, (_, index) => `${index + 1}\n`).join('');
    assert.ok((await runCommand('seq 300000')) === expectedOutput);
    assert.ok(server.countKeyExchanges() > 2);
  });

  test('uploads across key exchanges that the server starts', async () => {
    const { program, server } = await connectClient({ serverOptions: { config: { RekeyLimit: '128K' } } });
    await program.executeCommand('head -c 5000000 | wc -c');
    await program.writeZeros(5_000_000);
    assert.equal(await program.readText(), '5000000\n');
    assert.ok(server.countKeyExchanges() > 1);
  });

  test('runs more commands in turn than the server allows at once', async () => {
    const { runCommand } = await connectClient({ serverOptions: { config: { MaxSessions: '2' } } });
    const outputs = [];
    for (const word of ['a', 'b', 'c', 'd']) outputs.push(await runCommand(`printf ${word}`));
    assert.deepEqual(outputs, ['a', 'b', 'c', 'd']);
  });

  test('reports a failed command with its error output', async () => {
    const { runCommand } = await connectClient();
    await assert.rejects(runCommand('echo no such repository >&2; exit 3'), {
      exitCode: 3,
      message: /no such repository$/,
    });
  });

  test('does not take the output of a killed command for complete', async () => {
    const { runCommand } = await connectClient();
    await assert.rejects(runCommand('echo partial; kill -9 $$'), { name: 'SshConnectionLostError' });
  });

  test('rejects a write that is pending when the connection drops', async () => {
    const { program, server } = await connectClient();
    const markerPath = path.join(createTemporaryDirectory(), 'marker');
    await program.executeCommand(`head -c 1000000 >/dev/null; touch ${markerPath}; yes`);
    const write = program.writeZeros(8_000_000);
    await waitUntil(() => existsSync(markerPath));
    server.dropConnections();
    await assert.rejects(write, { name: 'SshConnectionLostError' });
  });

  test('forwards a TCP connection', async () => {
    const listener = createServer((socket) => socket.end('greeting'));
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    cleanUps.push(() => listener.close());
    const { program } = await connectClient();
    await program.forwardConnection(listener.address().port);
    assert.equal(await program.readText(), 'greeting');
  });
});
