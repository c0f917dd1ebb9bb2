import { attempt } from "es-toolkit";
import { Paths } from "expo-file-system";

// The loaded fonts and Sentry's queue are in use, and hold no user content.
const RETAINED_NAME_PATTERN = /^ExponentAsset-|sentry/i;

export function clearCacheDirectory(): void {
  for (const entry of Paths.cache.list()) {
    // iOS refuses to delete the entries that the system owns.
    if (!RETAINED_NAME_PATTERN.test(entry.name)) attempt(() => entry.delete());
  }
}
