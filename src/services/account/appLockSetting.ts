import type { KeyValueStore } from "../../types/storage";
import { buildUserPath } from "../userStorage";

const SETTING_NAME = "isAppLockEnabled";

export async function readAppLockSetting(store: KeyValueStore, userId: string): Promise<boolean> {
  return (await store.getItem(buildUserPath(userId, SETTING_NAME))) === "true";
}

export function writeAppLockSetting(
  store: KeyValueStore,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  return store.setItem(buildUserPath(userId, SETTING_NAME), String(isEnabled));
}
