import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppDatabase } from '../database/app-database';

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 28;
export const TAB_WIDTHS = [2, 4, 8] as const;

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  fontSize: number;
  tabWidth: (typeof TAB_WIDTHS)[number];
  wrapsLines: boolean;
  defaultRuntime: string;
}

export class SettingsService {
  readonly store: StoreApi<Settings>;

  private constructor(
    private readonly database: AppDatabase,
    settings: Settings,
  ) {
    this.store = createStore(() => settings);
  }

  static async load(database: AppDatabase): Promise<SettingsService> {
    return new SettingsService(database, await selectSettings(database));
  }

  /** Takes effect at once, and is undone when it cannot be stored. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    this.store.setState(changes);
    const { theme, fontSize, tabWidth, wrapsLines, defaultRuntime } = this.store.getState();
    try {
      await this.database.execute({
        sql: 'UPDATE settings SET theme = ?, fontSize = ?, tabWidth = ?, wrapsLines = ?, defaultRuntime = ?',
        parameters: [theme, fontSize, tabWidth, Number(wrapsLines), defaultRuntime],
      });
    } catch (error) {
      this.store.setState(await selectSettings(this.database));
      throw error;
    }
  }
}

async function selectSettings(database: AppDatabase): Promise<Settings> {
  const [settings] = await database.query<Settings>(
    'SELECT theme, fontSize, tabWidth, wrapsLines, defaultRuntime FROM settings',
  );
  if (!settings) throw new Error('The settings table has no row');
  return { ...settings, wrapsLines: Boolean(settings.wrapsLines) };
}
