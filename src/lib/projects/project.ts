export type ProjectSource = 'new' | 'folder' | 'zip' | 'clone' | 'demo';

export interface Project {
  id: string;
  /** Any text. It is never part of a path. */
  name: string;
  /** The project's volume in the `FileStore`. */
  rootPath: string;
  source: ProjectSource;
  /** The version that runs. It is the default one while the chosen one is `missingRuntimeVersion`. */
  runtimeVersion: string;
  missingRuntimeVersion?: string;
  isIntlEnabled: boolean;
  /** Lines in php.ini syntax. */
  iniOverrides: string;
  createdAt: number;
  lastOpenedAt: number;
  isDemo: boolean;
}

export type ProjectChanges = Partial<
  Pick<Project, 'name' | 'runtimeVersion' | 'isIntlEnabled' | 'iniOverrides' | 'lastOpenedAt'>
>;
