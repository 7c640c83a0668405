import { ChangeSet, type Text } from '@codemirror/state';
import { createStore } from 'zustand/vanilla';
import type { LanguageAction } from '../../protocol/editor-language';
import {
  type PositionParameters,
  type QuickFix,
  type SourcePosition,
  type SymbolDescription,
  type SymbolName,
  toFileUri,
  toSourcePosition,
  type Usage,
} from '../../protocol/language';
import { selectActiveTab } from '../editor/editor-service';
import { getDocument } from '../editor/editor-tab';
import { EditRefusedError } from '../editor/errors';
import { applyWorkspaceEdit, type WorkspaceEdit } from '../editor/workspace-edit';
import { JumpHistory } from './jump-history';
import { OutlineModel } from './outline-model';
import { RenameSession } from './rename-session';
import { ServerConnection, type ServerDependencies } from './server-connection';

/** The caret at the time when the user asked about it. */
export interface CaretSnapshot {
  path: string;
  text: Text;
  parameters: PositionParameters;
}

export interface LanguageSheet {
  type: 'symbol' | 'usages' | 'outline';
  caret: CaretSnapshot;
}

interface IntelligenceState {
  sheet?: LanguageSheet;
  renameSession?: RenameSession;
  /** Present while the last rename can be undone. */
  undoLastRename?: () => Promise<void>;
  /** Whether the user has neither typed nor jumped since that rename. */
  isRenameLatestStep?: boolean;
}

/** Navigation and refactoring in the open project. */
export class CodeIntelligence {
  readonly store = createStore<IntelligenceState>(() => ({}));
  readonly server: ServerConnection;
  readonly jumps: JumpHistory;
  readonly outline: OutlineModel;
  private actionListener: ((action: LanguageAction) => void) | undefined;

  constructor(private readonly dependencies: ServerDependencies) {
    this.server = new ServerConnection(dependencies, (action) => this.actionListener?.(action));
    this.jumps = new JumpHistory(dependencies.editor);
    this.outline = new OutlineModel(dependencies.editor, this.server);
  }

  /** Returns a function that stops it. */
  watchProject(): () => void {
    const noteStep = (): void => {
      if (this.store.getState().isRenameLatestStep) this.store.setState({ isRenameLatestStep: false });
    };
    const subscriptions = [
      this.server.watchVolume(),
      this.jumps.watchRenames(),
      this.dependencies.editor.subscribeToBuffers({ onChange: noteStep }),
      this.jumps.store.subscribe(noteStep),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** `listener` receives what the user asks for inside the editor page. */
  setActionListener(listener: (action: LanguageAction) => void): void {
    this.actionListener = listener;
  }

  getCaret(): CaretSnapshot | undefined {
    const tab = selectActiveTab(this.dependencies.editor.store.getState());
    const text = getDocument(tab)?.text;
    if (!tab || !text) return undefined;
    return {
      path: tab.path,
      text,
      parameters: { textDocument: { uri: toFileUri(tab.path) }, position: toSourcePosition(tab.cursor) },
    };
  }

  async describeSymbol(
    caret: CaretSnapshot | undefined = this.getCaret(),
  ): Promise<SymbolDescription | null> {
    return caret ? this.server.sendRequest('howdah/describeSymbol', caret.parameters) : null;
  }

  async findUsages(caret: CaretSnapshot): Promise<Usage[]> {
    const usages = await this.server.sendRequest('howdah/findUsages', caret.parameters);
    return usages.filter(({ isDeclaration }) => !isDeclaration);
  }

  showSheet(type: LanguageSheet['type']): void {
    const caret = this.getCaret();
    this.store.setState({ sheet: caret && { type, caret } });
  }

  /** Does nothing when another sheet has replaced it, since a sheet reports its closing late. */
  closeSheet(sheet: LanguageSheet): void {
    if (this.store.getState().sheet === sheet) this.store.setState({ sheet: undefined });
  }

  /** Changes the buffer without saving it, so the editor's Undo reverts the fix. */
  applyQuickFix({ path, text }: CaretSnapshot, { edits }: QuickFix): void {
    const { editor } = this.dependencies;
    if (getDocument(editor.findTab(path))?.text !== text) throw new EditRefusedError('staleText', path);
    const toOffset = ({ line, character }: SourcePosition): number => text.line(line + 1).from + character;
    const changes = edits.map(({ range, newText }) => ({
      from: toOffset(range.start),
      to: toOffset(range.end),
      insert: newText,
    }));
    editor.replaceBufferText(path, ChangeSet.of(changes, text.length).apply(text));
  }

  startRename(caret: CaretSnapshot, symbol: SymbolName): void {
    const applyEdit = async (edit: WorkspaceEdit): Promise<void> => {
      const undoLastRename = await applyWorkspaceEdit(this.dependencies, edit);
      this.store.setState({ undoLastRename, isRenameLatestStep: true });
    };
    const renameSession = new RenameSession({ server: this.server, applyEdit }, symbol, caret.parameters);
    void renameSession.setNewName(symbol.name.replace('$', ''));
    this.store.setState({ sheet: undefined, renameSession });
  }

  /** Rejects, and changes nothing, when a file of the rename has been edited since. */
  async undoRename(): Promise<void> {
    await this.store.getState().undoLastRename?.();
    this.store.setState({ undoLastRename: undefined, isRenameLatestStep: false });
  }
}
