import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { formatCount } from "../../../domain/format";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useStoredNoteDraft } from "../../hooks/memory/useNoteDraft";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLibrary } from "../../hooks/useSession";
import { useSyncStatus } from "../../hooks/useSyncStatus";

export function SyncNotice(): ReactNode {
  const { sync } = useLibrary();
  const { pendingCount, errorMessage } = useSyncStatus();
  const isOnline = useIsOnline();
  if (errorMessage) {
    return (
      <NoticeBanner
        variant="error"
        message={errorMessage}
        action={{ label: "Retry", onPress: sync.retrySync }}
      />
    );
  }
  if (isOnline) return null;
  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, "item")} waiting to sync.`
      : "Saving and search still work.";
  return <NoticeBanner icon="cloud-offline-outline" message={`You're offline. ${detail}`} />;
}

export function NoteDraftNotice(): ReactNode {
  // Mounting on focus reads the draft again, after the editor has saved or discarded it.
  return useIsFocused() ? <StoredNoteDraftNotice /> : null;
}

function StoredNoteDraftNotice(): ReactNode {
  const navigation = useNavigation();
  const { data: draft } = useStoredNoteDraft(null);
  if (!draft) return null;
  return (
    <NoticeBanner
      icon="create-outline"
      message="You have an unfinished note."
      action={{ label: "Continue", onPress: () => navigation.navigate("NoteEditor") }}
    />
  );
}
