import { toVolumePath } from '../../protocol/paths';
import type { EditorService } from '../editor/editor-service';
import type { Volume } from '../files/volume';

const ENTRY_FILE_PATHS = ['index.php', 'public/index.php'];

/** Gives a project without open tabs its first one. */
export async function openEntryFile(volume: Volume, editor: EditorService): Promise<void> {
  for (const path of ENTRY_FILE_PATHS) {
    if (await volume.getStatus(toVolumePath(path))) return editor.openFile(path);
  }
}
