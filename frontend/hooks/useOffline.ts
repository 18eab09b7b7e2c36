import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// Left alone, netinfo would probe a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The first state is unknown, and only an explicit "not connected" is offline. */
export function useOffline(): boolean {
  return useNetInfo().isConnected === false;
}
