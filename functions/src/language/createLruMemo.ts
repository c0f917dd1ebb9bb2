import { lru } from "tiny-lru";

/** Returns a function that calls `compute` only if `key` is not among the last `maxCount` keys. */
export function createLruMemo<T>(maxCount: number): (key: string, compute: () => T) => T {
  const cache = lru<T>(maxCount);
  return (key, compute) => {
    const value = cache.get(key) ?? compute();
    cache.set(key, value);
    return value;
  };
}
