import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(isConnected)` when the device joins or leaves a network. Returns the way to stop. */
export function watchConnection(serverAddress, listener) {
  // Unless told otherwise, netinfo probes a third party's address. Sync's own requests are the probe here.
  NetInfo.configure({ reachabilityUrl: `${serverAddress}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
