import { Buffer } from 'buffer';

const UTF8_ENCODER = new TextEncoder();
const UTF8_DECODER = new TextDecoder('utf-8', { ignoreBOM: true });

/** What `decodeUtf8` gives for bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** Git looks no further than this for the NUL that makes a file binary. */
const BINARY_PROBE_BYTES = 8000;

export function encodeUtf8(text: string): Uint8Array {
  return UTF8_ENCODER.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return UTF8_DECODER.decode(bytes);
}

/** One character for each byte, so that text in any encoding survives a diff or a merge. */
export function toByteString(bytes: Uint8Array): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
}

export function fromByteString(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'latin1'));
}

/** Returns byte strings, each with its line break. */
export function splitLines(content: Uint8Array): string[] {
  return toByteString(content).match(/[^\n]*\n|[^\n]+/g) ?? [];
}

/** The result fills a buffer of its own. */
export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function isBinary(content: Uint8Array): boolean {
  return content.subarray(0, BINARY_PROBE_BYTES).includes(0);
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** In network byte order. */
export function encodeUint32s(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  for (const [index, value] of values.entries()) view.setUint32(index * 4, value);
  return new Uint8Array(view.buffer);
}

const CONTINUATION_BIT = 0x80;

/** The inverse of `ByteReader.readSize`. */
export function encodeSize(size: number): Uint8Array {
  if (size < CONTINUATION_BIT) return Uint8Array.of(size);
  const higherBytes = encodeSize(Math.floor(size / CONTINUATION_BIT));
  return Uint8Array.of(CONTINUATION_BIT + (size % CONTINUATION_BIT), ...higherBytes);
}

/** Reads the variable-length fields of packs, deltas and the index. */
export class ByteReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset: number = 0,
  ) {}

  get isAtEnd(): boolean {
    return this.offset >= this.bytes.length;
  }

  readByte(): number {
    const byte = this.bytes[this.offset++];
    if (byte === undefined) throw new RangeError(`Offset ${this.offset} is past the end of the data`);
    return byte;
  }

  readBytes(length: number = this.bytes.length - this.offset): Uint8Array {
    if (length < 0 || this.offset + length > this.bytes.length)
      throw new RangeError(`Cannot read ${length} bytes at offset ${this.offset}`);
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  /** Also skips the delimiter. */
  readUntil(delimiter: number): Uint8Array {
    const bytes = this.readBytes(this.bytes.indexOf(delimiter, this.offset) - this.offset);
    this.offset += 1;
    return bytes;
  }

  /** The "size encoding" of gitformat-pack: seven bits in each byte, the lowest first. */
  readSize(): number {
    const byte = this.readByte();
    return byte < CONTINUATION_BIT ? byte : byte - CONTINUATION_BIT + this.readSize() * CONTINUATION_BIT;
  }

  /** The "offset encoding" of gitformat-pack: the highest bits first, and each continuation adds one. */
  readOffset(): number {
    let byte = this.readByte();
    let value = byte % CONTINUATION_BIT;
    while (byte >= CONTINUATION_BIT) {
      byte = this.readByte();
      value = (value + 1) * CONTINUATION_BIT + (byte % CONTINUATION_BIT);
    }
    return value;
  }
}
