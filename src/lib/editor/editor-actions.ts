import { getBaseName, getExtension } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { EngineUnavailableError } from '../engine/errors';
import type { Spawn } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { Device } from '../platform/platform';
import { LINT_SOURCE, LintFailedError, lintFile } from '../problems/php-lint';
import type { ProblemList } from '../problems/problem-list';
import { freeSessionSlot } from '../sessions/free-session-slot';
import type { SessionService } from '../sessions/session-service';
import type { TerminalService } from '../terminal/terminal-service';
import type { EditorService } from './editor-service';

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
  /** One check at a time, so that an older verdict never replaces a newer one. */
  private readonly lintQueue = new TaskQueue();

  constructor(private readonly dependencies: Dependencies) {}

  async saveFiles(paths: string[]): Promise<void> {
    await this.writeFiles(paths);
    this.lintFiles(paths);
  }

  /** Saves every changed file, since `path` may include any of them. Returns whether the run started. */
  async runFile(path: string): Promise<boolean> {
    const { editor, terminal, sessions, prompts } = this.dependencies;
    if (!(await freeSessionSlot(sessions, prompts))) return false;

    const dirtyPaths = editor.getDirtyPaths();
    if (dirtyPaths.length > 0) await this.writeFiles(dirtyPaths);
    // The run goes first, so that it gets the prewarmed worker. A leading dash would make the path an option.
    terminal.runCommand(['php', path.startsWith('-') ? `./${path}` : path], 'script');
    this.lintFiles(dirtyPaths);
    return true;
  }

  async closeTab(path: string): Promise<void> {
    const { editor } = this.dependencies;
    const isDirty = editor.getDirtyPaths().includes(path);
    if (!isDirty || (await this.resolveUnsavedChanges([path]))) await editor.closeTab(path);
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
    if (answer === 'save') await this.saveFiles(dirtyPaths);
    return answer !== undefined;
  }

  private async writeFiles(paths: string[]): Promise<void> {
    const { editor, toasts, device } = this.dependencies;
    for (const path of paths) await editor.saveFile(path);
    toasts.showSuccess('Saved');
    device.playSuccessHaptic().catch(toasts.showError);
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
