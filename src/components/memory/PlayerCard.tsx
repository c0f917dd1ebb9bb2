import Slider from "@react-native-community/slider";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../domain/format";
import { useThemeColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { IconButton } from "../base/IconButton";
import { SurfaceCard } from "../base/SurfaceCard";
import { ThemedText } from "../base/ThemedText";
import { TouchTarget, type TouchTargetProps } from "../base/TouchTarget";

type PlayerCardProps = {
  isReady: boolean;
  isPlaying: boolean;
  positionSec: number;
  durationSec: number;
  rate: number;
  onTogglePlay: () => void;
  onSeek: (positionSec: number) => void;
  onCycleRate: () => void;
};

const SKIP_SEC = 15;
const MIN_SEEK_DISTANCE_SEC = 0.5;
const CONTROL_SIZE = 56;

export function PlayerCard({
  isReady,
  isPlaying,
  positionSec,
  durationSec,
  rate,
  onTogglePlay,
  onSeek,
  onCycleRate,
}: PlayerCardProps): ReactNode {
  const disabled = !isReady;
  return (
    <SurfaceCard style={styles.card}>
      <Scrubber
        isReady={isReady}
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={onSeek}
      />
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <TextControl
          text={`−${SKIP_SEC}s`}
          aria-label={`Back ${SKIP_SEC} seconds`}
          disabled={disabled}
          onPress={() => onSeek(positionSec - SKIP_SEC)}
        />
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          label={isPlaying ? "Pause" : "Play"}
          iconSize={26}
          color="onPrimary"
          fill="primary"
          disabled={disabled}
          style={styles.playButton}
          onPress={onTogglePlay}
        />
        <TextControl
          text={`+${SKIP_SEC}s`}
          aria-label={`Forward ${SKIP_SEC} seconds`}
          disabled={disabled}
          onPress={() => onSeek(positionSec + SKIP_SEC)}
        />
        <TextControl
          text={`${rate}×`}
          aria-label={`Speed: ${rate} times`}
          isFilled
          disabled={disabled}
          onPress={onCycleRate}
        />
      </View>
    </SurfaceCard>
  );
}

function Scrubber({
  isReady,
  positionSec,
  durationSec,
  onSeek,
}: Pick<PlayerCardProps, "isReady" | "positionSec" | "durationSec" | "onSeek">): ReactNode {
  const colors = useThemeColors();
  // While the thumb is held, the slider's value is frozen so that playback does not pull it back.
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  return (
    <View style={styles.scrubber}>
      <ThemedText
        testID="playback-position"
        variant="metadata"
        color="mutedText"
        style={styles.time}
      >
        {formatDuration(drag?.currentSec ?? positionSec)}
      </ThemedText>
      <Slider
        accessibilityLabel="Playback position"
        tapToSeek
        disabled={!isReady}
        value={drag?.startSec ?? positionSec}
        maximumValue={durationSec}
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.link}
        onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
        onValueChange={(currentSec) => {
          setDrag((currentDrag) => currentDrag && { ...currentDrag, currentSec });
          // A screen reader changes the value without a drag.
          if (!drag && Math.abs(currentSec - positionSec) >= MIN_SEEK_DISTANCE_SEC)
            onSeek(currentSec);
        }}
        onSlidingComplete={(finalSec) => {
          setDrag(null);
          onSeek(finalSec);
        }}
        style={styles.slider}
      />
      <ThemedText variant="metadata" color="mutedText" style={styles.time}>
        {formatDuration(durationSec)}
      </ThemedText>
    </View>
  );
}

function TextControl({
  text,
  isFilled,
  ...targetProps
}: TouchTargetProps & { text: string; isFilled?: boolean }): ReactNode {
  const colors = useThemeColors();
  return (
    <TouchTarget
      {...targetProps}
      style={[styles.textControl, isFilled && { backgroundColor: colors.tile }]}
    >
      <ThemedText variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
        {text}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  scrubber: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  slider: { flex: 1, height: 48 },
  time: { fontVariant: ["tabular-nums"] },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  spacer: { width: CONTROL_SIZE },
  playButton: { width: CONTROL_SIZE, height: CONTROL_SIZE },
  textControl: {
    alignItems: "center",
    justifyContent: "center",
    width: CONTROL_SIZE,
    borderRadius: radii.pill,
  },
});
