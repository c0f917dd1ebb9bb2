import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { runConcurrently } from "./runConcurrently";

export const PAGE_SIZE = 200;
const DOCUMENT_CONCURRENCY = 8;

/**
 * Calls `handleDocument`, which may change or delete its document, for each result of `query`, a
 * page at a time. A call that fails is logged, and the others continue.
 */
export async function handleQueryResults(
  query: Query,
  handleDocument: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    await runConcurrently(docs, DOCUMENT_CONCURRENCY, (document) =>
      handleDocument(document).catch((error) =>
        logger.error(`handling path=${document.ref.path} failed`, error),
      ),
    );
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Deletes every document that matches `query`, a page at a time, without reading its fields. */
export async function deleteQueryResults(query: Query): Promise<void> {
  while (true) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    // Not an atomic batch: its 10 MiB limit counts the size of each deleted document. PAGE_SIZE
    // already bounds the writes in flight.
    const writer = query.firestore.bulkWriter({ throttling: false });
    await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
    if (docs.length < PAGE_SIZE) return;
  }
}
