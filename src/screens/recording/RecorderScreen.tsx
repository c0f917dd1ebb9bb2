import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { MEMORY_KIND_LABELS } from "../../../domain/memorySummary";
import { ActionButton } from "../../components/base/ActionButton";
import { EmptyState } from "../../components/base/EmptyState";
import { ScreenHeader } from "../../components/base/ScreenHeader";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import {
  useRecordingSession,
  type RecordingHandle,
} from "../../hooks/recording/useRecordingSession";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useServices } from "../../hooks/useServices";
import { isActivePhase } from "../../services/recording/recordingState";
import { resolveConfirmation, showToast } from "../../stores/feedbackStore";
import type { RootScreenProps } from "../../types/navigation";
import { RecorderControls } from "./RecorderControls";
import { describeStop } from "./recorderMessages";
import { RecordingMonitor } from "./RecordingMonitor";

export function RecorderScreen({ navigation, route }: RootScreenProps<"Recorder">): ReactNode {
  const recording = useRecordingSession(route.params.kind);
  const { session, phase } = recording;
  const isFocused = useIsFocused();

  const allowExit = useDiscardConfirmation({
    hasUnsavedWork: isActivePhase(phase),
    title: "Discard this recording?",
    message: "It will be deleted for good. To keep it, tap Stop instead.",
    cancelLabel: "Keep recording",
    onDiscard: () => session.discard(),
  });

  useEffect(() => {
    // `replace` acts on the top screen, which can be another one that a notification opened.
    if (phase !== "saved" || !isFocused) return;
    const { stopReason } = session.store.getState();
    if (stopReason && stopReason !== "user") showToast(describeStop(stopReason, session.kind));
    // The discard question can still be open when the recording stops by itself.
    resolveConfirmation(false);
    allowExit();
    navigation.replace("MemoryDetail", { memoryId: session.memoryId });
  }, [allowExit, isFocused, navigation, phase, session]);

  return (
    <ScreenLayout>
      <ScreenHeader title={MEMORY_KIND_LABELS[session.kind]} onBack={() => navigation.goBack()} />
      <RecorderContent {...recording} />
    </ScreenLayout>
  );
}

function RecorderContent({ session, phase, startRecording }: RecordingHandle): ReactNode {
  const { openAppSettings } = useServices();
  switch (phase) {
    case "denied":
      return (
        <EmptyState
          icon="mic-off-outline"
          title="Tuckaway can't hear you"
          message="Allow the microphone in your settings to record voice notes and meetings."
        >
          <ActionButton label="Open settings" onPress={() => void openAppSettings()} />
        </EmptyState>
      );
    case "startFailed":
      return (
        <EmptyState
          icon="mic-off-outline"
          title="Couldn't start recording"
          message="A call or another recording may be using the microphone, or storage may be full. Check, then try again."
        >
          <ActionButton label="Try again" onPress={startRecording} />
        </EmptyState>
      );
    case "empty":
      return (
        <EmptyState
          icon="mic-outline"
          title="Nothing was recorded"
          message="The recording stopped before it caught any sound."
        >
          <ActionButton label="Record again" onPress={startRecording} />
        </EmptyState>
      );
    case "saveFailed":
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't finish saving"
          message="Your recording is safe. Free up some storage and try again. Tuckaway also tries each time it starts."
        >
          <ActionButton label="Try again" onPress={() => void session.stop("user")} />
        </EmptyState>
      );
    default:
      return (
        <>
          <RecordingMonitor session={session} />
          <RecorderControls session={session} phase={phase} />
        </>
      );
  }
}
