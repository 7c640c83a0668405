/** Replaces what the document at `path` knows of the repository. */
export interface GitEditorCommand {
  path: string;
  /** The text that the change marks compare the document with. Null shows no marks. */
  committedText: string | null;
  /** Whether the document offers a choice for each conflict block. */
  isConflicted: boolean;
}
