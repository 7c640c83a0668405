import {
  ChannelOpenMessage,
  CommandRequestMessage,
  type SshClientSession,
  type SshDataWriter,
} from '@microsoft/dev-tunnels-ssh';
import { AuthenticationError, type SshAppFunctions, type SshTarget } from '../../../src/protocol/ssh';
import type { AsyncStreams } from '../process/async-streams';
import { ChannelStream } from './channel-stream';
import { type CipherMode, createClientSession } from './client-session';
import { CONNECT_TIMEOUT_MS, withConnectTimeout } from './connect-timeout';
import { loadKeyPair } from './keys/load-key-pair';
import { describePublicKey } from './keys/public-key';
import { SocketStream } from './socket-stream';

export interface SshClient {
  /** The server's shell interprets `commandLine`, so the caller quotes its arguments. */
  executeCommand(commandLine: string): Promise<ChannelStream>;
  /** Opens a TCP connection from the server to `host`. */
  forwardConnection(host: string, port: number): Promise<ChannelStream>;
  close(): void;
}

/** RFC 4254, section 7.2. */
class DirectTcpipOpenMessage extends ChannelOpenMessage {
  override channelType = 'direct-tcpip';

  constructor(
    private readonly host: string,
    private readonly port: number,
  ) {
    super();
  }

  protected override onWrite(writer: SshDataWriter): void {
    const originator = { address: '127.0.0.1', port: 0 };
    super.onWrite(writer);
    writer.writeString(this.host, 'utf8');
    writer.writeUInt32(this.port);
    writer.writeString(originator.address, 'ascii');
    writer.writeUInt32(originator.port);
  }
}

/**
 * Asks `app` for the private key only after it has accepted the host key. Rejects with the error of
 * `app.verifyHostKey`, with `AuthenticationError`, or with the reason why the server cannot be reached.
 */
export async function connectSsh(
  streams: AsyncStreams,
  target: SshTarget,
  app: SshAppFunctions,
): Promise<SshClient> {
  const session = await openSession(streams, target);
  try {
    await authenticateServer(session, target, app);
    await authenticateClient(session, target, app);
  } catch (error) {
    session.dispose();
    throw error;
  }

  return {
    executeCommand: (commandLine) => executeCommand(session, commandLine),
    forwardConnection: async (host, port) =>
      new ChannelStream(await session.openChannel(new DirectTcpipOpenMessage(host, port))),
    close: () => session.dispose(),
  };
}

/** CTR takes fewer MACs than GCM does, so a server without GCM needs a second offer, on a new connection. */
async function openSession(streams: AsyncStreams, { host, port }: SshTarget): Promise<SshClientSession> {
  for (const cipherMode of ['GCM', 'CTR'] satisfies CipherMode[]) {
    const socketHandle = await streams.connectSocket(host, port, CONNECT_TIMEOUT_MS);
    const session = createClientSession(cipherMode);
    try {
      await withConnectTimeout(session.connect(new SocketStream(streams, socketHandle)), host);
      return session;
    } catch (error) {
      session.dispose();
      // The library's errors differ only in their text.
      if (!/Failed \w+ negotiation/.test(String(error))) throw error;
    }
  }
  throw new Error(`${host} offers no SSH algorithms that Howdah supports`);
}

async function authenticateServer(
  session: SshClientSession,
  { host, port }: SshTarget,
  app: SshAppFunctions,
): Promise<void> {
  session.onAuthenticating((event) => {
    if (!event.publicKey) return;
    // The library takes any object as the identity of an accepted server.
    event.authenticationPromise = describePublicKey(event.publicKey)
      .then((hostKey) => app.verifyHostKey({ host, port }, hostKey))
      .then(() => ({ host }));
  });
  if (!(await session.authenticateServer())) throw new Error(`${host} sent no host key`);
}

async function authenticateClient(
  session: SshClientSession,
  { host, username }: SshTarget,
  app: SshAppFunctions,
): Promise<void> {
  const privateKey = await app.getPrivateKey();
  if (privateKey === undefined) throw new AuthenticationError(host);
  const publicKeys = [await loadKeyPair(privateKey)];
  const isAccepted = await withConnectTimeout(session.authenticateClient({ username, publicKeys }), host);
  if (!isAccepted) throw new AuthenticationError(host);
}

async function executeCommand(session: SshClientSession, commandLine: string): Promise<ChannelStream> {
  const channel = await session.openChannel();
  const stream = new ChannelStream(channel);
  const request = new CommandRequestMessage();
  request.command = commandLine;
  request.wantReply = true;
  if (await channel.request(request)) return stream;
  stream.close();
  throw new Error(`The server refused to run ${commandLine}`);
}
