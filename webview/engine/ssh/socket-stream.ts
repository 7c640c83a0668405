import { BaseStream } from '@microsoft/dev-tunnels-ssh';
import { Buffer } from 'buffer';
import type { Handle } from '../../../src/protocol/engine';
import type { AsyncStreams } from '../process/async-streams';

/** A socket handle as the transport of an SSH session. */
export class SocketStream extends BaseStream {
  constructor(
    private readonly streams: AsyncStreams,
    private readonly handle: Handle,
  ) {
    super();
  }

  override async read(maxLength: number): Promise<Buffer | null> {
    const bytes = await this.streams.readBytes(this.handle, maxLength);
    return bytes.length > 0 ? Buffer.from(bytes) : null;
  }

  write(data: Uint8Array): Promise<void> {
    // The session reuses the memory of `data` for its next packet.
    return this.streams.writeBytes(this.handle, new Uint8Array(data));
  }

  async close(): Promise<void> {
    this.dispose();
  }

  override dispose(): void {
    if (!this.isDisposed) this.streams.closeHandle(this.handle);
    super.dispose();
  }
}
