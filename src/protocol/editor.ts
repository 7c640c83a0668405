import type { FeatureName } from './editor-features';

/** Both start at 1. `column` counts UTF-16 code units, and does not count a byte order mark. */
export interface TextPosition {
  line: number;
  column: number;
}

/** Replaces `oldText`, which must be at `start`. Both texts use "\n" for a line break, whatever the file uses. */
export interface TextEdit {
  start: TextPosition;
  oldText: string;
  newText: string;
}

/** A larger file opens read-only, and is not searched. */
export const MAX_EDITABLE_BYTES = 5 * 1024 * 1024;

export const LINE_BREAK_PATTERN = /\r\n?|\n/g;

export interface EditorAppearance {
  isDark: boolean;
  /** Theme tokens, which the page exposes as CSS variables of the same names. */
  colors: Record<string, string>;
  fontSize: number;
  tabWidth: number;
  wrapsLines: boolean;
}

export interface DocumentContent {
  /** Relative to the project root. It selects the language. */
  path: string;
  text: string;
  isReadOnly: boolean;
  cursor: TextPosition;
  /** Present for a stand-alone input, which has no gutters and no features. */
  input?: { accessibilityLabel: string; placeholder: string };
}

/** How many changes each side has made to a document. It reveals two changes that crossed on the bridge. */
export interface Revision {
  appChangeCount: number;
  pageChangeCount: number;
}

/** The JSON form of a CodeMirror `ChangeSet`. */
export type SerializedChanges = unknown;

export type EditorAction =
  | 'undo'
  | 'redo'
  | 'toggleComment'
  | 'duplicateLine'
  | 'deleteLine'
  | 'moveLineUp'
  | 'moveLineDown'
  | 'indent'
  | 'outdent'
  | 'toggleAllFolds'
  | 'focus'
  | 'blur';

/** From the app to the editor page. A document keeps its `id` when its file is renamed. */
export type EditorCommand =
  | { type: 'setAppearance'; appearance: EditorAppearance }
  | { type: 'openDocument'; id: string; content: DocumentContent }
  | { type: 'showDocument'; id: string }
  | { type: 'renameDocument'; id: string; path: string }
  | { type: 'changeDocument'; id: string; changes: SerializedChanges; revision: Revision }
  | { type: 'closeDocument'; id: string }
  | { type: 'revealPosition'; position: TextPosition; shouldFocus: boolean }
  | { type: 'runAction'; action: EditorAction }
  | { type: 'feature'; name: FeatureName; command: unknown };

export interface DocumentUpdate {
  id: string;
  revision: Revision;
  /** Absent when only the selection moved. */
  changes?: SerializedChanges;
  /** The page's whole text. Present when it rejected a change of the app that crossed one of the user's. */
  divergedText?: string;
  cursor: TextPosition;
  canUndo: boolean;
  canRedo: boolean;
}

export type EditorMessage =
  | { type: 'ready' }
  | { type: 'update'; update: DocumentUpdate }
  | { type: 'feature'; name: FeatureName; message: unknown };
