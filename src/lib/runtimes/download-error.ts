export type DownloadFault =
  | 'noManifestUrl'
  | 'insecureUrl'
  | 'unreachable'
  | 'refused'
  | 'interrupted'
  | 'invalidManifest'
  | 'notOffered'
  | 'mismatch';

export class DownloadError extends Error {
  constructor(
    readonly fault: DownloadFault,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`Download failed (${fault}): ${detail}`, options);
    this.name = 'DownloadError';
  }
}

const FAULT_MESSAGES: Record<DownloadFault, string> = {
  noManifestUrl: 'This build of Howdah has no download address',
  insecureUrl: 'The download address is not HTTPS',
  unreachable: 'The download server did not answer',
  refused: 'The download server refused',
  interrupted: 'Download was interrupted',
  invalidManifest: 'The list of downloads is unreadable',
  notOffered: 'The download server does not offer it',
  mismatch: 'Download was damaged',
};

export function describeDownloadError({ fault }: DownloadError): string {
  return FAULT_MESSAGES[fault];
}
