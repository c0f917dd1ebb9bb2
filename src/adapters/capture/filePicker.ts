import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import { DOCX_MIME, PDF_MIME, TXT_MIME } from "../../../domain/media";
import type { FilePicker } from "../../types/captureServices";

// Android keeps the type that a download was served with, which is often this one.
const UNKNOWN_MIME = "application/octet-stream";

export const filePicker: FilePicker = {
  // The system's photo picker runs in its own process and needs no permission.
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, width, height }) => ({ uri, pixelCount: width * height }));
  },

  async pickDocument() {
    const { assets } = await getDocumentAsync({
      type: [PDF_MIME, DOCX_MIME, TXT_MIME, UNKNOWN_MIME],
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mime: asset.mimeType ?? "" } : null;
  },
};
