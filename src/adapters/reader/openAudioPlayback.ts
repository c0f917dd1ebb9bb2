import { createAudioPlayer } from "expo-audio";

import type { AudioPlayback, PlaybackStatus } from "../../types/readerServices";

const STATUS_INTERVAL_MS = 250;

export function openAudioPlayback(
  uri: string,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayback {
  const player = createAudioPlayer(
    { uri },
    {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the session 100 ms after a pause, even if a recording has started.
      keepAudioSessionActive: true,
    },
  );
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    // Android keeps "play when ready" set at the end, so the next seek would start playing.
    if (status.didJustFinish) player.pause();
    onStatus({
      isLoaded: status.isLoaded,
      isPlaying: status.playing && !status.didJustFinish,
      hasFailed: Boolean(status.error),
      positionSec: status.currentTime,
    });
  });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // iOS applies an unlimited tolerance unless one is given.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, "medium"),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
