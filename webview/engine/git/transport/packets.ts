// The pkt-line framing of gitprotocol-common.
import { GitError } from '../../../../src/protocol/git-error';
import { concatenateBytes, decodeUtf8, encodeUtf8 } from '../storage/bytes';

const LENGTH_DIGIT_COUNT = 4;
const BANDS = { data: 1, message: 2, error: 3 };
const MAX_MESSAGE_LENGTH = 4000;

/** Null stands for a flush packet. */
export function encodePackets(lines: (string | null)[]): Uint8Array {
  return concatenateBytes(
    lines.flatMap((line) => {
      const payload = encodeUtf8(line === null ? '' : `${line}\n`);
      const length = line === null ? 0 : payload.length + LENGTH_DIGIT_COUNT;
      return [encodeUtf8(length.toString(16).padStart(LENGTH_DIGIT_COUNT, '0')), payload];
    }),
  );
}

export class PacketReader {
  private unreadBytes: Uint8Array = new Uint8Array();

  /** `readChunk` resolves to undefined at the end of the stream. */
  constructor(private readonly readChunk: () => Promise<Uint8Array | undefined>) {}

  /** Reads the text packets up to the next flush packet. */
  async readLines(): Promise<string[]> {
    const lines: string[] = [];
    for (let packet = await this.readPacket(); packet; packet = await this.readPacket())
      lines.push(decodeLine(packet));
    return lines;
  }

  /** Reads side-band packets up to the next flush packet, and returns what the server said besides its data. */
  async readSideBand(onData: (data: Uint8Array) => void): Promise<string> {
    let message = '';
    for (let packet = await this.readPacket(); packet; packet = await this.readPacket()) {
      const payload = packet.subarray(1);
      if (packet[0] === BANDS.data) onData(payload);
      else if (packet[0] === BANDS.message)
        message = (message + decodeUtf8(payload)).slice(-MAX_MESSAGE_LENGTH);
      else if (packet[0] === BANDS.error) throw createServerError(decodeUtf8(payload));
      // Acknowledgements come before the bands, and matter only when one is an error.
      else decodeLine(packet);
    }
    return message.replace(/.*\r(?!\n)| +$/gm, '').trim();
  }

  /** Resolves to undefined for a flush packet. */
  private async readPacket(): Promise<Uint8Array | undefined> {
    const length = Number(`0x${decodeUtf8(await this.readBytes(LENGTH_DIGIT_COUNT))}`);
    if (length === 0) return undefined;
    if (!(length >= LENGTH_DIGIT_COUNT))
      throw new GitError('The server did not answer as a Git server does.');
    return this.readBytes(length - LENGTH_DIGIT_COUNT);
  }

  private async readBytes(length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let filledCount = 0; filledCount < length;) {
      const chunk = this.unreadBytes.length > 0 ? this.unreadBytes : await this.readChunk();
      if (!chunk) throw new GitError('The connection closed before the server had finished. Try again.');
      const part = chunk.subarray(0, length - filledCount);
      bytes.set(part, filledCount);
      filledCount += part.length;
      this.unreadBytes = chunk.subarray(part.length);
    }
    return bytes;
  }
}

function decodeLine(packet: Uint8Array): string {
  const line = decodeUtf8(packet).trimEnd();
  if (line.startsWith('ERR ')) throw createServerError(line.slice('ERR '.length));
  return line;
}

function createServerError(serverMessage: string): GitError {
  return new GitError(`The server reported an error: ${serverMessage.trim()}`);
}
