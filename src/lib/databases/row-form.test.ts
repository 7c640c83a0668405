import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseColumnValue } from './row-form';

for (const [text, expectedType] of [
  ['9223372036854775807', 'number'],
  ['9223372036854775808', 'text'],
  ['007', 'text'],
]) {
  test(`in a column without a type, ${text} is stored as ${expectedType}`, () => {
    assert.equal(parseColumnValue(text, { type: '' }).type, expectedType);
  });
}
