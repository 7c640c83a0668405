import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../dev/node/node-database';
import { answerPrompts } from '../../../test/support/answer-prompts';
import { AppDatabase } from '../database/app-database';
import { PromptService } from '../feedback/prompt-service';
import { HostKeyChangedError, HostKeyRejectedError } from './errors';
import { KnownHosts } from './known-hosts';

const ENDPOINT = { host: 'git.example.com', port: 22 };
const KEY = { publicKey: 'ssh-ed25519 AAAA', fingerprint: 'SHA256:first' };
const OTHER_KEY = { publicKey: 'ssh-ed25519 BBBB', fingerprint: 'SHA256:second' };

async function createKnownHosts() {
  const prompts = new PromptService();
  const knownHosts = new KnownHosts(await AppDatabase.open(openNodeDatabase()), prompts);
  /** Resolves to the number of questions asked. */
  const verifyKey = async (answer: string, hostKey = KEY, endpoint = ENDPOINT) => {
    const { askedPrompts, stop } = answerPrompts(prompts, answer);
    await knownHosts.verifyHostKey(endpoint, hostKey).finally(stop);
    return askedPrompts.length;
  };
  const getFingerprints = () => knownHosts.store.getState().hosts.map(({ fingerprint }) => fingerprint);
  return { verifyKey, getFingerprints };
}

test('an accepted key is not asked about again', async () => {
  const { verifyKey } = await createKnownHosts();
  assert.deepEqual([await verifyKey('accept'), await verifyKey('accept')], [1, 0]);
});

test('a declined key is not stored', async () => {
  const { verifyKey, getFingerprints } = await createKnownHosts();
  await assert.rejects(verifyKey('cancel'), HostKeyRejectedError);
  assert.deepEqual(getFingerprints(), []);
});

test('another port of a known host is a first contact', async () => {
  const { verifyKey } = await createKnownHosts();
  await verifyKey('accept');
  assert.equal(await verifyKey('accept', KEY, { ...ENDPOINT, port: 2222 }), 1);
});

test('a changed key is refused, whatever the case of the host name', async () => {
  const { verifyKey, getFingerprints } = await createKnownHosts();
  await verifyKey('accept');
  await assert.rejects(
    verifyKey('accept', OTHER_KEY, { ...ENDPOINT, host: 'GIT.example.com' }),
    HostKeyChangedError,
  );
  assert.deepEqual(getFingerprints(), ['SHA256:first']);
});

test('forgetting the old key does not accept the new one', async () => {
  const { verifyKey, getFingerprints } = await createKnownHosts();
  await verifyKey('accept');
  await assert.rejects(verifyKey('forget', OTHER_KEY), HostKeyChangedError);
  assert.deepEqual(getFingerprints(), []);
});
