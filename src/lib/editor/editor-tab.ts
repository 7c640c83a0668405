import type { TextPosition } from '../../protocol/editor';
import type { TextDocument } from './text-document';

export type TabContent =
  /** A restored tab is read when it is first shown. */
  | { status: 'unloaded' }
  | { status: 'loading' }
  | { status: 'loaded'; document: TextDocument }
  | { status: 'failed'; error: unknown };

export interface EditorTab {
  id: string;
  /** Relative to the project root. */
  path: string;
  content: TabContent;
  cursor: TextPosition;
  isDirty: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

export function createTab(
  id: string,
  path: string,
  cursor: TextPosition = { line: 1, column: 1 },
): EditorTab {
  return {
    id,
    path,
    cursor,
    content: { status: 'unloaded' },
    isDirty: false,
    canUndo: false,
    canRedo: false,
  };
}

export function getDocument(tab: EditorTab | undefined): TextDocument | undefined {
  return tab?.content.status === 'loaded' ? tab.content.document : undefined;
}
