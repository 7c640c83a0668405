export interface SshEndpoint {
  host: string;
  port: number;
}

export interface SshTarget extends SshEndpoint {
  username: string;
}

export const DEFAULT_SSH_PORT = 22;

export interface SshPublicKey {
  /** The algorithm name and the base64 key, as in `authorized_keys`. */
  publicKey: string;
  /** As `ssh-keygen -l` prints it: "SHA256:…". */
  fingerprint: string;
}

export interface SshKeyPair extends SshPublicKey {
  /** Unencrypted PEM text. */
  privateKey: string;
}

/** What a program that calls `connectSsh` needs from the app. */
export interface SshAppFunctions {
  /** Rejects unless the user trusts `hostKey` for `endpoint`. */
  verifyHostKey: (endpoint: SshEndpoint, hostKey: SshPublicKey) => Promise<void>;
  /** Resolves to undefined when the operation has no SSH key. */
  getPrivateKey: () => Promise<string | undefined>;
}

/** The `ssh-client` program answers these calls. */
export interface SshTunnelFunctions {
  /** Once it resolves, the program's standard input and output are a TCP connection to `destination`. */
  openTunnel: (target: SshTarget, destination: SshEndpoint) => Promise<void>;
}

/** The `ssh-client` program answers these calls too. */
export interface SshKeyFunctions {
  generateKey(): Promise<SshKeyPair>;
  /** Rejects with a `KeyImportError`. */
  importKey(pemText: string, passphrase: string): Promise<SshKeyPair>;
}

export type KeyImportFailure =
  'notPrivateKey' | 'passphraseRequired' | 'wrongPassphrase' | 'unsupportedCipher' | 'unreadableKey';

export class KeyImportError extends Error {
  constructor(
    readonly failure: KeyImportFailure,
    options?: ErrorOptions,
  ) {
    super(`The private key cannot be imported: ${failure}`, options);
    this.name = 'KeyImportError';
  }
}

/** `host` refused the credential, or needs one. HTTPS operations throw it too. */
export class AuthenticationError extends Error {
  constructor(readonly host: string) {
    super(`Authentication to ${host} failed`);
    this.name = 'AuthenticationError';
  }
}

// An error that has passed between a program and the app keeps its name and fields, but not its class.

export function isKeyImportError(error: unknown): error is KeyImportError {
  return error instanceof Error && error.name === 'KeyImportError';
}

export function isAuthenticationError(error: unknown): error is AuthenticationError {
  return error instanceof Error && error.name === 'AuthenticationError';
}
