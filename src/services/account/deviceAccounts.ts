import { attempt, isEqual } from "es-toolkit";
import { z } from "zod";

import type { AuthUser } from "../../types/accountServices";
import type { KeyValueStore } from "../../types/storage";

// Outside buildUserPath: this record says whose data to open or clear, so it outlives that data.
const STORAGE_KEY = "device/accounts";

const authUserSchema: z.ZodType<AuthUser> = z.object({
  id: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
  hasPassword: z.boolean(),
});

const deviceAccountsSchema = z.object({
  /** Lets a launch open the library before firebase/auth has restored its user. */
  signedInUser: authUserSchema.nullable(),
  /** Set for the whole of a sign-out, so that the next launch finishes an interrupted one. */
  signingOutUserId: z.string().nullable(),
  /** Users whose sign-in ended without a sign-out, oldest first. Their data stays on the device. */
  expiredUsers: z.array(authUserSchema),
});

/** The accounts that have data on this device. */
type DeviceAccounts = z.infer<typeof deviceAccountsSchema>;

const NO_ACCOUNTS: DeviceAccounts = {
  signedInUser: null,
  signingOutUserId: null,
  expiredUsers: [],
};

/** A malformed record counts as empty: it holds no content, and firebase/auth restores the user. */
export async function readDeviceAccounts(keyValueStore: KeyValueStore): Promise<DeviceAccounts> {
  const json = await keyValueStore.getItem(STORAGE_KEY);
  if (json === null) return NO_ACCOUNTS;
  const [, accounts] = attempt(() => deviceAccountsSchema.parse(JSON.parse(json)));
  return accounts ?? NO_ACCOUNTS;
}

/** Calls must not overlap. Returns the updated record. */
export async function updateDeviceAccounts(
  keyValueStore: KeyValueStore,
  getChanges: (accounts: DeviceAccounts) => Partial<DeviceAccounts>,
): Promise<DeviceAccounts> {
  const storedAccounts = await readDeviceAccounts(keyValueStore);
  const accounts = { ...storedAccounts, ...getChanges(storedAccounts) };
  // Skipping an unchanged record lets the app open on a full disk.
  if (!isEqual(accounts, storedAccounts)) {
    await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(accounts));
  }
  return accounts;
}

/** Makes `user` the signed-in user. A different previous user becomes an expired user. */
export function applyCurrentUser(
  { signedInUser, expiredUsers }: DeviceAccounts,
  user: AuthUser | null,
): Partial<DeviceAccounts> {
  const knownUsers = signedInUser ? [...expiredUsers, signedInUser] : expiredUsers;
  return { signedInUser: user, expiredUsers: knownUsers.filter(({ id }) => id !== user?.id) };
}
