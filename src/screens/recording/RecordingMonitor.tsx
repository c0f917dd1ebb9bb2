import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { formatDuration } from "../../../domain/format";
import { AnnouncedText } from "../../components/base/AnnouncedText";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { SurfaceCard } from "../../components/base/SurfaceCard";
import { ThemedIcon } from "../../components/base/ThemedIcon";
import { ThemedText } from "../../components/base/ThemedText";
import { LiveWaveform } from "../../components/recording/LiveWaveform";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { RecordingSession } from "../../services/recording/RecordingSession";
import { STATUS_INTERVAL_MS, type RecordingPhase } from "../../services/recording/recordingState";
import { MAX_CONTENT_WIDTH, spacing } from "../../theme/tokens";
import { formatDurationLimit, selectHint, selectNotice } from "./recorderMessages";

const PHASE_LABELS: Partial<Record<RecordingPhase, string>> = {
  starting: "Getting ready",
  recording: "Recording",
  paused: "Paused",
  interrupted: "Paused",
  saving: "Saving",
  saved: "Saved",
};

/** The part of the recorder that changes with every status update. */
export function RecordingMonitor({ session }: { session: RecordingSession }): ReactNode {
  const { kind } = session;
  const state = useStore(session.store);
  const isOnline = useIsOnline();
  const isRecording = state.phase === "recording";
  const notice = selectNotice(state, kind);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SurfaceCard style={styles.card}>
        <View style={styles.readout}>
          <View style={styles.phase}>
            {isRecording && <ThemedIcon name="ellipse" size={10} color="danger" />}
            <AnnouncedText
              variant="label"
              color={isRecording ? "danger" : "gold"}
              text={PHASE_LABELS[state.phase] ?? "Stopped"}
            />
          </View>
          <ThemedText role="timer" variant="timer">
            {formatDuration(state.elapsedSec)}
          </ThemedText>
          <ThemedText variant="metadata" color="mutedText">
            Up to {formatDurationLimit(kind)}
          </ThemedText>
        </View>
        <LiveWaveform
          levels={state.levels}
          updateIntervalMs={STATUS_INTERVAL_MS}
          isActive={isRecording}
        />
      </SurfaceCard>
      <View style={styles.footer}>
        {notice ? (
          <NoticeBanner {...notice} />
        ) : (
          <ThemedText variant="secondary" color="mutedText" style={styles.hint}>
            {selectHint(state, kind, isOnline)}
          </ThemedText>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  card: { flexGrow: 1, maxHeight: 460, justifyContent: "space-evenly" },
  readout: { alignItems: "center", gap: spacing.xs },
  phase: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  // Fits a notice of three lines, so that the card keeps its size when one appears.
  footer: { minHeight: 84, justifyContent: "center" },
  hint: { alignSelf: "center", maxWidth: 300, textAlign: "center" },
});
