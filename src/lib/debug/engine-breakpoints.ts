import { toVolumePath } from '../../protocol/paths';
import type { DbgpClient } from './dbgp/dbgp-client';
import { DbgpCommandError } from './dbgp/dbgp-connection';
import type { DebugSettingsState } from './debug-settings';

/** Xdebug's wildcard would also pause at every notice and deprecation. */
const THROWABLE_CLASS_NAMES = ['Exception', 'Error'];

/** The breakpoints that one script's engine has been given. */
export class EngineBreakpoints {
  private readonly engineIdByKey = new Map<string, string>();

  constructor(private readonly client: DbgpClient) {}

  get isEmpty(): boolean {
    return this.engineIdByKey.size === 0;
  }

  /** Sends only the differences. A breakpoint that an edit has moved stays put, since the running code has not changed. */
  async applySettings({ breakpoints, breaksOnExceptions }: DebugSettingsState): Promise<void> {
    const { client, engineIdByKey } = this;
    const settersByKey = new Map<string, () => Promise<string>>();
    for (const { id, path, line, condition } of breakpoints.filter(({ isEnabled }) => isEnabled)) {
      settersByKey.set(`${id} ${condition}`, () =>
        client.setLineBreakpoint(toVolumePath(path), line, condition),
      );
    }
    for (const className of breaksOnExceptions ? THROWABLE_CLASS_NAMES : []) {
      settersByKey.set(className, () => client.setExceptionBreakpoint(className));
    }

    for (const [key, engineId] of engineIdByKey) {
      if (settersByKey.has(key)) continue;
      engineIdByKey.delete(key);
      await client.removeBreakpoint(engineId);
    }
    for (const [key, setBreakpoint] of settersByKey) {
      if (engineIdByKey.has(key)) continue;
      try {
        engineIdByKey.set(key, await setBreakpoint());
      } catch (error) {
        // The engine refuses a second breakpoint on a line, which an edit during the run can lead to.
        if (!(error instanceof DbgpCommandError)) throw error;
      }
    }
  }
}
