import type { Workspace } from '../../lib/workspace/workspace';
import type { FilePanelController } from '../files/use-file-panel';

export interface EditorPartProps {
  workspace: Workspace;
  filePanel: FilePanelController;
}
