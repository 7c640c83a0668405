import { type BirpcReturn, createBirpc } from 'birpc';
import { createStore } from 'zustand/vanilla';
import type {
  LanguageAction,
  LanguageAppFunctions,
  LanguagePageFunctions,
} from '../../protocol/editor-language';
import { type IndexProgress, isPhpPath, type LanguageRequests } from '../../protocol/language';
import { toProjectPath } from '../../protocol/paths';
import { REMOTE_CALL_OPTIONS } from '../../protocol/remote-calls';
import { ConditionVariable } from '../async/condition-variable';
import { createThrottle } from '../async/throttle';
import type { EditorService } from '../editor/editor-service';
import type { Spawn } from '../engine/spawn';
import type { Volume } from '../files/volume';
import { EditorRestartedError } from './describe-language-error';
import { createHostFunctions } from './host-functions';

export interface ServerDependencies {
  volume: Volume;
  editor: EditorService;
  spawn: Spawn;
  getPhpVersion: () => string;
}

const CHANGE_REPORT_DELAY_MS = 300;

/** The app's connection to the language server, which runs in the editor page and starts anew with it. */
export class ServerConnection {
  readonly progressStore = createStore<IndexProgress>(() => ({ indexedCount: 0, totalCount: 0 }));
  private readonly page: BirpcReturn<LanguagePageFunctions, LanguageAppFunctions>;
  private readonly pageLoads = new ConditionVariable();
  /** The page sends the server the PHP documents that it has shown. */
  private readonly shownPaths = new Set<string>();
  private readonly changedPaths = new Set<string>();
  private readonly changeThrottle = createThrottle(() => this.reportChangedPaths(), CHANGE_REPORT_DELAY_MS);

  constructor(
    private readonly dependencies: ServerDependencies,
    runAction: (action: LanguageAction) => void,
  ) {
    const { volume, editor, spawn } = dependencies;
    let receiveMessage: ((message: unknown) => void) | undefined;
    const sendCommand = editor.page.connectFeature('language', {
      onMessage: (message) => receiveMessage?.(message),
      onPageLoad: () => this.initializePage(),
      onDocumentOpen: (path) => {
        if (isPhpPath(path)) this.shownPaths.add(path);
        this.sendConfiguration();
      },
    });
    this.page = createBirpc<LanguagePageFunctions, LanguageAppFunctions>(
      {
        ...createHostFunctions(volume, spawn),
        runAction,
        reportProgress: (progress) => this.progressStore.setState(progress),
      },
      {
        ...REMOTE_CALL_OPTIONS,
        post: sendCommand,
        on: (listener) => {
          receiveMessage = listener;
        },
      },
    );
  }

  /** The server answers with knowledge of every unsaved buffer and of every file change so far. */
  async sendRequest<Method extends keyof LanguageRequests>(
    method: Method,
    parameters: LanguageRequests[Method]['parameters'],
  ): Promise<LanguageRequests[Method]['result']> {
    await this.pageLoads.waitUntil(() => this.dependencies.editor.page.store.getState().isReady);
    this.changeThrottle.flush();
    this.sendConfiguration();
    return (await this.page.sendRequest(method, parameters)) as LanguageRequests[Method]['result'];
  }

  /** Call it when the project's PHP version may have changed. */
  sendConfiguration(): void {
    const { editor, getPhpVersion } = this.dependencies;
    const hiddenBuffers = editor
      .getDirtyPaths()
      .filter((path) => !this.shownPaths.has(path))
      .map((path): [string, string] => [path, editor.getBufferText(path) ?? '']);
    void this.page.configure.asEvent({ phpVersion: getPhpVersion(), hiddenBuffers });
  }

  /** Keeps the index current from the volume's change log. Returns a function that stops it. */
  watchVolume(): () => void {
    return this.dependencies.volume.subscribe((records) => {
      for (const volumePath of records.flatMap(({ path, previousPath = path }) => [path, previousPath])) {
        const path = toProjectPath(volumePath);
        if (path === undefined) continue;
        this.changedPaths.add(path);
        this.changeThrottle.schedule();
      }
    });
  }

  private initializePage(): void {
    void this.page.$rejectPendingCalls(({ reject }) => reject(new EditorRestartedError()));
    this.shownPaths.clear();
    this.sendConfiguration();
    this.pageLoads.notifyAll();
  }

  private reportChangedPaths(): void {
    void this.page.reportChangedPaths.asEvent([...this.changedPaths]);
    this.changedPaths.clear();
  }
}
