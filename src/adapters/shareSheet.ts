import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { TXT_MIME } from "../../domain/media";
import type { ShareSheet } from "../types/services";

// An Android intent is limited to well under 1 MB, so a longer text is shared as a file.
const MAX_MESSAGE_LENGTH = 50_000;

export function createShareSheet(): ShareSheet {
  const outgoingDirectory = new Directory(Paths.cache, "outgoing-share");
  // On Android the receiving app reads the file after the sheet closes, so the copy is removed only
  // at the next share, launch or sign-out.
  function removePreviousCopy(): void {
    if (outgoingDirectory.exists) outgoingDirectory.delete();
  }
  removePreviousCopy();

  function createOutgoingFile(name: string): File {
    removePreviousCopy();
    outgoingDirectory.create();
    // A name passed as its own segment keeps "[" and "]" unescaped, which Android's URI rejects.
    return new File(`${outgoingDirectory.uri}/${encodeURIComponent(name)}`);
  }

  return {
    async shareFile({ uri, name, mime }) {
      // The sheet shows the file's own name, and stored files are named by id.
      const namedCopy = createOutgoingFile(name);
      await new File(uri).copy(namedCopy);
      await shareAsync(namedCopy.uri, { mimeType: mime });
    },
    async shareText(text) {
      if (text.length <= MAX_MESSAGE_LENGTH) {
        await Share.share({ message: text });
        return;
      }
      const textFile = createOutgoingFile("Text.txt");
      textFile.write(text);
      await shareAsync(textFile.uri, { mimeType: TXT_MIME });
    },
  };
}
