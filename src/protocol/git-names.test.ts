import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRepositoryName, parseRemoteUrl } from './git-names';

test('a token is taken out of a URL', () => {
  const { url, login } = parseRemoteUrl('https://me:s%40cret@example.com/shop.git');
  assert.deepEqual(
    { url, login },
    { url: 'https://example.com/shop.git', login: { username: 'me', token: 's@cret' } },
  );
});

test('a user name alone is not taken for a token', () => {
  assert.equal(parseRemoteUrl('https://acme-engineering-team@example.com/shop.git').login, undefined);
});

test('a project is named after the last segment of its URL', () => {
  assert.equal(getRepositoryName(parseRemoteUrl('https://example.com/acme/shop-api.git/')), 'shop-api');
});

test('a token before x-oauth-basic is not taken for a user name', () => {
  const { login } = parseRemoteUrl('https://secret:x-oauth-basic@example.com/shop.git');
  assert.deepEqual(login, { username: '', token: 'secret' });
});

test('an ssh:// URL may name an IPv6 address, a port and a home directory', () => {
  const { username, host, port, path } = parseRemoteUrl('ssh://[::1]:2222/~/shop.git');
  assert.deepEqual([username, host, port, path], ['git', '::1', 2222, '~/shop.git']);
});

test('an ssh:// URL with a password is refused', () => {
  assert.equal(parseRemoteUrl('ssh://me:secret@example.com/shop.git'), undefined);
});
