import assert from 'node:assert/strict';
import { test } from 'node:test';
import { downloadPack } from './download-pack';
import { PacketReader } from './packets';

const ignoreProgress = () => {};

/** The server sends `chunk` without end. */
function downloadRepeatedChunk(chunk: Buffer) {
  const connection = { capabilities: [], sendRequest: async () => new PacketReader(async () => chunk) };
  return downloadPack(connection, { requestedOids: [], presentOids: [], shallowOids: [] }, ignoreProgress);
}

test('a pack over the limit is refused while it arrives', async () => {
  const dataPacket = Buffer.alloc(0xfff0);
  dataPacket.write('fff0\x01');
  await assert.rejects(downloadRepeatedChunk(dataPacket), { code: 'packTooLarge' });
});

test('an error of the server becomes the message', async () => {
  await assert.rejects(
    downloadRepeatedChunk(Buffer.from('000e\x03disk full')),
    /The server reported an error: disk full/,
  );
});

test('a web page in place of packets is refused', async () => {
  await assert.rejects(downloadRepeatedChunk(Buffer.from('<html>')), /did not answer as a Git server/);
});
