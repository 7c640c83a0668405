import type { FileMatches } from '../../protocol/search';
import { formatCount } from '../text/format';

/** Returns, for example, "3 matches in 2 files". */
export function summarizeMatches(files: FileMatches[]): string {
  const matchCount = files.reduce((count, { matches }) => count + matches.length, 0);
  return `${matchCount} ${matchCount === 1 ? 'match' : 'matches'} in ${formatCount(files.length, 'file')}`;
}
