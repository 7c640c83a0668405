export type ProjectSource = 'new' | 'folder' | 'zip' | 'clone' | 'demo';

export interface Project {
  id: string;
  /** Any text. It is never part of a path. */
  name: string;
  /** The project's volume in the `FileStore`. */
  rootPath: string;
  source: ProjectSource;
  runtimeVersion: string;
  createdAt: number;
  lastOpenedAt: number;
  isDemo: boolean;
}
