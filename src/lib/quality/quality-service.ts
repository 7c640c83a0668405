import { createStore } from 'zustand/vanilla';
import { isWithin, toVolumePath } from '../../protocol/paths';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import { applyWrite } from '../files/apply-write';
import type { Volume } from '../files/volume';
import type { ProblemList } from '../problems/problem-list';
import { formatCount } from '../text/format';
import type { CommandResult, CommandRunner } from '../workspace/command-runner';
import {
  getBinaryPath,
  type QualityTool,
  REPORT_DIRECTORY,
  type RunOptions,
  type ToolId,
  WRITER_ID,
} from './quality-tool';
import { createStarterConfig, findConfigFile } from './tool-config';
import type { ToolDetector } from './tool-detector';
import { getReport, readOutcome, type ToolRun } from './tool-run';

interface Dependencies {
  volume: Volume;
  runner: CommandRunner;
  problems: ProblemList;
  prompts: PromptService;
  toasts: ToastService;
}

export interface QualityState {
  /** One tool runs at a time, because two analysers together exceed the memory of most phones. */
  isBusy: boolean;
  /** The latest run of each tool. */
  runs: Partial<Record<ToolId, ToolRun>>;
}

type RunContext = Omit<ToolRun, 'session' | 'buffer'>;

/** A deprecation notice on standard output would corrupt a report that is printed there. */
const PHP_COMMAND = ['php', '-d', 'display_errors=stderr'];

/** Runs the quality tools of one project, and turns their reports into problems. */
export class QualityService {
  readonly store = createStore<QualityState>(() => ({ isBusy: false, runs: {} }));

  constructor(
    readonly detector: ToolDetector,
    private readonly dependencies: Dependencies,
  ) {}

  /** Changes no source file. */
  runTool(tool: QualityTool, options: RunOptions = {}): Promise<void> {
    return this.runExclusively(async () => {
      const configFile =
        (await findConfigFile(this.dependencies.volume, tool)) ?? (await this.offerConfig(tool));
      if (configFile !== undefined) await this.checkProject(tool, options, configFile);
    });
  }

  async rerunFailedTests(tool: QualityTool): Promise<void> {
    const run = this.store.getState().runs[tool.id];
    const failedTests = getReport(run)?.tests?.failures ?? [];
    if (failedTests.length > 0) await this.runTool(tool, { ...run?.options, failedTests });
  }

  /** Has the tool write the fixes of its latest run, unless a file has changed since, and then runs it again. */
  applyFixes(tool: QualityTool): Promise<void> {
    return this.runExclusively(async () => {
      const { toasts } = this.dependencies;
      const run = this.store.getState().runs[tool.id];
      const paths = getReport(run)?.fixes?.map(({ path }) => toVolumePath(path)) ?? [];
      if (!run || !tool.getFixCommand || paths.length === 0) return;
      const { options, configFile, changeSequence } = run;

      if ((await this.countChangedPaths([...paths, toVolumePath(configFile)], changeSequence)) > 0) {
        toasts.showError('Files have changed since this diff was made. Review the new one.');
      } else {
        const { session } = await this.runBinary(tool, tool.getFixCommand(paths, configFile), {
          ...run,
          outcome: { status: 'fixing' },
        });
        const { state, error, exitCode = 0 } = session;
        if (state === 'stopped') return this.updateRun(tool, { outcome: { status: 'stopped' } });
        if (error || !tool.completeExitCodes.includes(exitCode))
          return this.updateRun(tool, { outcome: { status: 'failed', error } });
        toasts.showSuccess(
          `Fixed ${formatCount(await this.countChangedPaths(paths, changeSequence), 'file')}`,
        );
      }
      await this.checkProject(tool, options, configFile);
    });
  }

  private async runExclusively(runTask: () => Promise<void>): Promise<void> {
    if (this.store.getState().isBusy)
      return this.dependencies.toasts.showError('Another tool is running. Wait for it, or stop it.');
    this.store.setState({ isBusy: true });
    try {
      if (await this.dependencies.runner.prepareRun()) await runTask();
    } finally {
      this.store.setState({ isBusy: false });
    }
  }

  /** Returns the name of the new config, or undefined when the user declines. */
  private async offerConfig(tool: QualityTool): Promise<string | undefined> {
    const { fileName } = tool.starterConfig;
    const answer = await this.dependencies.prompts.askUser({
      title: `${tool.name} needs a config file`,
      message: `Howdah can add ${fileName} to the project, with settings that you can edit later.`,
      choices: [{ answer: 'create', label: 'Create and run', variant: 'primary' }],
    });
    if (answer === undefined) return undefined;
    await createStarterConfig(this.dependencies.volume, tool);
    return fileName;
  }

  private async checkProject(tool: QualityTool, options: RunOptions, configFile: string): Promise<void> {
    const { volume, problems } = this.dependencies;
    await applyWrite(volume, { type: 'remove', path: REPORT_DIRECTORY, isRecursive: true }, WRITER_ID);
    await applyWrite(volume, { type: 'createDirectory', path: REPORT_DIRECTORY }, WRITER_ID);

    const { changeSequence } = volume.version;
    const command = [tool.binaryName, ...tool.getArguments(options)];
    const result = await this.runBinary(tool, command, {
      options,
      configFile,
      changeSequence,
      outcome: { status: 'running' },
    });
    const outcome = await readOutcome(volume, tool, configFile, result);
    if (outcome.status === 'reported') {
      await problems.replaceProblems({ source: tool.name, file: options.testFile }, outcome.report.findings);
    }
    this.updateRun(tool, { outcome });
  }

  private runBinary(
    tool: QualityTool,
    [binaryName = '', ...toolArguments]: string[],
    context: RunContext,
  ): Promise<CommandResult> {
    const printsReport = tool.reportSource === 'stdout' && context.outcome.status === 'running';
    const command = [...(printsReport ? PHP_COMMAND : ['php']), getBinaryPath(binaryName), ...toolArguments];
    return this.dependencies.runner.runCommand(command, 'tool', {
      capturedStream: printsReport ? 'stdout' : undefined,
      onChange: (commandRun) => this.updateRun(tool, { ...context, ...commandRun }),
    });
  }

  private async countChangedPaths(paths: string[], changeSequence: number): Promise<number> {
    const { changes } = await this.dependencies.volume.getChangesSince(changeSequence, WRITER_ID);
    if (changes === 'unknown') return paths.length;
    const changedPaths = new Set(changes.map(({ path }) => path));
    const movedDirectories = changes.filter(
      ({ isRelinked, status }) => isRelinked && status?.type === 'directory',
    );
    return paths.filter(
      (path) =>
        changedPaths.has(path) || movedDirectories.some((directory) => isWithin(path, directory.path)),
    ).length;
  }

  private updateRun({ id }: QualityTool, changes: Partial<ToolRun>): void {
    this.store.setState(({ runs }) => ({ runs: { ...runs, [id]: { ...runs[id], ...changes } } }));
  }
}
