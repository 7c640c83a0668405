import { CredentialService } from './credentials/credential-service';
import { createKeyProgram } from './credentials/key-program';
import { createComposerLaunchHook } from './composer/composer-launch-hook';
import { extractWithoutShell } from './composer/extraction-launch-hook';
import { rollBackInterruptedCommands } from './composer/undo-log';
import { AppDatabase } from './database/app-database';
import { eraseDeletedPasswords } from './databases/connection-store';
import { DebugService } from './debug/debug-service';
import { Engine } from './engine/engine';
import type { SpawnTarget } from './engine/spawn';
import { ignoreFullDisk } from './errors/full-disk';
import { PromptService } from './feedback/prompt-service';
import { ToastService } from './feedback/toast-service';
import { FileService } from './files/file-service';
import { Gateway } from './gateway/gateway';
import { GitHost } from './git/git-host';
import type { Device } from './platform/platform';
import { ProjectImporter } from './projects/project-importer';
import { ProjectService } from './projects/project-service';
import { removeTransferFiles } from './projects/transfer-files';
import { VolumeDisposal } from './projects/volume-disposal';
import { runToolInSingleProcess } from './quality/single-process-hook';
import { RuntimeDownloader } from './runtimes/runtime-downloader';
import { RuntimeService } from './runtimes/runtime-service';
import { ServerService } from './server/server-service';
import { SessionService } from './sessions/session-service';
import { closeStoredSessions } from './sessions/session-table';
import { SettingsService } from './settings/settings-service';
import type { WorkspaceDependencies } from './workspace/workspace';
import { WorkspaceService } from './workspace/workspace-service';

export interface Services extends WorkspaceDependencies {
  gateway: Gateway;
  engine: Engine;
  settings: SettingsService;
  projects: ProjectService;
  projectImporter: ProjectImporter;
  runtimeDownloader: RuntimeDownloader;
  workspaces: WorkspaceService;
}

/** The composition root: every entry point starts the app with this. The caller then hosts `engine.page`. */
export async function startServices(device: Device): Promise<Services> {
  const database = await AppDatabase.open(await device.openDatabase());
  await closeStoredSessions(database).catch(ignoreFullDisk);
  const settings = await SettingsService.load(database);
  const runtimes = await RuntimeService.load(device, database, settings);
  const toasts = new ToastService();
  const files = new FileService(device.files, database, (volume) =>
    rollBackInterruptedCommands(volume).catch(toasts.showError),
  );

  const prompts = new PromptService();
  const gateway = await Gateway.start(device, runtimes);
  const engine = new Engine(
    gateway,
    files,
    device.sockets,
    (target) => projects.getPhpConfiguration(target),
    (command) => servers.findAppProgram(command),
  );
  const debuggers = new DebugService(device.createUuid, toasts.showError);
  debuggers.attachToEngine(engine);
  const getPhpVersion = (target: SpawnTarget): string => projects.getPhpConfiguration(target).version;
  const servers: ServerService = new ServerService(device.sockets, engine, getPhpVersion, (rootPath) =>
    debuggers.takeRequestIniLines(rootPath),
  );
  engine.registerLaunchHook(createComposerLaunchHook(device));
  engine.registerLaunchHook(extractWithoutShell);
  engine.registerLaunchHook(runToolInSingleProcess);
  const volumeDisposal = new VolumeDisposal(database, files, engine);
  volumeDisposal.disposeRecordedVolumes().catch(toasts.showError);
  const projects: ProjectService = new ProjectService(device, database, files, runtimes, volumeDisposal);
  // Deleting a project deletes its database connections.
  projects.store.subscribe(
    () => void eraseDeletedPasswords(database, device.secrets).catch(toasts.showError),
  );
  await projects.loadProjects();
  await removeTransferFiles(device.files).catch(toasts.showError);
  const projectImporter = new ProjectImporter({ device, files, engine, projects });
  const runtimeDownloader = new RuntimeDownloader({ device, files, engine, runtimes, volumeDisposal });

  const sessions = new SessionService(database, device.createUuid, toasts.showError);
  const credentials = new CredentialService(device, database, createKeyProgram(engine), prompts);
  await credentials.loadCredentials();
  const gitHost = new GitHost({ network: device.network, database, engine, credentials, prompts });
  engine.registerProgramHost('git', (process) => gitHost.createAppFunctions(process));
  await gitHost.author.loadAuthor();
  const dependencies = {
    getPhpVersion,
    credentials,
    device,
    database,
    debuggers,
    files,
    gateway,
    gitHost,
    engine,
    runtimes,
    servers,
    sessions,
    toasts,
    prompts,
  };
  const workspaces = new WorkspaceService(dependencies, projects);
  await workspaces.restoreLastProject().catch(toasts.showError);

  const services = { ...dependencies, settings, projects, projectImporter, runtimeDownloader, workspaces };
  device.subscribeToActivity((activity) => {
    if (activity === 'background') workspaces.store.getState().workspace?.flushState();
    else resumeServices(services).catch(toasts.showError);
  });
  return services;
}

/** A page that was loading when the listeners closed never finishes, and one whose port is lost cannot go on. */
async function resumeServices({ gateway, engine, servers, workspaces }: Services): Promise<void> {
  const havePortsSurvived = await gateway.reopenListeners();
  await servers.reopenListeners();
  if (!havePortsSurvived || engine.store.getState().status !== 'ready') engine.page.restartPage();

  const editorPage = workspaces.store.getState().workspace?.editor.page;
  if (!havePortsSurvived || !editorPage?.store.getState().isReady) editorPage?.connection.restartPage();
}
