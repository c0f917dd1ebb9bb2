import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

export const PAGE_SIZE = 200;

/** Yields the query's results a page at a time. The caller may change or delete what it is given. */
export async function* readQueryPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Deletes every document that matches `query`, a page at a time, without reading its fields. */
export async function deleteQueryResults(query: Query): Promise<void> {
  while (true) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const document of docs) batch.delete(document.ref);
    await batch.commit();
  }
}
