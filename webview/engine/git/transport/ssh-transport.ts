import { createUnreachableError } from '../../../../src/protocol/git-error';
import type { RemoteLocation } from '../../../../src/protocol/git-names';
import { BrokenHandleError } from '../../process/async-streams';
import type { GitEnvironment } from '../environment';
import type { GitServiceName, Transport } from './transport';

/** The size of one step of the progress bar. */
const SENT_SLICE_BYTES = 256 * 1024;

export async function openSshTransport(
  { app, connectSsh, reportProgress }: GitEnvironment,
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
      sendRequest: async (body) => {
        for (let start = 0; start < body.length; start += SENT_SLICE_BYTES) {
          if (start > 0) reportProgress({ phase: 'sending', completedCount: start, totalCount: body.length });
          await channel.writeBytes(body.subarray(start, start + SENT_SLICE_BYTES));
        }
      },
      close: () => client.close(),
    };
  } catch (error) {
    client.close();
    throw error;
  }
}
