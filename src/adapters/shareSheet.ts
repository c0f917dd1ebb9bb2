import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareSheet } from "../types/services";

export function createShareSheet(): ShareSheet {
  const outgoingDirectory = new Directory(Paths.cache, "outgoing-share");
  // On Android the receiving app reads the file after the sheet closes, so the copy is removed only
  // at the next share or launch.
  function removePreviousCopy(): void {
    if (outgoingDirectory.exists) outgoingDirectory.delete();
  }
  removePreviousCopy();

  return {
    async shareFile({ uri, name, mime }) {
      // The sheet shows the file's own name, and stored files are named by id.
      removePreviousCopy();
      outgoingDirectory.create();
      const namedCopy = new File(outgoingDirectory, name);
      await new File(uri).copy(namedCopy);
      await shareAsync(namedCopy.uri, { mimeType: mime });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
