import { ChannelMessage, type SshChannel, type SshChannelClosedEventArgs } from '@microsoft/dev-tunnels-ssh';
import { Buffer } from 'buffer';

const SSH_MSG_CHANNEL_CLOSE = 97;
const MAX_ERROR_OUTPUT_LENGTH = 4096;

/** The message is the end of what the command wrote to its standard error. */
export class RemoteCommandError extends Error {
  constructor(
    readonly exitCode: number,
    errorOutput: string,
  ) {
    super(errorOutput.trim() || `The remote command exited with code ${exitCode}`);
    this.name = 'RemoteCommandError';
  }
}

export class SshConnectionLostError extends Error {
  constructor() {
    super('The SSH connection was lost');
    this.name = 'SshConnectionLostError';
  }
}

class ChannelCloseMessage extends ChannelMessage {
  override get messageType(): number {
    return SSH_MSG_CHANNEL_CLOSE;
  }
}

/** The bytes of a remote command or of a forwarded TCP connection. The server sends only as fast as they are read. */
export class ChannelStream {
  private readonly receivedChunks: Uint8Array[] = [];
  private readonly pendingWriteRejections = new Set<(error: Error) => void>();
  private errorOutput = '';
  private hasEnded = false;
  private isClosedLocally = false;
  private failure: Error | undefined;
  private wakeReader: (() => void) | undefined;

  constructor(private readonly channel: SshChannel) {
    channel.onDataReceived((data) => {
      // The session reuses the memory of `data` for its next packet.
      this.receivedChunks.push(new Uint8Array(data));
      this.wakeReader?.();
    });
    channel.onExtendedDataReceived(({ data }) => {
      this.errorOutput = (this.errorOutput + data.toString()).slice(-MAX_ERROR_OUTPUT_LENGTH);
      channel.adjustWindow(data.length);
    });
    channel.onEof(() => {
      // A command's exit status follows its output.
      if (!this.isCommand) this.markEnded();
    });
    channel.onClosed((event) => this.handleClose(event));
  }

  /**
   * Resolves to undefined at the end of the stream. After the last chunk, it rejects with `RemoteCommandError`
   * when the command failed, and with `SshConnectionLostError` when the stream may be incomplete.
   */
  async readChunk(): Promise<Uint8Array | undefined> {
    while (this.receivedChunks.length === 0 && !this.hasEnded) {
      await new Promise<void>((resolve) => (this.wakeReader = resolve));
    }
    const chunk = this.receivedChunks.shift();
    if (chunk) this.channel.adjustWindow(chunk.length);
    else if (this.failure) throw this.failure;
    return chunk;
  }

  /** Rejects, as `readChunk` does, when the channel closes first. */
  async writeBytes(bytes: Uint8Array): Promise<void> {
    if (bytes.length > 0) await this.sendData(Buffer.from(bytes));
  }

  close(): void {
    this.isClosedLocally = true;
    this.channel.dispose();
  }

  private get isCommand(): boolean {
    return this.channel.channelType === 'session';
  }

  /** In dev-tunnels-ssh 3.12.42, a `send` that waits for the window never settles once the channel has closed. */
  private sendData(data: Buffer): Promise<void> {
    if (this.channel.isClosed) return Promise.reject(this.failure ?? new SshConnectionLostError());
    return new Promise((resolve, reject) => {
      this.pendingWriteRejections.add(reject);
      void this.channel
        .send(data)
        .then(resolve, () => reject(new SshConnectionLostError()))
        .finally(() => this.pendingWriteRejections.delete(reject));
    });
  }

  private handleClose({ exitStatus }: SshChannelClosedEventArgs): void {
    if (!this.isClosedLocally) {
      this.failure = this.findFailure(exitStatus);
      this.acknowledgeClose();
    }
    for (const reject of this.pendingWriteRejections) reject(this.failure ?? new SshConnectionLostError());
    this.markEnded();
  }

  private findFailure(exitStatus: number | undefined): Error | undefined {
    if (exitStatus === undefined) {
      return this.isCommand || this.channel.session.isClosed ? new SshConnectionLostError() : undefined;
    }
    return exitStatus === 0 ? undefined : new RemoteCommandError(exitStatus, this.errorOutput);
  }

  /** dev-tunnels-ssh 3.12.42 does not answer the server's close message, so the server never frees the channel. */
  private acknowledgeClose(): void {
    const message = new ChannelCloseMessage();
    message.recipientChannel = this.channel.remoteChannelId;
    // It fails only when the session has ended, which frees the channel too.
    void Promise.allSettled([this.channel.session.sendMessage(message)]);
  }

  private markEnded(): void {
    this.hasEnded = true;
    this.wakeReader?.();
  }
}
