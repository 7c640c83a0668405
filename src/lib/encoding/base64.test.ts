import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { decodeBytes, decodeText, encodeBytes, encodeText } from './base64';

for (const byteCount of [0, 1, 2, 3, 1_000_000]) {
  test(`${byteCount} bytes are transcoded as Node transcodes them`, () => {
    const bytes = randomBytes(byteCount);

    assert.equal(encodeBytes(bytes), bytes.toString('base64'));
    assert.ok(bytes.equals(decodeBytes(bytes.toString('base64'))));
  });
}

test('text keeps its byte order mark and its characters beyond ASCII', () => {
  assert.equal(decodeText(encodeText('\ufeffé🐘')), '\ufeffé🐘');
});
