// The `ssh-client` program. It answers the app's calls until it is killed or its tunnel ends.
import { STDIN_HANDLE, STDOUT_HANDLE } from '../../../src/protocol/engine';
import type { SshAppFunctions, SshTunnelFunctions } from '../../../src/protocol/ssh';
import { AsyncStreams } from '../process/async-streams';
import { serveCalls } from '../process/serve-calls';
import { type ProcessContext, serveProgram } from '../process/serve-program';
import type { ChannelStream } from './channel-stream';
import { KEY_FUNCTIONS } from './keys/key-functions';
import { connectSsh } from './ssh-client';

async function copyInput(streams: AsyncStreams, channel: ChannelStream): Promise<void> {
  for (;;) {
    const bytes = await streams.readBytes(STDIN_HANDLE);
    if (bytes.length === 0) return;
    await channel.writeBytes(bytes);
  }
}

async function copyOutput(streams: AsyncStreams, channel: ChannelStream): Promise<void> {
  for (let bytes = await channel.readChunk(); bytes; bytes = await channel.readChunk()) {
    await streams.writeBytes(STDOUT_HANDLE, bytes);
  }
}

function runProgram(context: ProcessContext): Promise<number> {
  const streams = new AsyncStreams(context.streams);
  return new Promise((exit) => {
    const openTunnel: SshTunnelFunctions['openTunnel'] = async (target, destination) => {
      const client = await connectSsh(streams, target, app);
      const channel = await client.forwardConnection(destination.host, destination.port);
      Promise.race([copyInput(streams, channel), copyOutput(streams, channel)]).then(
        () => exit(0),
        () => exit(1),
      );
    };
    const app = serveCalls<SshAppFunctions>(context, { ...KEY_FUNCTIONS, openTunnel });
  });
}

serveProgram(async () => runProgram);
