export class ServerRunningError extends Error {
  constructor(readonly port: number) {
    super(`The project already has a server on port ${port}`);
    this.name = 'ServerRunningError';
  }
}

export class InvalidServerAddressError extends Error {
  constructor(readonly address: string) {
    super(`Invalid server address: ${address}`);
    this.name = 'InvalidServerAddressError';
  }
}

export class RequestTimeoutError extends Error {
  constructor(readonly timeoutMs: number) {
    super(`The request produced no output for ${timeoutMs} ms`);
    this.name = 'RequestTimeoutError';
  }
}
