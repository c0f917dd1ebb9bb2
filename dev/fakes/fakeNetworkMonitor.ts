import { createEmitter } from "../../src/services/createEmitter";
import type { NetworkMonitor } from "../../src/types/backend";

export type FakeNetworkMonitor = NetworkMonitor & { setOnline(isOnline: boolean): void };

export function createFakeNetworkMonitor(isInitiallyOnline = true): FakeNetworkMonitor {
  const emitter = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe: emitter.subscribe,
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
