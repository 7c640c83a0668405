// Where other features take over opening or running a file.
import type { Services } from '../../../lib/services';
import type { Workspace } from '../../../lib/workspace/workspace';
import { openSqliteFile } from '../../databases/show-database';
import { runTestFile } from '../../quality/run-test-file';
import { offerPreview } from '../../server/open-preview';

export interface FileRequest {
  services: Services;
  workspace: Workspace;
  /** Relative to the project root. */
  path: string;
  isTablet: boolean;
}

/** Returns true when it has dealt with the request, so that the Editor does nothing more. */
export type FileHandler = (request: FileRequest) => boolean | Promise<boolean>;

/** Asked in order when the user picks a file in the tree or in "Go to file". */
export const OPEN_HANDLERS: FileHandler[] = [openSqliteFile];

/** Asked in order when the user presses Run, before anything is saved. */
export const RUN_HANDLERS: FileHandler[] = [runTestFile, offerPreview];
