import { redo, undo } from '@codemirror/commands';
import type { Command, EditorView } from '@codemirror/view';
import type { EditorAction } from '../../src/protocol/editor';

const COMMAND_BY_ACTION: Record<EditorAction, Command> = { undo, redo };

export function runAction(view: EditorView, action: EditorAction): void {
  COMMAND_BY_ACTION[action](view);
}
