import type { TextPosition } from './editor';
import { PROJECT_DIRECTORY } from './paths';

export const PROJECT_URI = `file://${PROJECT_DIRECTORY}`;

/** `path` is relative to `rootUri`, which has no trailing slash. */
export function toFileUri(path: string, rootUri: string = PROJECT_URI): string {
  return `${rootUri}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function isPhpPath(path: string): boolean {
  return /\.(php|phtml|inc)$/i.test(path);
}

/** As in LSP: both numbers start at 0, and `character` counts UTF-16 code units. */
export interface SourcePosition {
  line: number;
  character: number;
}

export function toTextPosition({ line, character }: SourcePosition): TextPosition {
  return { line: line + 1, column: character + 1 };
}

export function toSourcePosition({ line, column }: TextPosition): SourcePosition {
  return { line: line - 1, character: column - 1 };
}

export interface SourceRange {
  start: SourcePosition;
  end: SourcePosition;
}

export interface SourceLocation {
  /** Relative to the project root. */
  path: string;
  range: SourceRange;
}

export type ClassKind = 'class' | 'interface' | 'trait' | 'enum';
export type MemberKind = 'method' | 'property' | 'classConstant' | 'enumCase';
export type PhpSymbolKind = ClassKind | MemberKind | 'function' | 'constant' | 'parameter' | 'variable';

export interface SymbolName {
  kind: PhpSymbolKind;
  /** Without a namespace. The name of a variable, parameter or property starts with `$`. */
  name: string;
  /** The qualified name of the class, function or namespace that declares the symbol, or ''. */
  containerName: string;
}

/** Every string is plain text. */
export interface SymbolDescription extends SymbolName {
  signature: string;
  description: string;
  tags: { name: string; subject: string; description: string }[];
  /** Absent for a symbol that is built into PHP. */
  definition?: SourceLocation;
}

export type SymbolMatch = SymbolName & SourceLocation;

export interface OutlineSymbol {
  kind: PhpSymbolKind;
  name: string;
  /** The declared type or return type, or ''. */
  detail: string;
  range: SourceRange;
  selectionRange: SourceRange;
  children: OutlineSymbol[];
}

/** Why a match is not proven to be a use of the symbol. */
export type UnprovenReason =
  | 'unknownType'
  | 'ambiguousType'
  | 'string'
  | 'compact'
  | 'template'
  | 'otherScript'
  | 'configuration'
  | 'unsupportedSyntax'
  | 'dynamicName'
  | 'classNameRead'
  | 'convention'
  | 'hiddenUse'
  | 'fileTooLarge';

export interface Usage extends SourceLocation {
  /** The line, split around the match. A long line is cut on both sides. */
  excerpt: { before: string; match: string; after: string };
  isDeclaration: boolean;
  unprovenReason?: UnprovenReason;
}

export interface RenameEdit extends Usage {
  /** Absent when the match does not spell the name, so that only the user can adapt it. */
  newText?: string;
}

export interface RenamePlan {
  edits: RenameEdit[];
  fileMove?: { path: string; targetPath: string };
}

export type RenameRefusal =
  | { reason: 'noSymbol' | 'unchangedName' }
  | {
      reason:
        | 'invalidName'
        | 'reservedName'
        | 'collision'
        | 'builtIn'
        | 'vendor'
        | 'missingSupertype'
        | 'derivedName';
      name: string;
    }
  | { reason: 'syntaxError'; path: string };

export interface QuickFix {
  title: string;
  /** The names that the fix is about. */
  detail: string;
  edits: { range: SourceRange; newText: string }[];
}

export interface IndexProgress {
  indexedCount: number;
  totalCount: number;
}

export interface DocumentParameters {
  textDocument: { uri: string };
}

export interface PositionParameters extends DocumentParameters {
  position: SourcePosition;
}

/** Extensions of LSP. They return what the app's screens show and the standard results cannot carry. */
export interface LanguageRequests {
  'howdah/describeSymbol': { parameters: PositionParameters; result: SymbolDescription | null };
  'howdah/findUsages': { parameters: PositionParameters; result: Usage[] };
  'howdah/listQuickFixes': { parameters: PositionParameters; result: QuickFix[] };
  'howdah/planRename': {
    parameters: PositionParameters & { newName: string };
    result: RenamePlan | RenameRefusal;
  };
  'howdah/getOutline': { parameters: DocumentParameters; result: OutlineSymbol[] };
  'howdah/searchSymbols': { parameters: { query: string }; result: SymbolMatch[] };
  /** Answers when every file is indexed and the index is stored. */
  'howdah/waitForIndex': { parameters: object; result: IndexProgress };
}

/** The server's notification that carries an `IndexProgress`. */
export const INDEX_PROGRESS_METHOD = 'howdah/indexProgress';
