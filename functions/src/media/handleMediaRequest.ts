import type { DecodedIdToken } from "firebase-admin/auth";
import type { HttpsFunction, Request } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import { SIGN_IN_REQUIRED_MESSAGE } from "../../../domain/errors";
import { isTokenRevoked } from "../callable";
import { getMemoryReference } from "../memoryDocuments";
import type { FunctionServices } from "../services";
import { deleteMediaFile, saveMediaFile, type FileKey } from "./mediaFiles";
import { buildObjectKey } from "./objectKeys";
import {
  MediaRequestError,
  parseMediaPath,
  parseUpload,
  requireUnreservedFileId,
} from "./parseMediaRequest";

type Response = Parameters<HttpsFunction>[1];

const FILE_UNAVAILABLE_MESSAGE = "This file is no longer available.";

/** Serves PUT, GET and DELETE on /memoryId/fileId. An error's body is `{ userMessage }`. */
export async function handleMediaRequest(
  services: FunctionServices,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await routeRequest(services, request, response);
  } catch (error) {
    if (error instanceof MediaRequestError) {
      logger.info("media request refused", { reason: error.message });
      response.status(error.httpStatus).json({ userMessage: error.userMessage });
      return;
    }
    logger.error("media request failed", error);
    response.status(500).json({ userMessage: "File storage isn't working just now. Try again." });
  }
}

async function routeRequest(
  services: FunctionServices,
  request: Request,
  response: Response,
): Promise<void> {
  const token = await verifyIdToken(services, request);
  const key = { userId: token.uid, ...parseMediaPath(request.path) };
  const accessError = await findAccessError(services, token, key.memoryId);
  if (accessError) throw accessError;

  if (request.method === "GET") return sendFile(services, key, response);
  requireUnreservedFileId(key.fileId);
  if (request.method === "PUT") await receiveFile(services, token, key, request);
  else if (request.method === "DELETE") await deleteMediaFile(services, key);
  else throw new MediaRequestError(405, `method=${request.method} is not supported`);
  response.status(204).end();
}

async function verifyIdToken(
  { auth }: FunctionServices,
  request: Request,
): Promise<DecodedIdToken> {
  const idToken = request.get("authorization")?.match(/^Bearer (.+)$/)?.[1] ?? "";
  try {
    return await auth.verifyIdToken(idToken);
  } catch {
    throw new MediaRequestError(401, "request has no valid ID token", SIGN_IN_REQUIRED_MESSAGE);
  }
}

/** A memory that does not exist is accessible, because files are uploaded before it is created. */
async function findAccessError(
  { firestore }: FunctionServices,
  token: DecodedIdToken,
  memoryId: string,
): Promise<MediaRequestError | null> {
  const userId = token.uid;
  const [isRevoked, memory] = await Promise.all([
    isTokenRevoked(firestore, token),
    getMemoryReference(firestore, memoryId).get(),
  ]);
  if (isRevoked) return new MediaRequestError(401, "ID token is revoked", SIGN_IN_REQUIRED_MESSAGE);
  if (memory.exists && (memory.get("userId") !== userId || memory.get("deletedAt") !== null)) {
    return new MediaRequestError(
      404,
      `memoryId=${memoryId} is not a live memory of userId=${userId}`,
      FILE_UNAVAILABLE_MESSAGE,
    );
  }
  return null;
}

async function receiveFile(
  services: FunctionServices,
  token: DecodedIdToken,
  key: FileKey,
  request: Request,
): Promise<void> {
  await saveMediaFile(services, key, parseUpload(request));
  // A deletion that finished while the bytes were being stored has not seen this file.
  const accessError = await findAccessError(services, token, key.memoryId);
  if (accessError) {
    await deleteMediaFile(services, key);
    throw accessError;
  }
}

async function sendFile(
  services: FunctionServices,
  key: FileKey,
  response: Response,
): Promise<void> {
  const objectKey = buildObjectKey(key, key.fileId);
  const object = await services.getObjectStore().getObject(objectKey);
  if (!object) {
    throw new MediaRequestError(404, `no object at key=${objectKey}`, FILE_UNAVAILABLE_MESSAGE);
  }
  response
    .setHeader("Content-Type", object.mime)
    .setHeader("Cache-Control", "private, no-store")
    .setHeader("X-Content-Type-Options", "nosniff")
    .end(object.bytes);
}
