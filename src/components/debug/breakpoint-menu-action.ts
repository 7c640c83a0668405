import { isPhpFile } from '../../lib/editor/editor-actions';
import type { EditorMenuAction } from '../editor/slots/actions';

/** A screen reader cannot tap the gutter, so this is also its way to set a breakpoint. */
export const BREAKPOINT_MENU_ACTION: EditorMenuAction = {
  label: 'Breakpoint on this line',
  icon: 'crosshair',
  isAvailable: (_, path) => isPhpFile(path),
  run: ({ debug, editor }, path) =>
    debug.editBreakpoint({ path, line: editor.findTab(path)?.cursor.line ?? 1 }),
};
