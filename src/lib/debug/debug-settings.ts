import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getPathAfterRename } from '../../protocol/paths';
import type { BufferChange } from '../editor/tab-list';
import { type Breakpoint, mapLine, normalizeBreakpoints } from './breakpoint';

export interface DebugSettingsState {
  breakpoints: Breakpoint[];
  breaksOnExceptions: boolean;
  /** PHP expressions. */
  watches: string[];
}

/** What a project's debugger keeps between runs. */
export class DebugSettings {
  readonly store = createStore<DebugSettingsState>(() => ({
    breakpoints: [],
    breaksOnExceptions: false,
    watches: [],
  }));

  constructor(private readonly createUuid: () => string) {}

  findBreakpoint(path: string, line: number): Breakpoint | undefined {
    return this.breakpoints.find((breakpoint) => breakpoint.path === path && breakpoint.line === line);
  }

  toggleBreakpoint(path: string, line: number): void {
    const existing = this.findBreakpoint(path, line);
    if (existing) this.removeBreakpoint(existing.id);
    else this.setBreakpoint(path, line, {});
  }

  /** Changes the breakpoint of that line, or adds one. */
  setBreakpoint(
    path: string,
    line: number,
    changes: Partial<Pick<Breakpoint, 'isEnabled' | 'condition'>>,
  ): void {
    const breakpoint = this.findBreakpoint(path, line) ?? {
      id: this.createUuid(),
      path,
      line,
      isEnabled: true,
      condition: '',
    };
    this.replaceBreakpoints([...this.breakpoints, { ...breakpoint, ...changes }]);
  }

  removeBreakpoint(id: string): void {
    this.replaceBreakpoints(this.breakpoints.filter((breakpoint) => breakpoint.id !== id));
  }

  removeAllBreakpoints(): void {
    this.replaceBreakpoints([]);
  }

  followEdit(change: BufferChange): void {
    this.moveBreakpoints(({ path, line }) => ({
      path,
      line: path === change.path ? mapLine(line, change) : line,
    }));
  }

  /** `previousPath` is that of a file or a directory. */
  followRename(previousPath: string, newPath: string): void {
    this.moveBreakpoints(({ path, line }) => ({
      path: getPathAfterRename(path, previousPath, newPath),
      line,
    }));
  }

  setBreaksOnExceptions(breaksOnExceptions: boolean): void {
    this.store.setState({ breaksOnExceptions });
  }

  addWatch(expression: string): void {
    this.store.setState(({ watches }) => ({ watches: [...new Set([...watches, expression])] }));
  }

  removeWatch(expression: string): void {
    this.store.setState(({ watches }) => ({ watches: watches.filter((watch) => watch !== expression) }));
  }

  private get breakpoints(): Breakpoint[] {
    return this.store.getState().breakpoints;
  }

  /** Most keystrokes move nothing, and then nobody is notified. */
  private moveBreakpoints(getLocation: (breakpoint: Breakpoint) => Pick<Breakpoint, 'path' | 'line'>): void {
    const moved = this.breakpoints.map((breakpoint) => ({ ...breakpoint, ...getLocation(breakpoint) }));
    if (moved.some((breakpoint, index) => !shallow(breakpoint, this.breakpoints[index])))
      this.replaceBreakpoints(moved);
  }

  private replaceBreakpoints(breakpoints: Breakpoint[]): void {
    this.store.setState({ breakpoints: normalizeBreakpoints(breakpoints) });
  }
}
