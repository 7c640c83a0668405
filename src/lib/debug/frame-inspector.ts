import { Buffer } from 'buffer';
import type { DbgpClient, Scope } from './dbgp/dbgp-client';
import { DbgpCommandError } from './dbgp/dbgp-connection';
import { createGroupNode, createPropertyNode, type VariableNode } from './variable-tree';

/** The items of an `eval` result have no names by which to expand them, so each result is stored in this global. */
const RESULTS_VARIABLE = '__debuggerResults';
const GLOBAL_SCOPE: Scope = { frameLevel: 0, context: 'globals' };
const EVALUATION_ERROR_PREFIX = /^error evaluating code: /;

/** Reads variables and expressions from a paused script. */
export class FrameInspector {
  private storedResultCount = 0;

  constructor(private readonly client: DbgpClient) {}

  /** Takes one command. The globals are read when their group is expanded. */
  async readVariables(frameLevel: number): Promise<VariableNode[]> {
    return [
      ...(await this.readScope({ frameLevel, context: 'locals' })),
      createGroupNode('Superglobals', () => this.readScope(GLOBAL_SCOPE)),
    ];
  }

  /** A bad expression gives a node with its error. */
  async evaluateExpression(expression: string, frameLevel: number): Promise<VariableNode> {
    const code = expression.replace(/[;\s]+$/, '');
    try {
      // Xdebug runs code only in the innermost frame. Elsewhere it can still follow a variable's path.
      const [scope, fullName]: [Scope, string] =
        frameLevel === 0
          ? [GLOBAL_SCOPE, await this.storeResult(code)]
          : [{ frameLevel, context: 'locals' }, toByteString(code)];
      const property = await this.client.getProperty(scope, fullName);
      return { ...createPropertyNode(this.client, scope, property), name: expression };
    } catch (error) {
      if (!(error instanceof DbgpCommandError)) throw error;
      const errorMessage =
        frameLevel === 0
          ? error.message.replace(EVALUATION_ERROR_PREFIX, '')
          : 'Not a variable of this frame. Code runs only in the top frame.';
      return { name: expression, errorMessage };
    }
  }

  /** Call before the script resumes: a stored result would keep its objects alive. */
  async releaseResults(): Promise<void> {
    if (this.storedResultCount === 0) return;
    this.storedResultCount = 0;
    await this.client.evaluateExpression(
      `(static function () { unset($GLOBALS['${RESULTS_VARIABLE}']); })()`,
    );
  }

  private async readScope(scope: Scope): Promise<VariableNode[]> {
    return (await this.client.getVariables(scope))
      .filter(({ name }) => name !== `$${RESULTS_VARIABLE}`)
      .map((property) => createPropertyNode(this.client, scope, property));
  }

  /** Returns the name of the result. */
  private async storeResult(code: string): Promise<string> {
    const index = this.storedResultCount++;
    await this.client.evaluateExpression(
      `($GLOBALS['${RESULTS_VARIABLE}'][${index}] = (${code}\n)) === null`,
    );
    return `$${RESULTS_VARIABLE}[${index}]`;
  }
}

function toByteString(text: string): string {
  return Buffer.from(text, 'utf8').toString('latin1');
}
