import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { measureSlices } from '../../../test/support/slice-meter';
import { RequestParser } from './request-parser';

/** What Android delivers in one event. */
const PACKET_BYTES = 16 * 1024;

test('an upload is transcoded packet by packet, and arrives whole', async () => {
  const body = randomBytes(1_000_000);
  const bytes = Buffer.concat([
    Buffer.from(`POST / HTTP/1.1\r\nContent-Length: ${body.length}\r\n\r\n`),
    body,
  ]);
  const parser = new RequestParser(body.length);
  const requests = [];

  const { maxByteCount } = await measureSlices(async () => {
    for (let offset = 0; offset < bytes.length; offset += PACKET_BYTES) {
      requests.push(...parser.parseData(bytes.toString('base64', offset, offset + PACKET_BYTES)));
      await waitForEventLoop();
    }
  });

  assert.ok(maxByteCount < 3 * PACKET_BYTES, `${maxByteCount} bytes in one slice`);
  assert.equal(requests[0].body, body.toString('base64'));
});
