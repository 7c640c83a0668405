import type { DbgpConnection } from './dbgp-connection';
import { parseProperty, type Property } from './property';

export type ResumeCommand = 'run' | 'step_over' | 'step_into' | 'step_out';

export interface StackFrame {
  /** 0 is the innermost frame. */
  level: number;
  functionName: string;
  /** Absolute. Absent for code that is in no file, such as that of `eval()` or inside a Phar. */
  filePath?: string;
  line: number;
}

export interface ThrownException {
  className: string;
  message: string;
}

/** Where a name is looked up. */
export interface Scope {
  frameLevel: number;
  context: keyof typeof CONTEXT_IDS;
}

export const PAGE_SIZE = 50;
const PREVIEW_BYTES = 200;
const CONTEXT_IDS = { locals: 0, globals: 1 };
const FILE_URI_PREFIX = 'file://';
const FEATURES = {
  max_children: PAGE_SIZE,
  max_data: PREVIEW_BYTES,
  max_depth: 1,
  extended_properties: 1,
  // Moves a breakpoint from a line without code to the next line that has some.
  resolved_breakpoints: 1,
};

/** The DBGp commands that the debugger uses. The engine reads a command only while the script is paused. */
export class DbgpClient {
  constructor(private readonly connection: DbgpConnection) {}

  async configureEngine(): Promise<void> {
    await Promise.all(
      Object.entries(FEATURES).map(([name, value]) =>
        this.connection.sendCommand('feature_set', { n: name, v: value }),
      ),
    );
  }

  /** Returns the engine's id of the breakpoint. An empty `condition` always holds. */
  async setLineBreakpoint(filePath: string, line: number, condition: string): Promise<string> {
    const location = { f: FILE_URI_PREFIX + filePath.split('/').map(encodeURIComponent).join('/'), n: line };
    const { attributes } = await (condition === ''
      ? this.connection.sendCommand('breakpoint_set', { t: 'line', ...location })
      : this.connection.sendCommand('breakpoint_set', { t: 'conditional', ...location }, condition));
    return attributes?.id ?? '';
  }

  /** It also applies to the subclasses of `className`. */
  async setExceptionBreakpoint(className: string): Promise<string> {
    const { attributes } = await this.connection.sendCommand('breakpoint_set', {
      t: 'exception',
      x: className,
    });
    return attributes?.id ?? '';
  }

  async removeBreakpoint(id: string): Promise<void> {
    await this.connection.sendCommand('breakpoint_remove', { d: id });
  }

  /** Resolves when the script pauses again or has finished, however long that takes. */
  async resumeScript(command: ResumeCommand): Promise<{ isPaused: boolean; exception?: ThrownException }> {
    const { attributes, message: [message] = [] } = await this.connection.sendCommand(command);
    const className = message?.attributes?.exception;
    return {
      isPaused: attributes?.status === 'break',
      exception: className === undefined ? undefined : { className, message: message?.text ?? '' },
    };
  }

  async getStack(): Promise<StackFrame[]> {
    const { stack = [] } = await this.connection.sendCommand('stack_get');
    return stack.map(({ attributes: { level, where = '', filename = '', lineno } = {} }) => ({
      level: Number(level),
      // Xdebug appends a closure's file and lines to its name.
      functionName: where.replace(/\{closure:.*\}/s, '{closure}'),
      filePath: filename.startsWith(FILE_URI_PREFIX)
        ? decodeURIComponent(filename.slice(FILE_URI_PREFIX.length))
        : undefined,
      line: Number(lineno),
    }));
  }

  async getVariables({ frameLevel, context }: Scope): Promise<Property[]> {
    const { property = [] } = await this.connection.sendCommand('context_get', {
      d: frameLevel,
      c: CONTEXT_IDS[context],
    });
    return property.map(parseProperty);
  }

  async getProperty(
    { frameLevel, context }: Scope,
    fullName: string,
    { pageIndex = 0, maxByteCount = PREVIEW_BYTES } = {},
  ): Promise<Property> {
    const options = { d: frameLevel, c: CONTEXT_IDS[context], p: pageIndex, m: maxByteCount, n: fullName };
    return parseProperty((await this.connection.sendCommand('property_get', options)).property?.[0]);
  }

  /** Runs in the innermost frame. */
  async evaluateExpression(expression: string): Promise<Property> {
    return parseProperty((await this.connection.sendCommand('eval', {}, expression)).property?.[0]);
  }
}
