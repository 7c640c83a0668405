/** Both start at 1. */
export interface TextPosition {
  line: number;
  column: number;
}

export type LineSeparator = '\n' | '\r\n';

export interface EditorAppearance {
  isDark: boolean;
  /** Theme tokens, which the page exposes as CSS variables of the same names. */
  colors: Record<string, string>;
  fontSize: number;
  tabWidth: number;
}

export interface DocumentContent {
  text: string;
  lineSeparator: LineSeparator;
  isReadOnly: boolean;
  cursor: TextPosition;
}

export type EditorAction = 'undo' | 'redo';

/** From the app to the editor page. Paths are relative to the project root. */
export type EditorCommand =
  | { type: 'setAppearance'; appearance: EditorAppearance }
  | { type: 'openDocument'; path: string; content: DocumentContent }
  | { type: 'showDocument'; path: string }
  | { type: 'closeDocument'; path: string }
  | { type: 'revealPosition'; position: TextPosition }
  | { type: 'runAction'; action: EditorAction };

export interface DocumentUpdate {
  path: string;
  /** The JSON form of a CodeMirror `ChangeSet`. Absent when only the selection moved. */
  changes?: unknown;
  cursor: TextPosition;
  canUndo: boolean;
  canRedo: boolean;
}

export type EditorMessage = { type: 'ready' } | { type: 'update'; update: DocumentUpdate };
