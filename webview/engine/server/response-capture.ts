import { STDERR_HANDLE, STDOUT_HANDLE } from '../../../src/protocol/engine';
import type { PhpResponseMessage, ResponseHead } from '../../../src/protocol/server';
import { type EmscriptenFs, type FsStream, viewBytes } from '../php/emscripten';
import type { ProcessContext } from '../process/serve-program';

const DEVICE_MAJOR_NUMBER = 120;
/** Set by prelude.php. */
const DECLINED_HEADER_LINE = 'Howdah-Declined: 1';
const FATAL_ERROR_PATTERN = /^PHP (Fatal|Parse) error: /m;

/** Turns what the web SAPI writes to its three devices into a response for the app. */
export class ResponseCapture {
  private headText = '';
  private state: 'pending' | 'sent' | 'declined' = 'pending';
  private bodyByteCount = 0;

  constructor(private readonly context: ProcessContext) {}

  replaceDevices(fs: EmscriptenFs): void {
    const writers: Record<string, (bytes: Uint8Array, stream: FsStream) => void> = {
      headers: (bytes) => bytes.forEach((byte) => (this.headText += String.fromCharCode(byte))),
      // php://stdout is a duplicate of descriptor 1. It means the server's console, not the response.
      stdout: (bytes, { fd }) => (fd === STDOUT_HANDLE ? this.writeBody(bytes) : this.writeLog(bytes)),
      stderr: (bytes) => this.writeLog(bytes),
    };
    fs.chmod('/request', 0o755);
    for (const [minorNumber, [name, writeBytes]] of Object.entries(writers).entries()) {
      const device = fs.makedev(DEVICE_MAJOR_NUMBER, minorNumber);
      fs.registerDevice(device, {
        write: (stream, heap, offset, length) => {
          if (length > 0) writeBytes(viewBytes(heap, offset, length), stream);
          return length;
        },
      });
      fs.unlink(`/request/${name}`);
      fs.mkdev(`/request/${name}`, device);
    }
    fs.chmod('/request', 0o555);
  }

  endResponse(memoryByteCount: number): void {
    this.sendHead();
    this.sendMessage({ type: 'end', bodyByteCount: this.bodyByteCount, memoryByteCount });
    this.context.host.flushOperations();
    Object.assign(this, { headText: '', state: 'pending', bodyByteCount: 0 });
  }

  private writeBody(bytes: Uint8Array): void {
    this.sendHead();
    if (this.state === 'declined') return;
    this.bodyByteCount += bytes.length;
    this.writeAllBytes(STDOUT_HANDLE, bytes);
  }

  private writeLog(bytes: Uint8Array): void {
    if (FATAL_ERROR_PATTERN.test(new TextDecoder().decode(bytes))) this.sendMessage({ type: 'fatalError' });
    this.writeAllBytes(STDERR_HANDLE, bytes);
  }

  private sendHead(): void {
    if (this.state !== 'pending') return;
    const head = parseHead(this.headText);
    this.state = head.headerLines.includes(DECLINED_HEADER_LINE) ? 'declined' : 'sent';
    if (this.state === 'sent') this.sendMessage({ type: 'head', head });
  }

  private sendMessage(message: PhpResponseMessage): void {
    this.context.host.bufferOperation({ type: 'message', message });
  }

  private writeAllBytes(handle: number, bytes: Uint8Array): void {
    const { streams } = this.context;
    for (
      let offset = 0;
      offset < bytes.length;
      offset += streams.writeBytes(handle, bytes.subarray(offset))
    ) {
      streams.waitForHandles({ writeHandles: [handle] }, Infinity);
    }
  }
}

/** The SAPI writes `{ "status": 200, "headers": ["a",⏎"b",⏎"__terminator__"]}`, but escapes only quotes and backslashes. */
function parseHead(text: string): ResponseHead {
  const quotedLines = text
    .slice(text.indexOf('[') + 1)
    .split(',\n')
    .slice(0, -1);
  return {
    statusCode: Number(/"status": (\d+)/.exec(text)?.[1] ?? 500),
    headerLines: quotedLines.map((line) => line.slice(1, -1).replace(/\\(["\\])/g, '$1')),
  };
}
