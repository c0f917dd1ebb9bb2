import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { formatCount } from "../../../domain/format";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useCaptureDrafts } from "../../hooks/capture/useCaptureDrafts";
import { useOpenDraft } from "../../hooks/capture/useOpenDraft";
import { hasDraftContent } from "../../services/capture/draftRepository";
import { MEMORY_KIND_ICONS } from "../../theme/appearance";
import type { CaptureDraft } from "../../types/captureDraft";

/** Offers each photo, scan or document that was interrupted before it was saved. */
export function CaptureDraftNotices(): ReactNode {
  const drafts = useCaptureDrafts();
  const openDraft = useOpenDraft();
  // A draft that is open on a screen above this one was not interrupted.
  if (!useIsFocused()) return null;
  return drafts
    .filter(hasDraftContent)
    .map((draft) => (
      <NoticeBanner
        key={draft.id}
        variant="warning"
        icon={MEMORY_KIND_ICONS[draft.kind]}
        message={describeDraft(draft)}
        action={{ label: "Continue", onPress: () => openDraft(draft) }}
      />
    ));
}

function describeDraft({ kind, pages }: CaptureDraft): string {
  const subject = kind === "scan" ? `scan of ${formatCount(pages.length, "page")}` : kind;
  return `Your ${subject} isn't saved yet.`;
}
