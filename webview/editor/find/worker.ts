// Finds the matches in one document. A regular expression can run without end, and only a worker can be stopped.
import { MAX_FILE_MATCH_COUNT } from '../../../src/protocol/editor-find';
import { compileQuery, findMatches } from '../../text-search/find-matches';
import type { MatchRequest } from './match-worker';

self.onmessage = ({ data: { text, query } }: MessageEvent<MatchRequest>): void => {
  self.postMessage(findMatches(text, compileQuery(query), query, MAX_FILE_MATCH_COUNT + 1));
};
