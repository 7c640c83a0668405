import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import type { SpawnFactory } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import type { Device } from '../platform/platform';
import type { Project } from '../projects/project';
import { CONNECTION_SCHEMA, type ConnectionValues, DEFAULT_CONNECTION_VALUES } from './connection-form';
import { ConnectionStore, type SavedConnection } from './connection-store';
import { Driver, type DriverDependencies } from './driver';
import { OpenDatabase } from './open-database';
import { QueryHistory } from './query-history';
import { createTunnelOpener } from './tunnel';

interface DatabaseServiceDependencies {
  device: Pick<Device, 'assets' | 'secrets' | 'createUuid'>;
  database: AppDatabase;
  engine: SpawnFactory;
  credentials: CredentialService;
  prompts: PromptService;
}

/** One project's databases, of which one at a time is open. */
export class DatabaseService {
  /** `openCount` changes when another database opens. */
  readonly store = createStore<{ current?: OpenDatabase; openCount: number }>(() => ({ openCount: 0 }));
  readonly connections: ConnectionStore;
  private readonly history: QueryHistory;
  private readonly driverDependencies: DriverDependencies;
  private readonly prompts: PromptService;

  constructor(
    { id, rootPath }: Pick<Project, 'id' | 'rootPath'>,
    { device, database, engine, credentials, prompts }: DatabaseServiceDependencies,
  ) {
    const spawn = engine.createSpawn({ rootPath, fixedRuntimeVersion: BUNDLED_RUNTIME_VERSION });
    this.driverDependencies = {
      spawn,
      openTunnel: createTunnelOpener(spawn, credentials),
      assets: device.assets,
    };
    this.connections = new ConnectionStore(id, database, device);
    this.history = new QueryHistory(id, database);
    this.prompts = prompts;
  }

  openFile(projectPath: string): Promise<OpenDatabase | undefined> {
    return this.openDatabase({ ...DEFAULT_CONNECTION_VALUES, driver: 'sqlite', database: projectPath });
  }

  async openConnection(connection: SavedConnection): Promise<OpenDatabase | undefined> {
    return this.openDatabase(await this.connections.readValues(connection));
  }

  /**
   * Resolves to undefined when the user keeps the transaction of the current database. Opening the current
   * database again keeps its console as it was.
   */
  async openDatabase(values: ConnectionValues): Promise<OpenDatabase | undefined> {
    const { current: previous, openCount } = this.store.getState();
    if (shallow(values, previous?.values)) return previous;
    if (!(await this.confirmDisconnection())) return undefined;

    this.disconnect();
    const current = new OpenDatabase(values, this.driverDependencies, this.history, this.prompts);
    this.store.setState({ current, openCount: openCount + 1 });
    return current;
  }

  async testConnection(input: ConnectionValues): Promise<void> {
    const driver = new Driver(await CONNECTION_SCHEMA.validate(input), this.driverDependencies);
    await driver.runQuery({ sql: 'SELECT 1' }).finally(() => driver.close());
  }

  /** Resolves to false when the user wants to keep an open transaction. */
  async confirmDisconnection(): Promise<boolean> {
    return this.store.getState().current?.confirmDisconnection() ?? true;
  }

  readonly disconnect = (): void => this.store.getState().current?.connection.disconnect();
}
