import { createStore } from 'zustand/vanilla';
import { isWithin, toVolumePath } from '../../protocol/paths';
import { createThrottle } from '../async/throttle';
import type { AppDatabase } from '../database/app-database';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { Volume } from '../files/volume';
import type { Device } from '../platform/platform';
import { PortInUseError } from '../platform/sockets';
import type { ProblemList } from '../problems/problem-list';
import type { Project } from '../projects/project';
import { freeSessionSlot } from '../sessions/free-session-slot';
import type { SessionService } from '../sessions/session-service';
import type { TerminalService } from '../terminal/terminal-service';
import { findFreePort } from './find-free-port';
import { PreviewCookies } from './preview-cookies';
import { createServerCommand, loadFormValues, type ServerFormValues, storeFormValues } from './server-form';
import type { RunningServer, ServerService } from './server-service';
import type { WebServer } from './web-server';

interface Dependencies {
  device: Pick<Device, 'sockets' | 'createUuid'>;
  database: AppDatabase;
  project: Pick<Project, 'id' | 'rootPath'>;
  volume: Volume;
  problems: ProblemList;
  terminal: TerminalService;
  servers: ServerService;
  sessions: SessionService;
  prompts: PromptService;
  toasts: ToastService;
}

interface ProjectServerState {
  /** Absent while the server is stopped. */
  server?: WebServer;
  /** The page that the preview was last asked to show. A new object makes it load again. */
  previewRequest: { path: string };
  reloadsOnSave: boolean;
}

const PROBLEM_SOURCE = 'Server';
const PROBLEM_DELAY_MS = 100;

/** The open project's server as its screens see it, whether it was started from them or from the Terminal. */
export class ProjectServer {
  readonly store = createStore<ProjectServerState>(() => ({
    previewRequest: { path: '/' },
    reloadsOnSave: true,
  }));
  readonly previewCookies: PreviewCookies;

  constructor(private readonly dependencies: Dependencies) {
    this.previewCookies = new PreviewCookies(dependencies.device.createUuid());
  }

  /** Keeps the store and the project's problems current. Returns a function that stops it. */
  watchServers(): () => void {
    let unwatchFindings: (() => void) | undefined;
    const refreshServer = (): void => {
      const server = this.findRunningServer()?.server;
      if (server === this.store.getState().server) return;
      unwatchFindings?.();
      unwatchFindings = server && this.watchFindings(server);
      if (server) server.previewCookies = this.previewCookies;
      this.store.setState({ server });
    };
    refreshServer();
    const unsubscribe = this.dependencies.servers.store.subscribe(refreshServer);
    return () => {
      unsubscribe();
      unwatchFindings?.();
    };
  }

  readonly loadFormValues = (): Promise<ServerFormValues> => {
    const { database, project, volume } = this.dependencies;
    return loadFormValues(database, project.id, volume);
  };

  /** Offers the next free port when the chosen one is taken. Returns whether the server runs. */
  async startServer(formValues?: ServerFormValues): Promise<boolean> {
    const { database, project, sessions, prompts, terminal } = this.dependencies;
    if (this.findRunningServer()) return true;
    if (!(await freeSessionSlot(sessions, prompts))) return false;

    const chosenValues = formValues ?? (await this.loadFormValues());
    const port = await this.confirmPort(Number(chosenValues.port));
    if (port === undefined) return false;

    const values = { ...chosenValues, port: String(port) };
    await storeFormValues(database, project.id, values);
    const { process } = terminal.runCommand(createServerCommand(values), 'server', { port });
    await process.started;
    if (!this.findRunningServer()) throw (await process.result).error ?? new PortInUseError(port);
    return true;
  }

  async stopServer(): Promise<void> {
    const { sessions, project } = this.dependencies;
    const { activeSessions } = sessions.store.getState();
    const session = activeSessions.find(
      ({ projectId, kind }) => projectId === project.id && kind === 'server',
    );
    if (session) await sessions.stopSession(session.id);
    else this.findRunningServer()?.process.stop({ exitCode: 0 });
  }

  /**
   * Returns the URL path of `projectPath` when that file is a page. While no server runs, a file in the project root is
   * taken for a script, even where that root would be the document root.
   */
  async findPagePath(projectPath: string): Promise<string | undefined> {
    const runningRoot = this.store.getState().server?.site.documentRoot;
    const documentRoot = runningRoot ?? toVolumePath((await this.loadFormValues()).documentRoot);
    const volumePath = toVolumePath(projectPath);
    if (!isWithin(volumePath, documentRoot) || (!runningRoot && documentRoot === toVolumePath('')))
      return undefined;
    const segments = volumePath
      .slice(documentRoot.length)
      .replace(/\/index\.php$/, '/')
      .split('/');
    return segments.map(encodeURIComponent).join('/');
  }

  requestPreview(path: string): void {
    this.store.setState({ previewRequest: { path } });
  }

  setReloadsOnSave(reloadsOnSave: boolean): void {
    this.store.setState({ reloadsOnSave });
  }

  private async confirmPort(chosenPort: number): Promise<number | undefined> {
    const { device, prompts } = this.dependencies;
    const freePort = await findFreePort(device.sockets, chosenPort);
    if (freePort === chosenPort) return freePort;
    const answer = await prompts.askUser({
      title: `Port ${chosenPort} is in use`,
      message: `Another project or another app has it. Port ${freePort} is free.`,
      choices: [{ answer: 'use', label: `Use port ${freePort}`, variant: 'primary' }],
    });
    return answer && freePort;
  }

  private watchFindings({ activity }: WebServer): () => void {
    const { problems, toasts } = this.dependencies;
    const throttle = createThrottle(() => {
      problems
        .replaceProblems({ source: PROBLEM_SOURCE }, activity.store.getState().findings)
        .catch(toasts.showError);
    }, PROBLEM_DELAY_MS);
    throttle.schedule();
    return activity.store.subscribe(
      (state, previous) => state.findings !== previous.findings && throttle.schedule(),
    );
  }

  private findRunningServer(): RunningServer | undefined {
    const { servers, project } = this.dependencies;
    return servers.store.getState().servers.find(({ rootPath }) => rootPath === project.rootPath);
  }
}
