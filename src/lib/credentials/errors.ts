/** The user did not accept the key that `host` presented on first contact. */
export class HostKeyRejectedError extends Error {
  constructor(readonly host: string) {
    super(`The host key of ${host} was not accepted`);
    this.name = 'HostKeyRejectedError';
  }
}

export class HostKeyChangedError extends Error {
  constructor(readonly host: string) {
    super(`The host key of ${host} differs from the stored one`);
    this.name = 'HostKeyChangedError';
  }
}
