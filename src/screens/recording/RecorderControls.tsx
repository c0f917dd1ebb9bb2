import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RecorderButton } from "../../components/recording/RecorderButton";
import type { RecordingSession } from "../../services/recording/RecordingSession";
import { isActivePhase, type RecordingPhase } from "../../services/recording/recordingState";
import { spacing } from "../../theme/tokens";

type RecorderControlsProps = { session: RecordingSession; phase: RecordingPhase };

export function RecorderControls({ session, phase }: RecorderControlsProps): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !isActivePhase(phase);
  const isPaused = phase === "paused" || phase === "interrupted";
  return (
    <View style={styles.controls}>
      {/* Leaving the screen asks for confirmation and then discards. */}
      <RecorderButton
        label="Discard"
        icon="trash-outline"
        variant="danger"
        disabled={isDisabled}
        onPress={() => navigation.goBack()}
      />
      <RecorderButton
        label="Stop"
        icon="stop"
        variant="primary"
        disabled={isDisabled}
        onPress={() => void session.stop("user")}
      />
      <RecorderButton
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "mic" : "pause"}
        variant="secondary"
        disabled={isDisabled}
        onPress={() => void (isPaused ? session.resume() : session.pause())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
