const ID_RADIX = 36;

/** Returns an id that is unique among one user's changes. It is not suitable as a secret. */
export function generateId(): string {
  return Math.floor(Math.random() * Number.MAX_SAFE_INTEGER).toString(ID_RADIX);
}
