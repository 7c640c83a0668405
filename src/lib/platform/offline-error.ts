import type { Network } from './platform';

export class OfflineError extends Error {
  constructor() {
    super('No network connection');
    this.name = 'OfflineError';
  }
}

export async function assertOnline(network: Pick<Network, 'isOnline'>): Promise<void> {
  if (!(await network.isOnline())) throw new OfflineError();
}
