import type { TextPosition } from '../../protocol/editor';
import type { TabContent } from './tab-content';
import type { TextDocument } from './text-document';
import type { Encoding } from './text-encoding';

/** What something else did to the file while its buffer had unsaved changes. */
export type DiskConflict = 'changed' | 'deleted';

export interface EditorTab {
  id: string;
  /** Relative to the project root. */
  path: string;
  content: TabContent;
  chosenEncoding?: Encoding;
  cursor: TextPosition;
  isDirty: boolean;
  conflict?: DiskConflict;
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

export function getDocument(tab: Pick<EditorTab, 'content'> | undefined): TextDocument | undefined {
  return tab?.content.status === 'loaded' ? tab.content.document : undefined;
}
