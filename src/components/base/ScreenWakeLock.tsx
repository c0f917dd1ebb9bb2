import { useKeepAwake } from "expo-keep-awake";

/** Keeps the display on while mounted, for work that stops when the device locks. */
export function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
