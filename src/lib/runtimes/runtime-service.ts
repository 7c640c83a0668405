import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppDatabase } from '../database/app-database';

export class RuntimeService {
  readonly store: StoreApi<{ installedVersions: string[] }>;

  private constructor(installedVersions: string[]) {
    this.store = createStore(() => ({ installedVersions }));
  }

  static async load(database: AppDatabase): Promise<RuntimeService> {
    const rows = await database.query<{ version: string }>(
      "SELECT version FROM runtimes WHERE state IN ('bundled', 'installed') ORDER BY version DESC",
    );
    return new RuntimeService(rows.map(({ version }) => version));
  }
}
