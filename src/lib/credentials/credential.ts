import type { SshPublicKey } from '../../protocol/ssh';

interface StoredCredential {
  id: string;
  label: string;
  /** The key of the secret in secure storage. */
  secretRef: string;
}

export interface HttpsToken extends StoredCredential {
  kind: 'httpsToken';
  /** The only host that receives the token, as `URL.host` gives it. */
  host: string;
  /** May be empty. */
  username: string;
}

export interface SshKey extends StoredCredential, SshPublicKey {
  kind: 'sshKey';
}

export type Credential = HttpsToken | SshKey;
export type CredentialKind = Credential['kind'];

/** Returns "ed25519", "rsa" or "ecdsa". */
export function getKeyType({ publicKey }: SshPublicKey): string {
  return /^(?:ssh-)?(\w+)/.exec(publicKey)?.[1] ?? '';
}

/** Returns the line that a server's `authorized_keys` or a Git host's settings take. */
export function formatAuthorizedKey({ publicKey, label }: SshKey): string {
  return `${publicKey} ${label.replace(/\s+/g, ' ')}`;
}

/** Returns what tells `credential` apart from others of its kind, besides its label. */
export function getCredentialDetail(credential: Credential): string {
  return credential.kind === 'sshKey' ? getKeyType(credential) : credential.host;
}
