import { getBaseName, getExtension } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { EngineUnavailableError } from '../engine/errors';
import type { Spawn } from '../engine/spawn';
import { describeError } from '../errors/describe-error';
import { toError } from '../errors/to-error';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { Device } from '../platform/platform';
import { LINT_SOURCE, LintFailedError, lintFile } from '../problems/php-lint';
import type { ProblemList } from '../problems/problem-list';
import { freeSessionSlot } from '../sessions/free-session-slot';
import type { SessionService } from '../sessions/session-service';
import type { TerminalService } from '../terminal/terminal-service';
import type { EditorService } from './editor-service';
import { UnencodableTextError } from './errors';
import { DEFAULT_ENCODING, type Encoding } from './text-encoding';

interface Dependencies {
  device: Pick<Device, 'playSuccessHaptic'>;
  editor: EditorService;
  problems: ProblemList;
  spawn: Spawn;
  terminal: TerminalService;
  sessions: SessionService;
  toasts: ToastService;
  prompts: PromptService;
}

export function isPhpFile(path: string): boolean {
  return getExtension(path) === 'php';
}

/** What the editor's controls do, with the questions, feedback and syntax checks around it. */
export class EditorActions {
  /** One check at a time, so that an older result never replaces a newer one. */
  private readonly lintQueue = new TaskQueue();

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns false when the user cancels a question about one of the files. */
  async saveFiles(paths: string[]): Promise<boolean> {
    if (!(await this.writeFiles(paths))) return false;
    this.lintFiles(paths);
    return true;
  }

  /** Like `saveFiles`, and silent when nothing has changed. */
  async saveAllFiles(): Promise<boolean> {
    const dirtyPaths = this.dependencies.editor.getDirtyPaths();
    return dirtyPaths.length === 0 || this.saveFiles(dirtyPaths);
  }

  /** Saves every changed file, since `path` may include any of them. Returns whether the run started. */
  async runFile(path: string): Promise<boolean> {
    const { editor, terminal, sessions, prompts } = this.dependencies;
    if (!(await freeSessionSlot(sessions, prompts))) return false;

    const dirtyPaths = editor.getDirtyPaths();
    if (dirtyPaths.length > 0 && !(await this.writeFiles(dirtyPaths))) return false;
    // The run goes first, so that it gets the prewarmed worker. A leading dash would make the path an option.
    terminal.runCommand(['php', path.startsWith('-') ? `./${path}` : path], 'script');
    this.lintFiles(dirtyPaths);
    return true;
  }

  async closeTabs(paths: string[]): Promise<void> {
    const { editor } = this.dependencies;
    if (!(await this.resolveUnsavedChanges(this.selectDirtyPaths(paths)))) return;
    // A tab in which the user has typed since the answer stays open.
    for (const path of paths) if (!editor.findTab(path)?.isDirty) await editor.closeTab(path);
  }

  async reopenWithEncoding(path: string, encoding: Encoding): Promise<void> {
    if (await this.resolveUnsavedChanges(this.selectDirtyPaths([path])))
      await this.dependencies.editor.revertFile(path, encoding);
  }

  /** Asks Save, Discard or Cancel. Returns false on Cancel. */
  async resolveUnsavedChanges(dirtyPaths: string[]): Promise<boolean> {
    if (dirtyPaths.length === 0) return true;
    const answer = await this.dependencies.prompts.askUser({
      title: 'Save your changes?',
      message: `Your changes to ${dirtyPaths.map(getBaseName).join(', ')} will be lost if you discard them.`,
      choices: [
        { answer: 'save', label: 'Save', variant: 'primary' },
        { answer: 'discard', label: 'Discard', variant: 'destructive' },
      ],
    });
    if (answer === undefined) return false;
    if (answer === 'save') return this.saveFiles(dirtyPaths);
    for (const path of dirtyPaths) await this.dependencies.editor.revertFile(path);
    return true;
  }

  private selectDirtyPaths(paths: string[]): string[] {
    return paths.filter((path) => this.dependencies.editor.findTab(path)?.isDirty);
  }

  private async writeFiles(paths: string[]): Promise<boolean> {
    const { editor, toasts, device } = this.dependencies;
    await editor.refreshTabs();
    for (const path of paths) {
      if (!(await this.confirmOverwrite(path)) || !(await this.writeFile(path))) return false;
    }
    toasts.showSuccess('Saved');
    device.playSuccessHaptic().catch(toasts.showError);
    return true;
  }

  private async confirmOverwrite(path: string): Promise<boolean> {
    const { editor, prompts } = this.dependencies;
    if (editor.findTab(path)?.conflict !== 'changed') return true;
    const answer = await prompts.askUser({
      title: `Overwrite “${getBaseName(path)}”?`,
      message: 'It was changed outside the editor. Saving replaces that change with your version.',
      choices: [{ answer: 'overwrite', label: 'Overwrite', variant: 'destructive' }],
    });
    return answer !== undefined;
  }

  /** Offers UTF-8 when the file's encoding lacks a character of the text. */
  private async writeFile(path: string): Promise<boolean> {
    const { editor, prompts } = this.dependencies;
    try {
      await editor.saveFile(path);
      return true;
    } catch (error) {
      const { cause } = toError(error);
      if (!(cause instanceof UnencodableTextError) || cause.encoding === DEFAULT_ENCODING) throw error;
      const answer = await prompts.askUser({
        title: `Save “${getBaseName(path)}” as UTF-8?`,
        message: `${describeError(cause)} Remove that character, or convert the whole file.`,
        choices: [{ answer: 'convert', label: 'Save as UTF-8', variant: 'primary' }],
      });
      if (answer) await editor.saveFile(path, DEFAULT_ENCODING);
      return answer !== undefined;
    }
  }

  private lintFiles(paths: string[]): void {
    const { problems, spawn, toasts } = this.dependencies;
    for (const file of paths.filter(isPhpFile)) {
      this.lintQueue
        .enqueue(async () =>
          problems.replaceProblems({ source: LINT_SOURCE, file }, await lintFile(spawn, file)),
        )
        .catch((error: unknown) => {
          const isShownInBanner =
            error instanceof LintFailedError && error.cause instanceof EngineUnavailableError;
          if (!isShownInBanner) toasts.showError(error);
        });
    }
  }
}
