import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const reachesInternet = ({ isConnected, isInternetReachable }: NetworkState) =>
  isConnected === true && isInternetReachable !== false;

export async function isOnline(): Promise<boolean> {
  return reachesInternet(await getNetworkStateAsync());
}

/** Reports each change until the returned function is called. */
export function watchOnline(onChange: (online: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => onChange(reachesInternet(state)));
  return () => subscription.remove();
}
