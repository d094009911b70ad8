import { addEventListener, configure } from '@react-native-community/netinfo';

export function observeNetwork(onChange: (isConnected: boolean) => void): () => void {
  // NetInfo's own reachability check calls a Google host; the app probes its own server instead.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
