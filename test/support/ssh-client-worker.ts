// The `ssh-client` program with further calls, through which tests drive the SSH client in a browser.
import { Buffer } from 'buffer';
import type { SshAppFunctions, SshTarget } from '../../src/protocol/ssh';
import { AsyncStreams } from '../../webview/engine/process/async-streams';
import { serveCalls } from '../../webview/engine/process/serve-calls';
import { serveProgram } from '../../webview/engine/process/serve-program';
import type { ChannelStream } from '../../webview/engine/ssh/channel-stream';
import { KEY_FUNCTIONS } from '../../webview/engine/ssh/keys/key-functions';
import { connectSsh, type SshClient } from '../../webview/engine/ssh/ssh-client';

async function readText(channel: ChannelStream) {
  const chunks: Uint8Array[] = [];
  for (let chunk = await channel.readChunk(); chunk; chunk = await channel.readChunk()) chunks.push(chunk);
  return Buffer.concat(chunks).toString();
}

serveProgram(async () => async (context) => {
  const streams = new AsyncStreams(context.streams);
  let client: SshClient;
  let channel: ChannelStream;
  const app = serveCalls<SshAppFunctions>(context, {
    ...KEY_FUNCTIONS,
    connect: async (target: SshTarget) => {
      client = await connectSsh(streams, target, app);
    },
    executeCommand: async (commandLine: string) => {
      channel = await client.executeCommand(commandLine);
    },
    forwardConnection: async (port: number) => {
      channel = await client.forwardConnection('127.0.0.1', port);
    },
    writeZeros: (byteCount: number) => channel.writeBytes(new Uint8Array(byteCount)),
    readText: () => readText(channel),
  });
  await streams.readBytes(0);
  return 0;
});
