import { useNetworkState } from 'expo-network';

/** Asks the system, and contacts no one. Not yet known counts as online. */
export function useOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
