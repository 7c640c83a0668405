import type { SearchQuery } from './search';

export const MAX_FILE_MATCH_COUNT = 20_000;

export type FindAction = 'selectNext' | 'selectPrevious' | 'replaceCurrent' | 'replaceAll' | 'cancel';

export type FindCommand =
  /** An empty pattern ends the search. */
  { type: 'setQuery'; query: SearchQuery } | { type: 'requestSelection' } | { type: FindAction };

export type FindResult =
  | { status: 'idle' | 'searching' | 'cancelled' | 'invalid' }
  /** A `matchCount` above `MAX_FILE_MATCH_COUNT` means that the search stopped there. `currentIndex` may be -1. */
  | { status: 'done'; matchCount: number; currentIndex: number };

export type FindMessage = { type: 'result'; result: FindResult } | { type: 'selection'; text: string };
