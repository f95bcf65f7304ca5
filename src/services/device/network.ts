import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { logAs } from '@/src/utils/log';

export async function isOffline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected === false || isInternetReachable === false;
}

const connectionOf = ({ type, isConnected, isInternetReachable }: NetworkState) =>
  [type, isConnected, isInternetReachable].join();

/** Android also emits on each change of signal strength, which is passed over. Returns the function that unsubscribes. */
export function onConnectionChange(listener: () => void): () => void {
  let last: string | undefined;
  getNetworkStateAsync().then((state) => (last ??= connectionOf(state)), logAs('Reading the network state'));
  const subscription = addNetworkStateListener((state) => {
    if (connectionOf(state) === last) return;
    last = connectionOf(state);
    listener();
  });
  return () => subscription.remove();
}
