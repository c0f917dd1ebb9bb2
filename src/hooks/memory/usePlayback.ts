import { useFocusEffect } from "@react-navigation/native";
import { clamp } from "es-toolkit";
import { useCallback, useEffect, useState } from "react";

import { useAppLockStore } from "../../stores/appLockStore";
import type { AudioPlayback, PlaybackStatus } from "../../types/readerServices";
import { useServices } from "../useServices";

type Playback = Omit<PlaybackStatus, "isLoaded"> & {
  isReady: boolean;
  rate: number;
  play: () => void;
  pause: () => void;
  /** Does nothing until the audio is ready, and is a new function once it is. */
  seekTo: (positionSec: number) => void;
  cycleRate: () => void;
};

const RATES = [1, 1.25, 1.5, 2, 0.75];
const INITIAL_STATUS: PlaybackStatus = {
  isLoaded: false,
  isPlaying: false,
  hasFailed: false,
  positionSec: 0,
};

export function usePlayback(uri: string | null, durationSec: number): Playback {
  const { openAudioPlayback } = useServices();
  const [player, setPlayer] = useState<AudioPlayback | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [rate, setRate] = useState(1);
  const isLocked = useAppLockStore((state) => state.isLocked);

  // Declared first, so that on unmount it pauses the player before the next effect releases it.
  useFocusEffect(useCallback(() => () => player?.pause(), [player]));

  useEffect(() => {
    if (!uri) return;
    const openedPlayer = openAudioPlayback(uri, (newStatus) => {
      if (newStatus.isLoaded) setPlayer(openedPlayer);
      setStatus(newStatus);
    });
    return () => openedPlayer.release();
  }, [uri, openAudioPlayback]);

  // expo-audio resumes by itself when the app returns to the foreground, before it is unlocked.
  useEffect(() => {
    if (isLocked && status.isPlaying) player?.pause();
  }, [isLocked, status, player]);

  const seekTo = useCallback(
    (requestedSec: number) => {
      if (!player) return;
      const positionSec = clamp(requestedSec, 0, durationSec);
      setStatus((currentStatus) => ({ ...currentStatus, positionSec }));
      void player.seekTo(positionSec);
    },
    [player, durationSec],
  );

  return {
    ...status,
    isReady: player !== null,
    rate,
    seekTo,
    play: useCallback(() => player?.play(), [player]),
    pause: () => player?.pause(),
    cycleRate() {
      const nextRate = RATES[RATES.indexOf(rate) + 1] ?? 1;
      player?.setRate(nextRate);
      setRate(nextRate);
    },
  };
}
