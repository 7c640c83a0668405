import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import {
  NodeStream,
  SshClientSession,
  SshServerSession,
  SshSessionConfiguration,
} from '@microsoft/dev-tunnels-ssh';
import { waitUntil } from '../../../test/support/wait-until';
import { ChannelStream, SshConnectionLostError } from './channel-stream';

test('a write that waits for the window rejects when the connection drops', async () => {
  const [toServer, toClient] = [new PassThrough(), new PassThrough()];
  const unencrypted = new SshSessionConfiguration(false);
  const [client, server] = [new SshClientSession(unencrypted), new SshServerSession(unencrypted)];
  await Promise.all([
    client.connect(new NodeStream(toClient, toServer)),
    server.connect(new NodeStream(toServer, toClient)),
  ]);
  const [channel, { maxWindowSize }] = await Promise.all([client.openChannel(), server.acceptChannel()]);

  const write = new ChannelStream(channel).writeBytes(new Uint8Array(maxWindowSize + 1));
  await waitUntil(() => channel.metrics.bytesSent === maxWindowSize);
  toClient.end();

  await assert.rejects(write, SshConnectionLostError);
});
