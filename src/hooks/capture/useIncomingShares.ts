import { useNavigation } from "@react-navigation/native";
import { Mutex } from "async-mutex";
import { useEffect, useEffectEvent, useState } from "react";

import { useAppLockStore } from "../../stores/appLockStore";
import { resolveConfirmation, showToast } from "../../stores/feedbackStore";
import { useServices } from "../useServices";
import { useShowError } from "../useShowError";
import { useOpenFiles } from "./useOpenFiles";

const UNREADABLE_SHARE_MESSAGE =
  "Couldn't open what you shared. Save it to your files, then add it from Capture.";

/** Opens what other apps share, at launch and later. A share waits while the app is locked. */
export function useIncomingShares(): void {
  const { shareInbox } = useServices();
  const navigation = useNavigation();
  const openFiles = useOpenFiles();
  const showError = useShowError();
  const isLocked = useAppLockStore((state) => state.isLocked);
  // A notification can arrive while the same share is being opened.
  const [shareMutex] = useState(() => new Mutex());

  async function openPendingShare(): Promise<void> {
    const share = await shareInbox.readShare().catch((error) => {
      // Left in the inbox, it would fail again at each unlock.
      shareInbox.clearShare();
      throw error;
    });
    if (!share || useAppLockStore.getState().isLocked) return;
    // An open dialog belongs to the screen that the share is about to cover.
    resolveConfirmation(false);
    try {
      if (share.files.length > 0) await openFiles(share.files);
      else if (share.text.trim()) navigation.navigate("NoteEditor", { sharedText: share.text });
      else showToast(UNREADABLE_SHARE_MESSAGE);
    } finally {
      shareInbox.clearShare();
    }
  }

  const checkInbox = useEffectEvent(() => {
    shareMutex
      .runExclusive(openPendingShare)
      .catch((error) => showError(error, UNREADABLE_SHARE_MESSAGE));
  });

  useEffect(() => {
    if (isLocked) return;
    checkInbox();
    return shareInbox.subscribe(() => checkInbox());
  }, [isLocked, shareInbox]);
}
