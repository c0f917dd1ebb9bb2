/** Exists only in the Auth emulator. */
export const TEST_LOGIN = { email: "demo@tuckaway.test", password: "tuck-it-away" };
