import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';
import type { Base64 } from '../../protocol/files';
import { decodeText, encodeText } from '../encoding/base64';
import { LOOPBACK_ADDRESS } from '../platform/sockets';
import type { Finding } from '../problems/problem';
import { PhpErrorLog } from './php-error-log';

export interface LoggedRequest {
  connectionNumber: number;
  method: string;
  target: string;
  statusCode: number;
  durationMs: number;
}

interface ActivityState {
  /** The newest is first. */
  requests: LoggedRequest[];
  findings: Finding[];
}

const MAX_REQUEST_COUNT = 200;
const MAX_FINDING_COUNT = 200;

/** What a server reports: its requests and PHP's errors for the screens, and the same as text for its console. */
export class ServerActivity {
  readonly store = createStore<ActivityState>(() => ({ requests: [], findings: [] }));

  constructor(private readonly writeConsole: (data: Base64) => void) {}

  /** `php artisan serve` parses the lines of `php -S`, so their format is PHP's. */
  printLine(text: string): void {
    this.writeConsole(encodeText(`[${dayjs().format('ddd MMM D HH:mm:ss YYYY')}] ${text}\n`));
  }

  recordRequest(request: LoggedRequest): void {
    const { connectionNumber, statusCode, method, target } = request;
    const client = `${LOOPBACK_ADDRESS}:${connectionNumber}`;
    // A control character in the target would reach the terminal as a command.
    this.printLine(`${client} [${statusCode}]: ${method} ${target.replace(/[^ -~]/g, '?')}`);
    this.printLine(`${client} Closing`);
    this.store.setState(({ requests }) => ({ requests: [request, ...requests].slice(0, MAX_REQUEST_COUNT) }));
  }

  /** Returns the receiver of one worker's log. */
  createLogReceiver(): (data: Base64) => void {
    const errorLog = new PhpErrorLog();
    return (data) => {
      this.writeConsole(data);
      for (const finding of errorLog.parseText(decodeText(data))) this.addFinding(finding);
    };
  }

  /** The errors of a file that has changed are out of date. */
  forgetFindings(file: string): void {
    const { findings } = this.store.getState();
    const remainingFindings = findings.filter((finding) => finding.file !== file);
    if (remainingFindings.length < findings.length) this.store.setState({ findings: remainingFindings });
  }

  private addFinding(finding: Finding): void {
    const { file, line, message } = finding;
    const otherFindings = this.store
      .getState()
      .findings.filter((other) => other.file !== file || other.line !== line || other.message !== message);
    this.store.setState({ findings: [...otherFindings, finding].slice(-MAX_FINDING_COUNT) });
  }
}
