import { ComposerService } from '../composer/composer-service';
import { ManifestWatcher } from '../composer/manifest-watcher';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import { DatabaseService } from '../databases/database-service';
import { connectDebugger } from '../debug/connect-debugger';
import type { DebugService } from '../debug/debug-service';
import type { ProjectDebugger } from '../debug/project-debugger';
import { EditorActions } from '../editor/editor-actions';
import { startAutosave } from '../editor/editor-autosave';
import { EditorService } from '../editor/editor-service';
import { selectStoredEditor } from '../editor/editor-tables';
import type { Spawn, SpawnFactory } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { FileService } from '../files/file-service';
import { FileTree } from '../files/file-tree';
import { TreeOperations } from '../files/tree-operations';
import type { Volume } from '../files/volume';
import type { Gateway } from '../gateway/gateway';
import type { GitHost } from '../git/git-host';
import { createProjectGit, type ProjectGit } from '../git/project-git';
import { CodeIntelligence } from '../language/code-intelligence';
import type { Device } from '../platform/platform';
import { ProblemList } from '../problems/problem-list';
import { showProblemMarks } from '../problems/problem-marks';
import { openEntryFile } from '../projects/entry-file';
import type { Project } from '../projects/project';
import { QualityService } from '../quality/quality-service';
import { ToolDetector } from '../quality/tool-detector';
import type { RuntimeService } from '../runtimes/runtime-service';
import { ProjectSearch } from '../search/project-search';
import { ProjectServer } from '../server/project-server';
import type { ServerService } from '../server/server-service';
import type { SessionService } from '../sessions/session-service';
import type { TerminalService } from '../terminal/terminal-service';
import { CommandRunner } from './command-runner';

/** The app-wide services on which a workspace is built. */
export interface WorkspaceDependencies {
  device: Device;
  database: AppDatabase;
  debuggers: DebugService;
  files: FileService;
  gateway: Pick<Gateway, 'getPageUrl'>;
  engine: SpawnFactory;
  credentials: CredentialService;
  gitHost: GitHost;
  runtimes: RuntimeService;
  servers: ServerService;
  sessions: SessionService;
  toasts: ToastService;
  prompts: PromptService;
  /** Returns the version that runs the project now, which is the default one while its own is not installed. */
  getPhpVersion: (project: Project) => string;
}

/** The services of the open project. */
export interface Workspace {
  /** When the project changes, the store gets a copy of the workspace with the same services. */
  project: Project;
  volume: Volume;
  spawn: Spawn;
  fileTree: FileTree;
  treeOperations: TreeOperations;
  search: ProjectSearch;
  editor: EditorService;
  editorActions: EditorActions;
  intelligence: CodeIntelligence;
  git: ProjectGit;
  problems: ProblemList;
  composer: ComposerService;
  quality: QualityService;
  databases: DatabaseService;
  debug: ProjectDebugger;
  server: ProjectServer;
  terminal: TerminalService;
  /** Writes what would otherwise wait for a timer. */
  flushState(): void;
  close(): void;
}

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
  const getPhpVersion = (): string => dependencies.getPhpVersion(project);
  const intelligence = new CodeIntelligence({ volume, editor, spawn, getPhpVersion });
  const search = new ProjectSearch({ volume, editor, spawn });
  const editorActions = new EditorActions({ ...dependencies, editor, problems, spawn, terminal });
  const git = createProjectGit({ ...dependencies, project, volume, editor, editorActions });
  const debug = dependencies.debuggers.getDebugger(project.rootPath);
  const server = new ProjectServer({ ...dependencies, project, volume, problems, terminal });
  const databases = new DatabaseService(project, dependencies);
  await databases.connections.loadConnections();
  const runner = new CommandRunner({ ...dependencies, editor, editorActions, terminal });
  const composer = new ComposerService(
    new ManifestWatcher(volume, spawn, problems),
    runner,
    dependencies.prompts,
  );
  const toolDetector = new ToolDetector(project.id, volume, database);
  const quality = new QualityService(toolDetector, { ...dependencies, volume, runner, problems });

  const storedEditor = await selectStoredEditor(database, project.id);
  // A session of this project may still be running, and may change a file just after its tab has read it.
  const stopWatchingBuffers = editor.watchVolume();
  await editor.restoreTabs(storedEditor);
  if (storedEditor.tabs.length === 0) await openEntryFile(volume, editor);
  await Promise.all([fileTree.refreshRows(), problems.loadProblems(), toolDetector.detectTools()]);

  const autosave = startAutosave(editor, database, project.id, toasts.showError);
  const subscriptions = [
    await connectDebugger(debug, { projectId: project.id, database, editor, reportError: toasts.showError }),
    server.watchServers(),
    databases.disconnect,
    autosave.stop,
    search.close,
    problems.watchVolume(volume, toasts.showError),
    composer.manifest.watchVolume(toasts.showError),
    toolDetector.watchVolume(toasts.showError),
    stopWatchingBuffers,
    intelligence.watchProject(),
    git.watchProject(),
    showProblemMarks(problems, editor),
    fileTree.watchVolume(toasts.showError),
  ];
  const close = (): void => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };

  return {
    project,
    volume,
    spawn,
    fileTree,
    treeOperations: new TreeOperations(volume, device),
    search,
    editor,
    editorActions,
    intelligence,
    git,
    problems,
    composer,
    quality,
    databases,
    debug,
    server,
    terminal,
    flushState: autosave.flush,
    close,
  };
}
