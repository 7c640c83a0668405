import { createStore } from 'zustand/vanilla';
import type { TerminalSize } from '../../protocol/engine';
import type { AppDatabase } from '../database/app-database';
import type { SpawnFactory } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { FileService } from '../files/file-service';
import type { Device } from '../platform/platform';
import type { Project } from '../projects/project';
import { freeSessionSlot } from '../sessions/free-session-slot';
import type { SessionKind } from '../sessions/run-session';
import type { SessionService, StartedSession } from '../sessions/session-service';
import { formatCommand } from '../text/format';
import { CommandHistory } from './command-history';
import { completeWord } from './completion';
import { InputLine } from './input-line';
import { DEFAULT_TERMINAL_SIZE } from './terminal-buffer';
import { type TabRunOptions, TerminalTab } from './terminal-tab';

interface Dependencies {
  device: Pick<Device, 'copyText' | 'createUuid'>;
  database: AppDatabase;
  files: Pick<FileService, 'openVolume'>;
  engine: SpawnFactory;
  sessions: SessionService;
  prompts: PromptService;
  toasts: ToastService;
}

export interface OpenTab {
  /** The tab of a single run has the id of that session. */
  id: string;
  title: string;
  /** False for the tab of a single run, which a later run may replace. Typing a command in it makes it a shell. */
  isShell: boolean;
  tab: TerminalTab;
  inputLine: InputLine;
}

export interface TerminalState {
  /** Never empty. The runs are first, the newest leading, and the shells follow. */
  openTabs: OpenTab[];
  selectedTabId: string;
}

const SHELL_TITLE = 'shell';
const MAX_ENDED_RUN_COUNT = 5;
/** Each tab may hold a full scrollback. */
export const MAX_SHELL_COUNT = 5;

/** The terminal of one project. */
export class TerminalService {
  readonly store = createStore<TerminalState>(() => ({ openTabs: [], selectedTabId: '' }));
  private readonly history: CommandHistory;
  private size = DEFAULT_TERMINAL_SIZE;

  constructor(
    private readonly project: Pick<Project, 'id' | 'rootPath' | 'runtimeVersion'>,
    private readonly dependencies: Dependencies,
  ) {
    this.history = new CommandHistory(dependencies.database, project.id);
    this.history.loadLines().catch(dependencies.toasts.showError);
    this.openShell();
  }

  get selectedTab(): OpenTab {
    const { openTabs, selectedTabId } = this.store.getState();
    const selectedTab = openTabs.find(({ id }) => id === selectedTabId);
    if (!selectedTab) throw new Error(`No open tab has selectedTabId ${selectedTabId}`);
    return selectedTab;
  }

  /** Runs `command` in the project root. Its tab replaces that of the previous run of the same command. */
  runCommand(
    command: string[],
    kind: SessionKind,
    options?: TabRunOptions,
  ): StartedSession & { tab: TerminalTab } {
    const title = formatCommand(command);
    const parts = this.createTab();
    const session = parts.tab.runCommand(command, kind, options);
    const newTab: OpenTab = { ...parts, id: session.id, title, isShell: false };

    const { openTabs } = this.store.getState();
    const endedRuns = openTabs.filter(({ isShell, tab }) => !isShell && !tab.isRunning);
    const keptRuns = endedRuns.filter((run) => run.title !== title).slice(0, MAX_ENDED_RUN_COUNT);
    const keptTabs = openTabs.filter((openTab) => !endedRuns.includes(openTab) || keptRuns.includes(openTab));
    this.store.setState({ openTabs: [newTab, ...keptTabs], selectedTabId: newTab.id });
    return { ...session, tab: newTab.tab };
  }

  openShell(): void {
    const newTab = this.createShell(this.findFreeShellTitle());
    this.store.setState(({ openTabs }) => ({ openTabs: [...openTabs, newTab], selectedTabId: newTab.id }));
  }

  selectTab(tabId: string): void {
    this.store.setState({ selectedTabId: tabId });
  }

  /** Also stops what runs in the tab. A new shell replaces the last tab. */
  async closeTab(tabId: string): Promise<void> {
    const { openTabs } = this.store.getState();
    const index = openTabs.findIndex(({ id }) => id === tabId);
    const otherTabs = openTabs.filter(({ id }) => id !== tabId);
    const neighbor = otherTabs[index] ?? otherTabs.at(-1) ?? this.createShell(SHELL_TITLE);
    this.store.setState({
      openTabs: otherTabs.length > 0 ? otherTabs : [neighbor],
      selectedTabId: neighbor.id,
    });
    await openTabs[index]?.tab.stopRun();
  }

  /** Asks what to do with the selected tab, and does it. */
  async showTabMenu(): Promise<void> {
    const { device, prompts, toasts } = this.dependencies;
    const { id, title, tab } = this.selectedTab;
    const action = await prompts.askUser({
      title,
      message: tab.isRunning
        ? 'Closing stops what is running and discards the output.'
        : 'Closing discards the output.',
      choices: [
        { answer: 'copy', label: 'Copy output', variant: 'secondary' },
        { answer: 'clear', label: 'Clear output', variant: 'secondary' },
        { answer: 'close', label: 'Close session', variant: 'destructive' },
      ],
    });
    if (action === 'clear') tab.buffer.clear();
    if (action === 'close') await this.closeTab(id);
    if (action === 'copy') {
      await device.copyText(tab.buffer.getText());
      toasts.showSuccess('Output copied');
    }
  }

  /** Records the size of the view, so that the program of a new tab starts with it. */
  readonly setSize = (size: TerminalSize): void => {
    this.size = size;
  };

  private createShell(title: string): OpenTab {
    return { ...this.createTab(), id: this.dependencies.device.createUuid(), title, isShell: true };
  }

  private createTab(): Pick<OpenTab, 'tab' | 'inputLine'> {
    const { project, history } = this;
    const { engine, sessions, files } = this.dependencies;
    const tab = new TerminalTab(
      { projectId: project.id, spawn: engine.createSpawn(project), sessions },
      this.size,
    );
    const inputLine = new InputLine({
      tab,
      history,
      completeWord: async (text) =>
        completeWord(text, tab.store.getState().shellState, await files.openVolume(project.rootPath)),
      runLine: (line) => this.runLine(tab, line),
    });
    return { tab, inputLine };
  }

  private async runLine(tab: TerminalTab, line: string): Promise<boolean> {
    const { sessions, prompts, toasts } = this.dependencies;
    if (!(await freeSessionSlot(sessions, prompts)) || tab.isRunning) return false;
    tab.runLine(line);
    this.history.addLine(line).catch(toasts.showError);
    this.store.setState(({ openTabs }) => ({
      openTabs: openTabs.map((openTab) =>
        openTab.tab === tab && !openTab.isShell
          ? { ...openTab, title: this.findFreeShellTitle(), isShell: true }
          : openTab,
      ),
    }));
    return true;
  }

  private findFreeShellTitle(): string {
    const titles = this.store.getState().openTabs.map(({ title }) => title);
    for (let number = 1; ; number++) {
      const title = number === 1 ? SHELL_TITLE : `${SHELL_TITLE} ${number}`;
      if (!titles.includes(title)) return title;
    }
  }
}
