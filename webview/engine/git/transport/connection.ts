import { GitError } from '../../../../src/protocol/git-error';
import type { RemoteLocation } from '../../../../src/protocol/git-names';
import type { GitEnvironment } from '../environment';
import { isOid, ZERO_OID } from '../storage/git-object';
import { openHttpTransport } from './http-transport';
import { PacketReader } from './packets';
import { openSshTransport } from './ssh-transport';
import type { GitServiceName, Transport } from './transport';

export interface Advertisement {
  /** The id of each ref of the remote, by its full name. */
  refs: Map<string, string>;
  capabilities: string[];
}

export interface Connection extends Advertisement {
  /** May be called once. Resolves to the reader of the response. */
  sendRequest: (bodyParts: Iterable<Uint8Array>) => Promise<PacketReader>;
}

export async function withConnection<Result>(
  environment: GitEnvironment,
  location: RemoteLocation,
  service: GitServiceName,
  runExchange: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const { app } = environment;
  await app.assertOnline();
  environment.reportProgress({ phase: 'connecting', completedCount: 0 });
  let transport: Transport | undefined;
  try {
    transport = await (location.protocol === 'ssh'
      ? openSshTransport(environment, location, service)
      : openHttpTransport(app, location.url, service));
    const { readChunk, sendRequest } = transport;
    return await runExchange({
      ...(await readAdvertisement(new PacketReader(readChunk))),
      sendRequest: (bodyParts) => sendRequest(bodyParts).then(() => new PacketReader(readChunk)),
    });
  } catch (error) {
    // A network that has gone away meanwhile explains the failure better than the transport's error does.
    await app.assertOnline();
    throw error;
  } finally {
    transport?.close?.();
  }
}

/** Returns those of `names` that the server offers, as the first line of a request lists them. */
export function selectCapabilities({ capabilities }: Advertisement, names: string[]): string {
  return names.filter((name) => capabilities.includes(name)).join(' ');
}

async function readAdvertisement(reader: PacketReader): Promise<Advertisement> {
  let lines = await reader.readLines();
  // Over HTTP, a section that names the service comes first.
  if (lines[0]?.startsWith('# service=')) lines = await reader.readLines();

  const refs = new Map<string, string>();
  for (const line of lines.filter((text) => !/^(shallow|version) /.test(text))) {
    const [oid = '', ref = ''] = line.split(/[ \0]/);
    if (!isOid(oid))
      throw new GitError('This repository does not use SHA-1, the only format that Howdah reads.');
    if (oid !== ZERO_OID) refs.set(ref, oid);
  }
  return { refs, capabilities: lines[0]?.split('\0')[1]?.split(' ') ?? [] };
}
