import { isolateHistory } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import type { FindCommand, FindMessage, FindResult } from '../../../src/protocol/editor-find';
import { EMPTY_QUERY, type SearchQuery } from '../../../src/protocol/search';
import { compileQuery, type TextMatch } from '../../text-search/find-matches';
import type { FeatureContext, PageFeature } from '../page-feature';
import { matchHighlights, setMatches } from './match-highlights';
import { MatchWorker } from './match-worker';

const SEARCH_DELAY_MS = 60;
/** A search that ends sooner is not reported as running, so that the count does not flicker. */
const SLOW_SEARCH_MS = 400;
const MAX_SELECTION_LENGTH = 200;

export function createFindFeature(context: FeatureContext<FindMessage>): PageFeature<FindCommand> {
  return new FindFeature(context);
}

/** Find and replace in the visible document. Its controls are the app's. */
class FindFeature implements PageFeature<FindCommand> {
  private readonly worker = new MatchWorker();
  private readonly highlightedPaths = new Set<string>();
  private query = EMPTY_QUERY;
  /** Undefined while the matches of the current text are not known. */
  private matches: TextMatch[] | undefined;
  private shouldSelectMatch = false;
  private searchTimer: number | undefined;
  private slowSearchTimer: number | undefined;

  constructor(private readonly context: FeatureContext<FindMessage>) {}

  createExtension(): Extension {
    const documentWatcher = ViewPlugin.define(() => {
      this.scheduleSearch();
      return {
        update: ({ docChanged, selectionSet }: ViewUpdate): void => {
          if (docChanged) this.scheduleSearch();
          else if (selectionSet) this.reportMatches();
        },
      };
    });
    return [matchHighlights, documentWatcher];
  }

  handleCommand(command: FindCommand): void {
    switch (command.type) {
      case 'setQuery':
        return this.startSearch(command.query);
      case 'cancel':
        return this.endSearch('cancelled');
      case 'requestSelection':
        return this.reportSelection();
      case 'selectNext':
        return this.selectMatch(this.findNearestIndex() + (this.findCurrentIndex() === -1 ? 0 : 1));
      case 'selectPrevious':
        return this.selectMatch(this.findNearestIndex() - 1);
      case 'replaceCurrent':
        return this.replaceCurrentMatch();
      case 'replaceAll':
        return this.view.dispatch({ changes: this.matches, annotations: isolateHistory.of('full') });
    }
  }

  private get view(): EditorView {
    return this.context.documents.view;
  }

  private startSearch(query: SearchQuery): void {
    if (query.pattern === '') return this.endSearch('idle');
    try {
      compileQuery(query);
    } catch {
      return this.endSearch('invalid');
    }
    this.query = query;
    this.shouldSelectMatch = true;
    this.scheduleSearch();
  }

  private endSearch(status: 'idle' | 'cancelled' | 'invalid'): void {
    this.query = EMPTY_QUERY;
    this.abandonMatches();
    for (const path of this.highlightedPaths)
      this.context.documents.dispatchTo(path, { effects: setMatches.of([]) });
    this.highlightedPaths.clear();
    this.reportResult({ status });
  }

  private abandonMatches(): void {
    clearTimeout(this.searchTimer);
    clearTimeout(this.slowSearchTimer);
    this.worker.cancelRequest();
    this.matches = undefined;
  }

  private scheduleSearch(): void {
    if (this.query.pattern === '') return;
    this.abandonMatches();
    this.slowSearchTimer = window.setTimeout(
      () => this.reportResult({ status: 'searching' }),
      SLOW_SEARCH_MS,
    );
    this.searchTimer = window.setTimeout(() => {
      const request = { text: this.view.state.doc.toString(), query: this.query };
      this.worker.findMatches(request, (matches) =>
        matches ? this.showMatches(matches) : this.endSearch('cancelled'),
      );
    }, SEARCH_DELAY_MS);
  }

  private showMatches(matches: TextMatch[]): void {
    clearTimeout(this.slowSearchTimer);
    const path = this.context.documents.getVisiblePath();
    if (path === undefined) return;
    this.matches = matches;
    this.highlightedPaths.add(path);
    this.view.dispatch({ effects: setMatches.of(matches) });
    if (this.shouldSelectMatch) this.selectMatch(this.findNearestIndex());
    this.shouldSelectMatch = false;
    this.reportMatches();
  }

  /** Wraps around at both ends. */
  private selectMatch(index: number): void {
    const match = this.matches?.at(index % this.matches.length);
    if (!match) return;
    this.view.dispatch({
      selection: { anchor: match.from, head: match.to },
      effects: EditorView.scrollIntoView(match.to, { y: 'center' }),
    });
  }

  private replaceCurrentMatch(): void {
    const match = this.matches?.[this.findCurrentIndex()];
    if (!match) return this.selectMatch(this.findNearestIndex());
    this.shouldSelectMatch = true;
    this.view.dispatch({
      changes: match,
      selection: { anchor: match.from + match.insert.length },
      annotations: isolateHistory.of('full'),
    });
  }

  /** The first match that starts at or after the selection, or else the first of all. */
  private findNearestIndex(): number {
    const selection = this.view.state.selection.main;
    return Math.max(0, this.matches?.findIndex(({ from }) => from >= selection.from) ?? 0);
  }

  private findCurrentIndex(): number {
    const selection = this.view.state.selection.main;
    return this.matches?.findIndex(({ from, to }) => from === selection.from && to === selection.to) ?? -1;
  }

  private reportMatches(): void {
    if (!this.matches) return;
    this.reportResult({
      status: 'done',
      matchCount: this.matches.length,
      currentIndex: this.findCurrentIndex(),
    });
  }

  private reportSelection(): void {
    const { from, to, empty } = this.view.state.selection.main;
    if (empty || to - from > MAX_SELECTION_LENGTH) return;
    const text = this.view.state.sliceDoc(from, to);
    if (!text.includes('\n')) this.context.sendMessage({ type: 'selection', text });
  }

  private reportResult(result: FindResult): void {
    this.context.sendMessage({ type: 'result', result });
  }
}
