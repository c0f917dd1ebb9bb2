import type { ReactNode } from "react";

import { ExportProgressBar, MissingMediaNotice } from "../../components/account/ExportStatus";
import { SettingsLayout } from "../../components/account/SettingsLayout";
import { TopicCard } from "../../components/account/TopicCard";
import { ActionButton } from "../../components/base/ActionButton";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ScreenWakeLock } from "../../components/base/ScreenWakeLock";
import { ThemedText } from "../../components/base/ThemedText";
import { useExport, type ExportControls } from "../../hooks/account/useExport";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import type { RootScreenProps } from "../../types/navigation";

export function ExportScreen({ navigation }: RootScreenProps<"Export">): ReactNode {
  const controls = useExport();
  useDiscardConfirmation({
    hasUnsavedWork: controls.state.status === "running",
    title: "Discard this export?",
    message: "It hasn't finished yet. Your memories aren't affected.",
    cancelLabel: "Keep going",
  });
  return (
    <SettingsLayout title="Export everything" onBack={navigation.goBack}>
      <TopicCard icon="archive-outline" title="One ZIP file, yours to keep">
        <ThemedText color="mutedText">
          It holds each memory as a Markdown file, your original recordings, photos and documents,
          and your tasks and questions as JSON.
        </ThemedText>
        <ThemedText color="mutedText">
          Files that aren&apos;t on this device are downloaded first. The ZIP has no password, so
          keep it somewhere private.
        </ThemedText>
      </TopicCard>
      <ExportActions {...controls} />
    </SettingsLayout>
  );
}

function ExportActions({
  state,
  startExport,
  cancelExport,
  shareArchive,
}: ExportControls): ReactNode {
  const isOnline = useIsOnline();
  const { hasCompletedFirstPull } = useSyncStatus();

  if (state.status === "running") {
    return (
      <>
        <ScreenWakeLock />
        <ExportProgressBar {...state.progress} />
        <ActionButton variant="secondary" label="Cancel" onPress={cancelExport} />
      </>
    );
  }
  if (state.status === "finished") {
    const { path, missingMediaTitles } = state.result;
    return (
      <>
        <NoticeBanner icon="checkmark-circle-outline" message="Your export is ready." />
        {missingMediaTitles.length > 0 && <MissingMediaNotice titles={missingMediaTitles} />}
        <ActionButton
          icon="share-outline"
          label="Save or share"
          onPress={() => shareArchive(path)}
        />
      </>
    );
  }
  const warning = getWarning(hasCompletedFirstPull, isOnline);
  return (
    <>
      {warning && <NoticeBanner variant="warning" message={warning} />}
      {state.status === "failed" && (
        <NoticeBanner
          variant="error"
          message="The export couldn't be written. Check that this device has enough free space, then try again."
        />
      )}
      <ActionButton icon="download-outline" label="Start export" onPress={startExport} />
    </>
  );
}

function getWarning(hasCompletedFirstPull: boolean, isOnline: boolean): string | null {
  if (!hasCompletedFirstPull) {
    return "This device hasn't finished fetching your memories, so an export now may miss some.";
  }
  return isOnline ? null : "You're offline, so files that aren't on this device will be left out.";
}
