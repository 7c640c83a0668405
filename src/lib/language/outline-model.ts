import { createStore } from 'zustand/vanilla';
import type { TextPosition } from '../../protocol/editor';
import { isPhpPath, type OutlineSymbol, type SourcePosition, toFileUri } from '../../protocol/language';
import { createThrottle } from '../async/throttle';
import { type EditorService, selectActiveTab } from '../editor/editor-service';
import { getDocument } from '../editor/editor-tab';
import type { ServerConnection } from './server-connection';

export interface OutlineRow extends OutlineSymbol {
  isMember: boolean;
}

export type Outline =
  | { status: 'noPhpFile' | 'loading' }
  | { status: 'loaded'; path: string; rows: OutlineRow[] }
  | { status: 'failed'; error: unknown };

const REFRESH_DELAY_MS = 600;

/** The outline of the active file. */
export class OutlineModel {
  readonly store = createStore<{ outline: Outline }>(() => ({ outline: { status: 'loading' } }));

  constructor(
    private readonly editor: EditorService,
    private readonly server: Pick<ServerConnection, 'sendRequest'>,
  ) {}

  /** Keeps the store current while a view shows it. Returns a function that stops it. */
  watchActiveFile(): () => void {
    const throttle = createThrottle(() => void this.refreshOutline(), REFRESH_DELAY_MS);
    let shownPath: string | undefined | null = null;
    const followActiveFile = (): void => {
      if (this.getActivePhpPath() === shownPath) return;
      shownPath = this.getActivePhpPath();
      this.store.setState({ outline: { status: 'loading' } });
      void this.refreshOutline();
    };
    followActiveFile();
    const subscriptions = [
      this.editor.store.subscribe(followActiveFile),
      this.editor.subscribeToBuffers({ onChange: throttle.schedule }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async refreshOutline(): Promise<void> {
    const path = this.getActivePhpPath();
    const outline: Outline =
      path === undefined
        ? { status: 'noPhpFile' }
        : await this.loadOutline(path).catch((error: unknown) => ({ status: 'failed', error }));
    if (path === this.getActivePhpPath()) this.store.setState({ outline });
  }

  private async loadOutline(path: string): Promise<Outline> {
    const symbols = await this.server.sendRequest('howdah/getOutline', {
      textDocument: { uri: toFileUri(path) },
    });
    const rows = symbols.flatMap((symbol) => [
      { ...symbol, isMember: false },
      ...symbol.children.map((member) => ({ ...member, isMember: true })),
    ]);
    return { status: 'loaded', path, rows };
  }

  private getActivePhpPath(): string | undefined {
    const tab = selectActiveTab(this.editor.store.getState());
    return tab && getDocument(tab) && isPhpPath(tab.path) ? tab.path : undefined;
  }
}

/** Returns the index of the innermost row whose declaration holds `cursor`, or -1. */
export function findRowIndexAt(rows: OutlineRow[], cursor: TextPosition): number {
  const compareToCursor = ({ line, character }: SourcePosition): number =>
    line + 1 - cursor.line || character + 1 - cursor.column;
  return rows
    .map(({ range }) => compareToCursor(range.start) <= 0 && compareToCursor(range.end) >= 0)
    .lastIndexOf(true);
}
