import { millisecondsInDay } from "date-fns/constants";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections";
import { ABANDONED_UPLOAD_AGE_DAYS } from "../../../domain/limits";
import { buildMediaUrl, type MediaFile, type MediaMime } from "../../../domain/media";
import type { MemoryKey } from "../memoryDocuments";
import type { FunctionServices } from "../services";
import { buildObjectKey } from "./objectKeys";

export type FileKey = MemoryKey & { fileId: string };
export type Upload = { bytes: Uint8Array; mime: MediaMime; pageIndex: number };

export async function saveMediaFile(
  services: FunctionServices,
  key: FileKey,
  { bytes, mime, pageIndex }: Upload,
): Promise<void> {
  const mediaFile: MediaFile = {
    id: key.fileId,
    userId: key.userId,
    memoryId: key.memoryId,
    mime,
    sizeBytes: bytes.length,
    remoteUrl: buildMediaUrl(key.memoryId, key.fileId),
    pageIndex,
    createdAt: Date.now(),
  };
  // The purge finds an abandoned object through its document, so the document is written first.
  await getMediaFileReference(services.firestore, key).set({
    ...mediaFile,
    abandonmentCheckAt: mediaFile.createdAt + ABANDONED_UPLOAD_AGE_DAYS * millisecondsInDay,
  });
  await services.getObjectStore().putObject(buildObjectKey(key, key.fileId), { bytes, mime });
}

export async function deleteMediaFile(services: FunctionServices, key: FileKey): Promise<void> {
  await services.getObjectStore().deleteObjects([buildObjectKey(key, key.fileId)]);
  await getMediaFileReference(services.firestore, key).delete();
}

/** ":" is outside the id alphabet, so no choice of ids yields another user's document id. */
function getMediaFileReference(firestore: Firestore, key: FileKey): DocumentReference {
  const documentId = [key.userId, key.memoryId, key.fileId].join(":");
  return firestore.collection(COLLECTIONS.mediaFiles).doc(documentId);
}
