let online = true;
const listeners = new Set();
const state = () => ({ isConnected: online, isInternetReachable: online });

export function setOnline(value: boolean) {
  online = value;
  listeners.forEach((listener) => listener(state()));
}

export const getNetworkStateAsync = async () => state();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function resetStandIn() {
  online = true;
}
