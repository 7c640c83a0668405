import { getNetworkStateAsync } from 'expo-network';
import { fetch } from 'expo/fetch';
import { adaptFetch } from '../lib/platform/fetch-adapter';
import type { Network } from '../lib/platform/platform';

export function createNativeNetwork(): Network {
  return {
    // Not `isInternetReachable`: a Git or database host may be on a local network without internet access.
    isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
    fetch: adaptFetch(fetch),
  };
}
