import NetInfo from "@react-native-community/netinfo";

import { createEmitter } from "../services/createEmitter";
import type { NetworkMonitor } from "../types/backend";

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check calls a third-party address; failed requests tell sync the same thing.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown.
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    emitter.emit(isOnline);
  });
  return { isOnline: () => isOnline, subscribe: emitter.subscribe };
}
