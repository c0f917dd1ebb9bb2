import { attempt } from "es-toolkit";
import { FirebaseError } from "firebase/app";
import type { Auth } from "firebase/auth";
import { z } from "zod";

import { NetworkError, SIGN_IN_REQUIRED_MESSAGE, UserFacingError } from "../../../domain/errors";
import { buildMediaUrl } from "../../../domain/media";
import type { MediaStore } from "../../types/mediaStore";
import type { FileStore } from "../../types/storage";

type RequestHeaders = Record<string, string>;

export type TransferResult = { status: number; body: string };

/** Moves bytes. Calls resolve on any HTTP status and reject when there is no response. */
export interface FileTransfer {
  /** Sends the FileStore file at `localPath` as the body of a PUT request. */
  uploadFile(url: string, headers: RequestHeaders, localPath: string): Promise<TransferResult>;
  /** On success, `body` is the temporary URI of the downloaded file. */
  downloadFile(url: string, headers: RequestHeaders): Promise<TransferResult>;
}

export type MediaStoreOptions = {
  auth: Auth;
  /** URL of the `media` function, without a trailing slash. */
  mediaUrl: string;
  fileStore: FileStore;
};

const HTTP_UNAUTHORIZED = 401;
// These come from the infrastructure in front of the function, never from the function itself.
const TRANSIENT_HTTP_STATUSES = [408, 429, 502, 503, 504];

const errorBodySchema = z.object({ userMessage: z.string() });

export function createHttpMediaStore({
  auth,
  mediaUrl,
  fileStore,
  transfer,
}: MediaStoreOptions & { transfer: FileTransfer }): MediaStore {
  return {
    async put({ id, mime, pageIndex, localPath }, memoryId) {
      // A transfer reports a missing file like a lost connection, which sync would retry forever.
      if ((await fileStore.getSizeBytes(localPath)) === null) {
        throw new UserFacingError(
          `no local file for fileId=${id}`,
          "This file is no longer on this device.",
        );
      }
      const remoteUrl = buildMediaUrl(memoryId, id);
      const url = `${mediaUrl}${remoteUrl}?pageIndex=${pageIndex}`;
      await sendAuthorizedRequest(auth, (headers) =>
        transfer.uploadFile(url, { ...headers, "Content-Type": mime }, localPath),
      );
      return remoteUrl;
    },

    get: (url) =>
      sendAuthorizedRequest(auth, (headers) => transfer.downloadFile(mediaUrl + url, headers)),

    async delete(url) {
      await sendAuthorizedRequest(auth, async (headers) => {
        const response = await fetch(mediaUrl + url, { method: "DELETE", headers });
        return { status: response.status, body: await response.text() };
      });
    },
  };
}

/** Returns the body of a successful response. */
async function sendAuthorizedRequest(
  { currentUser }: Auth,
  sendRequest: (headers: RequestHeaders) => Promise<TransferResult>,
): Promise<string> {
  async function sendWithToken(forceRefresh: boolean): Promise<TransferResult> {
    if (!currentUser) throw new UserFacingError("no user is signed in", SIGN_IN_REQUIRED_MESSAGE);
    try {
      const idToken = await currentUser.getIdToken(forceRefresh);
      return await sendRequest({ Authorization: `Bearer ${idToken}` });
    } catch (cause) {
      if (cause instanceof FirebaseError && cause.code !== "auth/network-request-failed") {
        throw new UserFacingError(`no ID token: code=${cause.code}`, SIGN_IN_REQUIRED_MESSAGE, {
          cause,
        });
      }
      throw new NetworkError("media request got no response", { cause });
    }
  }

  let result = await sendWithToken(false);
  // The server verifies the token once the body has arrived, by when it can have expired.
  if (result.status === HTTP_UNAUTHORIZED) result = await sendWithToken(true);
  if (result.status >= 300) throw createResponseError(result);
  return result.body;
}

function createResponseError({ status, body }: TransferResult): UserFacingError {
  const message = `media request failed: status=${status}`;
  if (TRANSIENT_HTTP_STATUSES.includes(status)) return new NetworkError(message);
  const [, errorBody] = attempt(() => errorBodySchema.parse(JSON.parse(body)));
  return new UserFacingError(
    message,
    errorBody?.userMessage ?? "This file couldn't be transferred. Try again later.",
  );
}
