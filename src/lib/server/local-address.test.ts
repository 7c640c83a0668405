import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTypedAddress } from './local-address';

for (const [typedText, expectedUrl] of [
  ['', 'http://localhost:8080/'],
  ['about?next=http://example.com', 'http://localhost:8080/about?next=http://example.com'],
  ['index.php/a', 'http://localhost:8080/index.php/a'],
  ['//example.com', 'http://localhost:8080/example.com'],
  [' localhost:8000/a ', 'http://localhost:8000/a'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
]) {
  test(`"${typedText}" leads to ${expectedUrl}`, () => {
    assert.equal(parseTypedAddress(typedText, 8080), expectedUrl);
  });
}

for (const typedText of [
  'localhost.example.com',
  'localhost@example.com',
  'http://localhost:80@example.com',
  'javascript:alert(1)',
  'file:///etc/hosts',
]) {
  test(`"${typedText}" is not localhost`, () => {
    assert.equal(parseTypedAddress(typedText, 8080), undefined);
  });
}
