import { formatCount } from "../../../domain/format";
import { MAX_RECORDING_DURATION_SEC } from "../../../domain/limits";
import type { RecordingKind } from "../../../domain/memory";
import type { NoticeBannerProps } from "../../components/base/NoticeBanner";
import {
  hasLostSignal,
  isActivePhase,
  type RecordingState,
  type StopReason,
} from "../../services/recording/recordingState";

const LIMIT_NOTICE_SEC = 60;

/** "30 minutes" or "3 hours". */
export function formatDurationLimit(kind: RecordingKind): string {
  const minutes = MAX_RECORDING_DURATION_SEC[kind] / 60;
  return minutes < 60 ? formatCount(minutes, "minute") : formatCount(minutes / 60, "hour");
}

/** Returns the most urgent notice, or null. */
export function selectNotice(state: RecordingState, kind: RecordingKind): NoticeBannerProps | null {
  if (!isActivePhase(state.phase)) return null;
  if (state.phase === "interrupted") {
    return {
      variant: "warning",
      message:
        "A call or another app paused the recording. Everything so far is safe. Tap Resume to carry on.",
    };
  }
  if (MAX_RECORDING_DURATION_SEC[kind] - state.elapsedSec <= LIMIT_NOTICE_SEC) {
    return {
      variant: "warning",
      icon: "hourglass-outline",
      message: `Less than a minute left. The recording stops and saves itself at ${formatDurationLimit(kind)}.`,
    };
  }
  if (hasLostSignal(state)) {
    return {
      variant: "warning",
      icon: "mic-off-outline",
      message: "No sound is coming through. A call or another app may be using the microphone.",
    };
  }
  if (state.canRecordInBackground) return null;
  return {
    message:
      "Keep Tuckaway open for this one. To record with the screen locked, allow its notifications in your settings.",
  };
}

/** Returns the line that is shown when there is no notice. */
export function selectHint(
  { phase }: RecordingState,
  kind: RecordingKind,
  isOnline: boolean,
): string {
  if (phase === "paused")
    return "Take your time. Resume to carry on, or tap Stop to save what you have.";
  if (!isOnline)
    return "You're offline. This saves here, and is written down once you're back online.";
  return kind === "meeting"
    ? "Let everyone know you're recording, and keep the microphone close to them."
    : "Just talk, then tap Stop to save. Tuckaway writes down anything said in English.";
}

/** Explains a stop that the user did not ask for. */
export function describeStop(reason: Exclude<StopReason, "user">, kind: RecordingKind): string {
  return reason === "limit"
    ? `That's the full ${formatDurationLimit(kind)}. Your recording is saved.`
    : "The recording stopped. Everything up to then is saved.";
}
