import type { AudioPlayback, PlaybackStatus } from "../../src/types/readerServices";

/** Loads at once and reports each command as a new status; time does not advance. */
export function openFakeAudioPlayback(
  _uri: string,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayback {
  let status: PlaybackStatus = {
    isLoaded: true,
    isPlaying: false,
    hasFailed: false,
    positionSec: 0,
  };
  function updateStatus(changes: Partial<PlaybackStatus>): void {
    status = { ...status, ...changes };
    onStatus(status);
  }
  queueMicrotask(() => updateStatus({}));
  return {
    play: () => updateStatus({ isPlaying: true }),
    pause: () => updateStatus({ isPlaying: false }),
    seekTo: async (positionSec) => updateStatus({ positionSec }),
    setRate: () => undefined,
    release: () => undefined,
  };
}
