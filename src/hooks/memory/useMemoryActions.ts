import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";

import { SAVE_FAILURE_MESSAGE } from "../../../domain/errors";
import type { MemoryKind } from "../../../domain/memory";
import { summarizeMemory } from "../../../domain/memorySummary";
import type { MenuAction } from "../../components/base/MenuRow";
import { shareOriginal, shareScanAsPdf } from "../../services/memory/shareMedia";
import { runWithoutAppLock } from "../../stores/appLockStore";
import { requestConfirmation, showToast } from "../../stores/feedbackStore";
import type { MemoryContent } from "../../types/memoryIndex";
import { useMakeTask } from "../tasks/useMakeTask";
import { useCopyText } from "../useCopyText";
import { useServices } from "../useServices";
import { useLibrary } from "../useSession";
import { useShowError } from "../useShowError";

type MemoryActions = { editMemory: () => void; menuActions: MenuAction[] };

const SHARE_MEDIA_LABELS: Record<Exclude<MemoryKind, "note">, string> = {
  voice: "Share the audio",
  meeting: "Share the audio",
  photo: "Share the photo",
  scan: "Share as a PDF",
  document: "Share the original",
};

export function useMemoryActions(
  { memory, memoryText: { text } }: MemoryContent,
  onDeleted: () => void,
): MemoryActions {
  const navigation = useNavigation();
  const { fileStore, shareSheet } = useServices();
  const { memories, mediaCache } = useLibrary();
  const makeTask = useMakeTask();
  const copyText = useCopyText();
  const showError = useShowError();

  function editMemory(): void {
    navigation.navigate(memory.kind === "note" ? "NoteEditor" : "MemoryEditor", {
      memoryId: memory.id,
    });
  }

  function runShare(share: () => Promise<void>): void {
    runWithoutAppLock(share).catch((error: unknown) =>
      showError(error, "That couldn't be shared. Try again."),
    );
  }

  function shareMedia(): Promise<void> {
    const share = memory.kind === "scan" ? shareScanAsPdf : shareOriginal;
    return share({ mediaCache, fileStore, shareSheet }, summarizeMemory(memory, text));
  }

  async function deleteMemory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this memory?",
      message: "It will be removed from all your devices for good. Tasks made from it will stay.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await memories.deleteMemory(memory.id);
      onDeleted();
      showToast("Memory deleted");
    } catch (error) {
      showError(error, SAVE_FAILURE_MESSAGE);
    }
  }

  const hasText = /\S/.test(text);
  const menuActions = compact<MenuAction | false>([
    { icon: "checkmark-circle-outline", label: "Make a task", onPress: () => makeTask("", memory) },
    hasText && { icon: "copy-outline", label: "Copy the text", onPress: () => copyText(text) },
    hasText && {
      icon: "text-outline",
      label: "Share the text",
      onPress: () => runShare(() => shareSheet.shareText(text)),
    },
    memory.kind !== "note" && {
      icon: "share-outline",
      label: SHARE_MEDIA_LABELS[memory.kind],
      onPress: () => runShare(shareMedia),
    },
    {
      icon: "trash-outline",
      label: "Delete this memory",
      isDestructive: true,
      onPress: () => void deleteMemory(),
    },
  ]);
  return { editMemory, menuActions };
}
