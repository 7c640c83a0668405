import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeText, encodeText } from './text-codec';

test('any bytes survive decoding and encoding', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) =>
      assert.deepEqual(encodeText(decodeText(bytes)), bytes),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('valid characters beside an invalid byte are still decoded', () => {
  assert.equal(decodeText(new Uint8Array([0xff, ...Buffer.from('é€🐘')])), '\udcffé€🐘');
});
