import { createStore } from 'zustand/vanilla';
import { isWithin, toVolumePath } from '../../protocol/paths';
import { createThrottle } from '../async/throttle';
import { type AppDatabase, createInsertStatement } from '../database/app-database';
import { ignoreFullDisk } from '../errors/full-disk';
import type { Volume } from '../files/volume';
import { BIN_DIRECTORY, getBinaryPath, type QualityTool } from './quality-tool';
import { QUALITY_TOOLS } from './quality-tools';

const BIN_PATH = toVolumePath(BIN_DIRECTORY);
const REFRESH_DELAY_MS = 200;

/** Knows which tools have their binary in the project's vendor/bin. */
export class ToolDetector {
  readonly store = createStore<{ availableTools: QualityTool[] }>(() => ({ availableTools: [] }));

  constructor(
    private readonly projectId: string,
    private readonly volume: Volume,
    private readonly database: AppDatabase,
  ) {}

  /** Returns a function that stops watching. */
  watchVolume(reportError: (error: unknown) => void): () => void {
    const throttle = createThrottle(() => void this.detectTools().catch(reportError), REFRESH_DELAY_MS);
    return this.volume.subscribe((records) => {
      if (records.some(({ path }) => isWithin(path, BIN_PATH) || isWithin(BIN_PATH, path)))
        throttle.schedule();
    });
  }

  async detectTools(): Promise<void> {
    const { projectId } = this;
    const availableTools: QualityTool[] = [];
    for (const tool of QUALITY_TOOLS) {
      const status = await this.volume.getStatus(toVolumePath(getBinaryPath(tool.binaryName)));
      if (status && status.type !== 'directory') availableTools.push(tool);
    }
    this.store.setState({ availableTools });

    const rows = QUALITY_TOOLS.map((tool) => {
      const available = availableTools.includes(tool);
      return {
        projectId,
        tool: tool.id,
        available,
        binPath: available ? getBinaryPath(tool.binaryName) : null,
      };
    });
    await this.database
      .execute(
        { sql: "DELETE FROM toolStatuses WHERE projectId = ? AND tool != 'xdebug'", parameters: [projectId] },
        createInsertStatement('toolStatuses', ['projectId', 'tool', 'available', 'binPath'], rows),
      )
      .catch(ignoreFullDisk);
  }
}
