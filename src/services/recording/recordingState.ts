import { clamp } from "es-toolkit";

import type { RecorderStatus } from "../../types/recordingServices";

export const STATUS_INTERVAL_MS = 100;

const MAX_LEVEL_COUNT = 80;
const MIN_DISPLAYED_DECIBELS = -55;
// Below any room's noise. Android delivers this, without pausing, while a call has the microphone.
const MAX_NO_SIGNAL_DECIBELS = -120;
const NO_SIGNAL_TIMEOUT_SEC = 3;

export type RecordingPhase =
  | "starting"
  | "denied"
  | "startFailed"
  | "recording"
  | "paused"
  /** Paused by the system, which may also resume it. */
  | "interrupted"
  | "saving"
  | "saveFailed"
  | "saved"
  /** Stopped before any audio was written. */
  | "empty"
  | "closed";

export type StopReason = "user" | "limit" | "system";

export type RecordingState = {
  phase: RecordingPhase;
  stopReason: StopReason | null;
  elapsedSec: number;
  /** Recent input levels from 0 to 1, oldest first, one for each STATUS_INTERVAL_MS. */
  levels: number[];
  /** The `elapsedSec` at which the microphone last delivered a signal. */
  lastSignalSec: number;
  canRecordInBackground: boolean;
};

export const INITIAL_RECORDING_STATE: RecordingState = {
  phase: "starting",
  stopReason: null,
  elapsedSec: 0,
  levels: Array<number>(MAX_LEVEL_COUNT).fill(0),
  lastSignalSec: 0,
  canRecordInBackground: true,
};

export function isActivePhase(phase: RecordingPhase): boolean {
  return phase === "recording" || phase === "paused" || phase === "interrupted";
}

export function hasLostSignal({ phase, elapsedSec, lastSignalSec }: RecordingState): boolean {
  return phase === "recording" && elapsedSec - lastSignalSec >= NO_SIGNAL_TIMEOUT_SEC;
}

export function applyRecorderStatus(state: RecordingState, status: RecorderStatus): RecordingState {
  if (!status.isRecording) {
    return state.phase === "recording" ? { ...state, phase: "interrupted" } : state;
  }
  const elapsedSec = Math.max(state.elapsedSec, status.durationSec);
  const level = clamp(1 - status.levelDecibels / MIN_DISPLAYED_DECIBELS, 0, 1);
  const hasSignal = status.levelDecibels > MAX_NO_SIGNAL_DECIBELS;
  return {
    ...state,
    phase: "recording",
    elapsedSec,
    levels: [...state.levels.slice(1), level],
    lastSignalSec: hasSignal ? elapsedSec : state.lastSignalSec,
  };
}
