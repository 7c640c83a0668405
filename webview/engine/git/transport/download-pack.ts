import { GitError } from '../../../../src/protocol/git-error';
import type { GitEnvironment } from '../environment';
import { BlockBuffer } from '../storage/block-buffer';
import { type Connection, selectCapabilities } from './connection';
import { encodePackets } from './packets';

/** A pack stays in memory until its files are checked out. */
const MAX_PACK_MEGABYTES = 200;

interface PackRequest {
  requestedOids: string[];
  /** Commits whose history the repository has. */
  presentOids: string[];
  shallowOids: string[];
  depth?: number;
}

export interface DownloadedPack {
  pack: BlockBuffer;
  /** The commits whose parents are now left out, and those whose parents no longer are. */
  shallowOids: string[];
  unshallowOids: string[];
}

/** Asks for the objects in a single round, as gitprotocol-pack describes. */
export async function downloadPack(
  connection: Connection,
  { requestedOids, presentOids, shallowOids, depth }: PackRequest,
  reportProgress: GitEnvironment['reportProgress'],
): Promise<DownloadedPack> {
  const capabilities = selectCapabilities(connection, [
    'multi_ack_detailed',
    'side-band-64k',
    'ofs-delta',
    'no-progress',
  ]);
  const reader = await connection.sendRequest([
    encodePackets([
      ...requestedOids.map((oid, index) => (index === 0 ? `want ${oid} ${capabilities}` : `want ${oid}`)),
      ...shallowOids.map((oid) => `shallow ${oid}`),
      ...(depth === undefined ? [] : [`deepen ${depth}`]),
      null,
      ...presentOids.map((oid) => `have ${oid}`),
      'done',
    ]),
  ]);
  const shallowLines = depth === undefined ? [] : await reader.readLines();
  const selectOids = (prefix: string): string[] =>
    shallowLines.filter((line) => line.startsWith(prefix)).map((line) => line.slice(prefix.length));

  const pack = new BlockBuffer();
  await reader.readSideBand((data) => {
    pack.appendBytes(data);
    if (pack.length > MAX_PACK_MEGABYTES * 1024 * 1024)
      throw new GitError(`This download is over the limit of ${MAX_PACK_MEGABYTES} MB.`, 'packTooLarge');
    reportProgress({ phase: 'receiving', completedCount: pack.length });
  });
  return {
    pack,
    shallowOids: selectOids('shallow '),
    unshallowOids: selectOids('unshallow '),
  };
}
