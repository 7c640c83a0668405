import { STDERR_HANDLE, STDOUT_HANDLE } from '../../../src/protocol/engine';
import type { PhpResponseMessage, ResponseHead } from '../../../src/protocol/server';
import { type EmscriptenFs, type FsStream, viewBytes } from '../php/emscripten';
import type { ProcessContext } from '../process/serve-program';

const DEVICE_MAJOR_NUMBER = 120;
/** prelude.php writes these two. */
const FLUSH_LOG_ENTRY = 'Howdah-Flush';
const DECLINED_HEADER_LINE = 'Howdah-Declined: 1';
/** A script may turn the log off, and an error during shutdown leaves the exit code alone, so both are checked. */
const FATAL_ERROR_PATTERN = /^PHP (Fatal|Parse) error: /m;
const FATAL_ERROR_EXIT_CODE = 255;
const MAX_HELD_BODY_BYTES = 1024 * 1024;

/**
 * Turns what the web SAPI writes to its devices into a response for the app. PHP answers 200 to a fatal error while it
 * displays errors. So that such a page can become a 500, the head is held back until the script ends or calls
 * `flush()`, or the body passes `MAX_HELD_BODY_BYTES`.
 */
export class ResponseCapture {
  private headText = '';
  private isHeadSent = false;
  private isFlushRequested = false;
  private hasFatalError = false;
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

  endResponse(exitCode: number, memoryByteCount: number): void {
    this.hasFatalError ||= exitCode === FATAL_ERROR_EXIT_CODE;
    this.sendHead();
    this.sendMessage({ type: 'end', bodyByteCount: this.bodyByteCount, memoryByteCount });
    this.context.host.flushOperations();
    this.headText = '';
    this.isHeadSent = false;
    this.isFlushRequested = false;
    this.hasFatalError = false;
    this.bodyByteCount = 0;
  }

  private get isDeclined(): boolean {
    return this.headText.includes(`"${DECLINED_HEADER_LINE}"`);
  }

  private writeBody(bytes: Uint8Array): void {
    if (this.isDeclined) return;
    this.bodyByteCount += bytes.length;
    if (this.isFlushRequested || this.bodyByteCount > MAX_HELD_BODY_BYTES) this.sendHead();
    this.writeAllBytes(STDOUT_HANDLE, bytes);
  }

  private writeLog(bytes: Uint8Array): void {
    const text = new TextDecoder().decode(bytes);
    if (text === FLUSH_LOG_ENTRY) return this.requestFlush();
    this.hasFatalError ||= FATAL_ERROR_PATTERN.test(text);
    this.writeAllBytes(STDERR_HANDLE, bytes);
  }

  private requestFlush(): void {
    this.isFlushRequested = true;
    // The SAPI writes the head with the first byte of the body.
    if (this.bodyByteCount > 0) this.sendHead();
    this.context.host.flushOperations();
  }

  private sendHead(): void {
    if (this.isHeadSent || this.isDeclined) return;
    this.isHeadSent = true;
    const head = parseHead(this.headText);
    if (this.hasFatalError && head.statusCode === 200) head.statusCode = 500;
    this.sendMessage({ type: 'head', head });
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
