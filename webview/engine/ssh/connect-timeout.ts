export const CONNECT_TIMEOUT_MS = 15_000;

/** Limits a step of a handshake, for a server that accepts the connection and then does not answer. */
export function withConnectTimeout<Result>(step: Promise<Result>, host: string): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Connection to ${host} timed out`)), CONNECT_TIMEOUT_MS);
    void step.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
