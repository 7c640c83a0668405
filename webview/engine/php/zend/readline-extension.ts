import { STDIN_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import { HOME_DIRECTORY } from '../../../../src/protocol/paths';
import type { PhpInstance } from '../php-instance';
import type { FunctionDefinition } from './function-table';
import type { ZendValue } from './zend-api';

const LINE_FEED = 0x0a;
const DEFAULT_HISTORY_PATH = `${HOME_DIRECTORY}/.history`;

/**
 * The Terminal edits the line, so `readline()` only prompts and reads. A program that finds it also expects the
 * history and completion functions, as PsySH does.
 */
export function createReadlineFunctions({ fs }: PhpInstance): Record<string, FunctionDefinition> {
  let history: string[] = [];

  /** Returns false in place of a file system error. */
  function tryFileAccess<Result>(accessFile: () => Result): Result | false {
    try {
      return accessFile();
    } catch (error) {
      if (error instanceof fs.ErrnoError) return false;
      throw error;
    }
  }

  /** Reads byte by byte, so that what follows the line is left for other readers. */
  function readLine(prompt: string): Uint8Array | false {
    const promptBytes = new TextEncoder().encode(prompt);
    fs.write(fs.getStreamChecked(STDOUT_HANDLE), promptBytes, 0, promptBytes.length);

    const input = fs.getStreamChecked(STDIN_HANDLE);
    const buffer = new Uint8Array(1);
    const line: number[] = [];
    while (fs.read(input, buffer, 0, 1) === 1) {
      if (buffer[0] === LINE_FEED) return Uint8Array.from(line);
      line.push(...buffer);
    }
    return line.length > 0 && Uint8Array.from(line);
  }

  function appendHistory(lines: string[]): true {
    for (const line of lines) history.push(line);
    return true;
  }

  function readHistory(path: string): true {
    return appendHistory(fs.readFile(path, { encoding: 'utf8' }).split('\n').filter(Boolean));
  }

  function writeHistory(path: string): true {
    fs.writeFile(path, history.map((line) => `${line}\n`).join(''));
    return true;
  }

  function clearHistory(): true {
    history = [];
    return true;
  }

  return {
    readline: {
      parameterNames: ['prompt'],
      format: '|S!',
      call: ([prompt]) => tryFileAccess(() => readLine(getText(prompt, ''))),
    },
    readline_add_history: {
      parameterNames: ['prompt'],
      format: 'S',
      call: ([line]) => appendHistory([getText(line, '')]),
    },
    readline_list_history: { parameterNames: [], format: '', call: () => history },
    readline_clear_history: { parameterNames: [], format: '', call: clearHistory },
    readline_read_history: {
      parameterNames: ['filename'],
      format: '|P!',
      call: ([path]) => tryFileAccess(() => readHistory(getText(path, DEFAULT_HISTORY_PATH))),
    },
    readline_write_history: {
      parameterNames: ['filename'],
      format: '|P!',
      call: ([path]) => tryFileAccess(() => writeHistory(getText(path, DEFAULT_HISTORY_PATH))),
    },
    // There is no line editor in the process: it has no variables, and cannot take a completion callback.
    readline_info: {
      parameterNames: ['var_name', 'value'],
      format: '|S!z',
      call: ([name]) => (name ? null : []),
    },
    readline_completion_function: { parameterNames: ['callback'], format: 'z', call: () => false },
  };
}

function getText(value: ZendValue | undefined, defaultText: string): string {
  return typeof value === 'string' ? value : defaultText;
}
