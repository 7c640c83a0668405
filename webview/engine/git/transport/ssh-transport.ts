import { createUnreachableError } from '../../../../src/protocol/git-error';
import type { RemoteLocation } from '../../../../src/protocol/git-names';
import { BrokenHandleError } from '../../process/async-streams';
import type { GitEnvironment } from '../environment';
import type { GitServiceName, Transport } from './transport';

export async function openSshTransport(
  { app, connectSsh }: GitEnvironment,
  { url, path, host, port, username }: Extract<RemoteLocation, { protocol: 'ssh' }>,
  service: GitServiceName,
): Promise<Transport> {
  const client = await connectSsh(
    { host, port, username },
    { verifyHostKey: app.verifyHostKey, getPrivateKey: () => app.getPrivateKey(url) },
  ).catch((error: unknown) => {
    throw error instanceof BrokenHandleError ? createUnreachableError(host) : error;
  });
  try {
    const channel = await client.executeCommand(`${service} '${path.replaceAll("'", "'\\''")}'`);
    return {
      readChunk: () => channel.readChunk(),
      sendRequest: async (bodyParts) => {
        for (const part of bodyParts) await channel.writeBytes(part);
      },
      close: () => client.close(),
    };
  } catch (error) {
    client.close();
    throw error;
  }
}
