import { createStore } from 'zustand/vanilla';
import type { FindAction, FindCommand, FindResult } from '../../protocol/editor-find';
import { EMPTY_QUERY, type SearchQuery } from '../../protocol/search';
import type { EditorPage } from './editor-page';

interface FindState {
  isOpen: boolean;
  /** Increases with each request to find, which also focuses the field of a bar that is already open. */
  openCount: number;
  query: SearchQuery;
  result: FindResult;
}

/** Find and replace in the visible file. The page does the matching. */
export class FindInFile {
  readonly store = createStore<FindState>(() => ({
    isOpen: false,
    openCount: 0,
    query: EMPTY_QUERY,
    result: { status: 'idle' },
  }));
  private readonly sendCommand: (command: FindCommand) => void;

  constructor(page: EditorPage) {
    this.sendCommand = page.connectFeature('find', {
      onPageLoad: () => this.sendQuery(),
      onMessage: (message) => {
        if (message.type === 'result') this.store.setState({ result: message.result });
        else if (!this.store.getState().query.isRegex) this.updateQuery({ pattern: message.text });
      },
    });
  }

  /** The selected text becomes the pattern. */
  open(): void {
    this.store.setState(({ openCount }) => ({ isOpen: true, openCount: openCount + 1 }));
    this.sendCommand({ type: 'requestSelection' });
    this.sendQuery();
  }

  close(): void {
    this.store.setState({ isOpen: false });
    this.sendQuery();
  }

  updateQuery(changes: Partial<SearchQuery>): void {
    this.store.setState(({ query }) => ({ query: { ...query, ...changes } }));
    this.sendQuery();
  }

  runAction(action: FindAction): void {
    if (this.store.getState().result.status === 'cancelled') this.sendQuery();
    else this.sendCommand({ type: action });
  }

  private sendQuery(): void {
    const { isOpen, query } = this.store.getState();
    this.sendCommand({ type: 'setQuery', query: isOpen ? query : EMPTY_QUERY });
  }
}
