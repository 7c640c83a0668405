import { toVolumePath } from '../../protocol/paths';
import { createThrottle } from '../async/throttle';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import { EditorActions } from '../editor/editor-actions';
import { EditorService } from '../editor/editor-service';
import { selectTabs, storeTabs } from '../editor/open-file-table';
import type { Spawn, SpawnFactory } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { FileService } from '../files/file-service';
import { FileTree } from '../files/file-tree';
import type { Volume } from '../files/volume';
import type { Gateway } from '../gateway/gateway';
import type { Device } from '../platform/platform';
import { ProblemList } from '../problems/problem-list';
import { showProblemMarks } from '../problems/problem-marks';
import type { Project } from '../projects/project';
import type { RuntimeService } from '../runtimes/runtime-service';
import { ProjectServer } from '../server/project-server';
import type { ServerService } from '../server/server-service';
import type { SessionService } from '../sessions/session-service';
import type { TerminalService } from '../terminal/terminal-service';

/** The app-wide services on which a workspace is built. */
export interface WorkspaceDependencies {
  device: Device;
  database: AppDatabase;
  files: FileService;
  gateway: Pick<Gateway, 'getPageUrl'>;
  engine: SpawnFactory;
  credentials: CredentialService;
  runtimes: RuntimeService;
  servers: ServerService;
  sessions: SessionService;
  toasts: ToastService;
  prompts: PromptService;
}

/** The services of the open project. */
export interface Workspace {
  /** When the project changes, the store gets a copy of the workspace with the same services. */
  project: Project;
  volume: Volume;
  spawn: Spawn;
  fileTree: FileTree;
  editor: EditorService;
  editorActions: EditorActions;
  problems: ProblemList;
  server: ProjectServer;
  terminal: TerminalService;
  /** Writes what would otherwise wait for a timer. */
  flushState(): void;
  close(): void;
}

const ENTRY_FILE_PATH = 'index.php';
const TAB_STORE_DELAY_MS = 500;

export async function openWorkspace(
  project: Project,
  terminal: TerminalService,
  dependencies: WorkspaceDependencies,
): Promise<Workspace> {
  const { device, database, files, gateway, engine, toasts } = dependencies;
  const volume = await files.openVolume(project.rootPath);
  const spawn = engine.createSpawn(project);
  const fileTree = new FileTree(volume);
  const problems = new ProblemList(project.id, database, device.createUuid);
  const editor = new EditorService(volume, device.createUuid, () => gateway.getPageUrl('editor.html'));
  const editorActions = new EditorActions({ ...dependencies, editor, problems, spawn, terminal });
  const server = new ProjectServer({ ...dependencies, project, volume, problems, terminal });

  const storedTabs = await selectTabs(database, project.id);
  if (storedTabs.length > 0) await editor.restoreTabs({ tabs: storedTabs });
  else if (await volume.getStatus(toVolumePath(ENTRY_FILE_PATH))) await editor.openFile(ENTRY_FILE_PATH);
  await Promise.all([fileTree.refreshRows(), problems.loadProblems()]);

  const tabThrottle = createThrottle(() => {
    storeTabs(database, project.id, editor.store.getState().tabs).catch(toasts.showError);
  }, TAB_STORE_DELAY_MS);
  const subscriptions = [
    server.watchServers(),
    editor.store.subscribe(tabThrottle.schedule),
    editor.watchVolume(),
    showProblemMarks(problems, editor),
    fileTree.watchVolume(toasts.showError),
  ];
  const close = (): void => {
    tabThrottle.flush();
    for (const unsubscribe of subscriptions) unsubscribe();
  };

  return {
    project,
    volume,
    spawn,
    fileTree,
    editor,
    editorActions,
    problems,
    server,
    terminal,
    flushState: tabThrottle.flush,
    close,
  };
}
