import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redactCredentials } from './redact-credentials';

test('the user and password of a URL are hidden', () => {
  assert.equal(
    redactCredentials('DB=mysql://root:p@ss@db/shop php a.php'),
    'DB=mysql://***@db/shop php a.php',
  );
});

test('a token that stands alone is hidden', () => {
  assert.equal(
    redactCredentials('git clone https://token@example.com/a.git'),
    'git clone https://***@example.com/a.git',
  );
});

test('the user name of an SSH URL is kept', () => {
  assert.equal(
    redactCredentials('git clone ssh://git@example.com/a.git'),
    'git clone ssh://git@example.com/a.git',
  );
});

test('an at sign in a path is no credential', () => {
  assert.equal(redactCredentials('echo https://example.com/@name'), 'echo https://example.com/@name');
});
