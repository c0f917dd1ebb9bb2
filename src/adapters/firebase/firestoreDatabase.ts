import { FirebaseError } from "firebase/app";
import { getAuth } from "firebase/auth";
import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type FirestoreErrorCode,
  type Query,
  type QueryDocumentSnapshot,
} from "firebase/firestore";

import { NetworkError, UserFacingError } from "../../../domain/errors";
import type {
  DocumentAddress,
  PageQuery,
  RemoteDatabase,
  RemoteDocument,
  TransactionOutcome,
} from "../../types/remoteDatabase";
import { createClockOffsetReader } from "./clockOffset";

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1_000;
const REFUSAL_CODES: string[] = [
  "permission-denied",
  "invalid-argument",
  "out-of-range",
] satisfies FirestoreErrorCode[];
const WRITE_REFUSAL_MESSAGE = "The server didn't accept this. It's still on this device.";
const READ_REFUSAL_MESSAGE = "Couldn't fetch your latest changes. What's here is safe.";

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  const auth = getAuth(firestore.app);

  /** The rules also deny a request that is sent after the sign-in expired, which is not final. */
  function createRefusalError(error: FirebaseError, userId: string, userMessage: string): Error {
    const message = `Firestore refused a request: code=${error.code}`;
    const isSignedIn = auth.currentUser?.uid === userId;
    return isSignedIn ? new UserFacingError(message, userMessage) : new NetworkError(message);
  }

  async function commitOutcome<Result>(
    address: DocumentAddress,
    computeOutcome: (document: RemoteDocument | null) => Promise<TransactionOutcome<Result>>,
    deniedVersion?: number,
  ): Promise<Result> {
    const reference = doc(firestore, address.collectionName, address.id);
    let readVersion = deniedVersion;
    try {
      return await runTransaction(firestore, async (transaction) => {
        const snapshot = await transaction.get(reference);
        const document = snapshot.exists() ? toRemoteDocument(snapshot) : null;
        readVersion = document?.version ?? 0;
        const { write, result } = await computeOutcome(document);
        const fields = { ...write?.fields, serverUpdatedAt: serverTimestamp() };
        if (write?.type === "set") transaction.set(reference, fields);
        if (write?.type === "update") transaction.update(reference, fields);
        return result;
      });
    } catch (error) {
      if (!(error instanceof FirebaseError)) throw error;
      if (!REFUSAL_CODES.includes(error.code)) {
        throw new NetworkError(`Firestore transaction failed: code=${error.code}`);
      }
      // The rules run before the transaction's precondition, so a concurrent write can cause a
      // denial. A denial is final only when it repeats on the same version.
      if (readVersion !== deniedVersion) return commitOutcome(address, computeOutcome, readVersion);
      throw createRefusalError(error, address.userId, WRITE_REFUSAL_MESSAGE);
    }
  }

  return {
    runTransaction: commitOutcome,
    getClockOffsetMs: createClockOffsetReader(auth),
    subscribeToPage(pageQuery, observer) {
      const changedIds = new Set<string>();
      return onSnapshot(
        buildQuery(firestore, pageQuery),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const change of snapshot.docChanges()) changedIds.add(change.doc.id);
          // A cached result can lack documents, which the cursor would then skip.
          if (snapshot.metadata.fromCache) return;
          const changedSnapshots = snapshot.docs.filter(({ id }) => changedIds.has(id));
          changedIds.clear();
          observer.onUpdate({
            documents: changedSnapshots.map(toRemoteDocument),
            isFull: snapshot.size === pageQuery.limit,
          });
        },
        // The SDK reconnects by itself, so an error here is a refusal, such as a missing index.
        (error) =>
          observer.onError(createRefusalError(error, pageQuery.userId, READ_REFUSAL_MESSAGE)),
      );
    },
  };
}

function buildQuery(firestore: Firestore, pageQuery: PageQuery): Query {
  const { version, id } = pageQuery.after;
  const timestamp = new Timestamp(
    Math.floor(version / MICROSECONDS_PER_SECOND),
    (version % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
  return query(
    collection(firestore, pageQuery.collectionName),
    where("userId", "==", pageQuery.userId),
    orderBy("serverUpdatedAt"),
    orderBy(documentId()),
    id === null ? startAfter(timestamp) : startAfter(timestamp, id),
    limit(pageQuery.limit),
  );
}

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { serverUpdatedAt, ...fields } = snapshot.data();
  const { seconds, nanoseconds }: Timestamp = serverUpdatedAt;
  const version =
    seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);
  return { id: snapshot.id, version, fields };
}
