import { partition } from "es-toolkit";
import { addEventListener, getInitialURL } from "expo-linking";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";

import { createEmitter } from "../../services/createEmitter";
import type { ShareInbox, SourceFile } from "../../types/captureServices";

// expo-sharing opens the app with this URL for each share, on both platforms.
const SHARE_URL_SUFFIX = "://expo-sharing";

export function createShareInbox(): ShareInbox {
  const emitter = createEmitter();
  // A share can have no payloads: Android's parser drops a file whose type is text/plain.
  let hasShareUrl = false;

  function handleUrl(url: string | null): void {
    if (!url?.endsWith(SHARE_URL_SUFFIX)) return;
    hasShareUrl = true;
    emitter.emit();
  }
  void getInitialURL().then(handleUrl);
  addEventListener("url", ({ url }) => handleUrl(url));

  return {
    async readShare() {
      const payloads = getSharedPayloads();
      if (payloads.length === 0 && !hasShareUrl) return null;
      const [textPayloads, filePayloads] = partition(
        payloads,
        ({ shareType }) => shareType === "text" || shareType === "url",
      );
      const text = textPayloads.map(({ value }) => value).join("\n");
      return { text, files: await resolveFiles(filePayloads) };
    },
    clearShare() {
      hasShareUrl = false;
      clearSharedPayloads();
    },
    subscribe: emitter.subscribe,
  };
}

/**
 * getResolvedSharedPayloadsAsync requests every shared web address, so it is called only for
 * Android's content: URIs, which never arrive together with one.
 */
async function resolveFiles(payloads: SharePayload[]): Promise<SourceFile[]> {
  if (payloads.every(({ value }) => value.startsWith("file:"))) {
    return payloads.map(({ value, mimeType }) => ({
      uri: value,
      name: decodeURIComponent(value.slice(value.lastIndexOf("/") + 1)),
      mime: mimeType ?? "",
    }));
  }
  return (await getResolvedSharedPayloadsAsync()).map((payload) => ({
    uri: payload.contentUri ?? payload.value,
    name: payload.originalName ?? "",
    mime: payload.contentMimeType ?? "",
  }));
}
