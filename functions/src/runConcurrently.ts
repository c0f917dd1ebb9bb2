import { range } from "es-toolkit";

/**
 * Calls `handleItem` for each item, `concurrency` at a time. After a failure it starts no further
 * call, and rejects only once the running calls have settled, so that the caller can release what
 * they use.
 */
export async function runConcurrently<Item>(
  items: Item[],
  concurrency: number,
  handleItem: (item: Item) => Promise<void>,
): Promise<void> {
  const pendingItems = items.values();
  const errors: unknown[] = [];
  await Promise.all(
    range(concurrency).map(async () => {
      for (const item of pendingItems) {
        await handleItem(item).catch((error) => errors.push(error));
        if (errors.length > 0) return;
      }
    }),
  );
  if (errors.length > 0) throw errors[0];
}
