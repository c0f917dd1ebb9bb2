import { useCallback, useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getUserMessage } from "../../../domain/errors";
import { locateOffset } from "../../../domain/memoryText";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { ScreenWakeLock } from "../../components/base/ScreenWakeLock";
import { PlayerCard } from "../../components/memory/PlayerCard";
import { useRecordingUri } from "../../hooks/memory/useMediaUris";
import { usePlayback } from "../../hooks/memory/usePlayback";
import { spacing } from "../../theme/tokens";
import { TextReader, type ReaderProps } from "./TextReader";

// A player reports a position slightly off the one requested, and `durationSec` is rounded.
const SEEK_TOLERANCE_SEC = 0.1;
const END_TOLERANCE_SEC = 1;

export function RecordingReader({ content, cursor }: ReaderProps): ReactNode {
  const { memory, memoryText } = content;
  const { activeHighlight } = cursor;
  const durationSec = memory.durationSec ?? 0;
  const uriQuery = useRecordingUri(memory);
  const playback = usePlayback(uriQuery.data ?? null, durationSec);
  const { isPlaying, positionSec, seekTo, play } = playback;

  const highlightSec = activeHighlight
    ? locateOffset(memoryText, activeHighlight.start).startSec
    : null;
  useEffect(() => {
    if (highlightSec !== null) seekTo(highlightSec);
  }, [activeHighlight, highlightSec, seekTo]);

  const playFrom = useCallback(
    (startSec: number) => {
      seekTo(startSec);
      play();
    },
    [seekTo, play],
  );

  function togglePlay(): void {
    if (isPlaying) playback.pause();
    else if (positionSec >= durationSec - END_TOLERANCE_SEC) playFrom(0);
    else play();
  }

  const currentSection = memoryText.sections.findLast(
    ({ startSec }) => (startSec ?? 0) <= positionSec + SEEK_TOLERANCE_SEC,
  );

  return (
    <>
      {isPlaying && <ScreenWakeLock />}
      <View style={styles.player}>
        {uriQuery.isError ? (
          <NoticeBanner
            icon="cloud-offline-outline"
            message={`The audio isn't on this device yet. ${getUserMessage(uriQuery.error, "It couldn't be downloaded.")}`}
            action={{ label: "Try again", onPress: () => void uriQuery.refetch() }}
          />
        ) : (
          <PlayerCard
            isReady={playback.isReady}
            isPlaying={isPlaying}
            positionSec={positionSec}
            durationSec={durationSec}
            rate={playback.rate}
            onTogglePlay={togglePlay}
            onSeek={seekTo}
            onCycleRate={playback.cycleRate}
          />
        )}
        {playback.hasFailed && (
          <NoticeBanner
            variant="error"
            message="This device can't play the audio. You can still share it from the menu above."
          />
        )}
      </View>
      <TextReader
        content={content}
        cursor={cursor}
        playingSection={isPlaying ? currentSection : undefined}
        onPlayFrom={playFrom}
      />
    </>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
