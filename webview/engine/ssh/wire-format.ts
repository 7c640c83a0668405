import { BigInt as Mpint, SshDataWriter } from '@microsoft/dev-tunnels-ssh';
import { Buffer } from 'buffer';

/** Encodes each field as an SSH `string`: a 32-bit length and the bytes (RFC 4251, section 5). */
export function encodeStrings(...fields: (string | Uint8Array)[]): Buffer {
  const writer = new SshDataWriter(Buffer.alloc(0));
  for (const field of fields) {
    if (typeof field === 'string') writer.writeString(field, 'utf8');
    else writer.writeBinary(Buffer.from(field));
  }
  return Buffer.from(writer.toBuffer());
}

/** `bytes` is an unsigned big-endian integer. */
export function createMpint(bytes: Uint8Array): Mpint {
  return Mpint.fromBytes(Buffer.from(bytes), { unsigned: true });
}
