import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLONE_SCHEMA } from './git-forms';

const CREDENTIALS = [
  { id: 'token', kind: 'httpsToken', host: 'example.com' },
  { id: 'key', kind: 'sshKey' },
];

function validateClone(values) {
  const input = {
    url: 'https://example.com/shop.git',
    branch: '',
    credentialId: '',
    isShallow: false,
    ...values,
  };
  return CLONE_SCHEMA.validate(input, { context: { credentials: CREDENTIALS } }).then(
    () => 'valid',
    ({ message }) => message,
  );
}

const CASES = [
  [{ url: ' https://example.com/acme/shop ', credentialId: 'token' }, 'valid'],
  [{ url: 'git@example.com:acme/shop.git', credentialId: 'key' }, 'valid'],
  [{ url: 'ssh://git@example.com:2222/shop.git', credentialId: 'key', branch: 'fix/cart' }, 'valid'],
  [{ url: '' }, 'Enter the URL of the repository.'],
  [{ url: 'example.com/shop' }, 'Use https://host/path, ssh://host/path or git@host:path.'],
  [{ url: 'https://example.com' }, 'Use https://host/path, ssh://host/path or git@host:path.'],
  [{ url: 'http://example.com/shop.git' }, 'Use https://, because http:// is not encrypted.'],
  [{ url: 'git@example.com:shop.git' }, 'An SSH URL needs an SSH key.'],
  [{ credentialId: 'key' }, 'An https:// URL takes a token, not an SSH key.'],
  [
    { url: 'https://example.org/shop.git', credentialId: 'token' },
    'This token is for example.com, not example.org.',
  ],
  [{ branch: 'two words' }, 'Use letters, digits, “-”, “_” and “/”, without spaces.'],
];
for (const [values, expectedMessage] of CASES) {
  test(`the clone form answers ${JSON.stringify(values)} with “${expectedMessage}”`, async () => {
    assert.equal(await validateClone(values), expectedMessage);
  });
}
