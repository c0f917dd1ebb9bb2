import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { MAX_RECORDING_DURATION_SEC } from "../../../domain/limits";
import type { RecordingKind } from "../../../domain/memory";
import type { ErrorReporter } from "../../types/backend";
import type { AudioRecorder, Microphone } from "../../types/recordingServices";
import {
  deleteDraft,
  retainDraft,
  saveDraft,
  storeDraft,
  type DraftContext,
  type RecordingDraft,
} from "./recordingDrafts";
import {
  applyRecorderStatus,
  INITIAL_RECORDING_STATE,
  STATUS_INTERVAL_MS,
  type RecordingPhase,
  type StopReason,
} from "./recordingState";
import { activeDraftIds } from "./recoverRecordings";

// The platform's timer and this session's clock start a moment apart.
const LIMIT_TOLERANCE_MS = 2_000;

export type RecordingContext = DraftContext & {
  microphone: Microphone;
  errorReporter: ErrorReporter;
};

/** One recording, from the permission request to the saved memory. Commands run in call order. */
export class RecordingSession {
  readonly store = createStore(() => INITIAL_RECORDING_STATE);
  private readonly commandMutex = new Mutex();
  private recorder: AudioRecorder | null = null;
  private draft: RecordingDraft | null = null;
  private statusTimer: ReturnType<typeof setInterval> | undefined;
  private expectedLimitTime = Infinity;

  constructor(
    private readonly context: RecordingContext,
    readonly memoryId: string,
    readonly kind: RecordingKind,
  ) {}

  start(): Promise<void> {
    return this.runCommand("startFailed", async () => {
      if (this.draft) return;
      this.store.setState(INITIAL_RECORDING_STATE);
      if (!(await this.context.microphone.requestPermission())) return this.setPhase("denied");
      if (activeDraftIds.size > 0) return this.setPhase("startFailed");
      activeDraftIds.add(this.memoryId);
      try {
        await this.openRecorder();
      } catch (error) {
        await this.releaseDraft(deleteDraft);
        throw error;
      }
    });
  }

  pause(): Promise<void> {
    return this.runCommand("recording", () => {
      if (!this.recorder) return;
      if (this.recorder.getStatus().isRecording) this.recorder.pause();
      this.setPhase("paused");
    });
  }

  resume(): Promise<void> {
    return this.runCommand("interrupted", () => {
      if (!this.recorder) return;
      if (!this.recorder.getStatus().isRecording) this.recorder.record();
      this.setPhase("recording");
    });
  }

  /** Stops and saves. After a failed save, calling it again retries. */
  stop(stopReason: StopReason): Promise<void> {
    return this.runCommand("saveFailed", async () => {
      if (!this.draft) return;
      this.store.setState({ phase: "saving", stopReason });
      await this.closeRecorder();
      const hasAudio = await saveDraft(this.context, this.draft, this.store.getState().elapsedSec);
      await this.releaseDraft();
      this.setPhase(hasAudio ? "saved" : "empty");
    });
  }

  discard(): Promise<void> {
    return this.runCommand("closed", async () => {
      await this.releaseDraft(deleteDraft);
      this.setPhase("closed");
    });
  }

  /** Releases the microphone. Audio that is not saved yet stays in its draft, for recovery. */
  close(): Promise<void> {
    return this.runCommand("closed", () => this.releaseDraft(retainDraft));
  }

  private async openRecorder(): Promise<void> {
    const recorder = await this.context.microphone.openRecorder({
      maxDurationSec: MAX_RECORDING_DURATION_SEC[this.kind],
      onFinish: () => void this.stop(this.isLimitDue() ? "limit" : "system"),
    });
    const { path: recorderPath, mime, canRecordInBackground } = recorder;
    this.recorder = recorder;
    this.draft = { id: this.memoryId, kind: this.kind, mime, recorderPath };
    await storeDraft(this.context, this.draft);
    recorder.record();
    this.store.setState({ phase: "recording", canRecordInBackground });
    this.statusTimer = setInterval(() => this.pollStatus(recorder), STATUS_INTERVAL_MS);
  }

  /** The platform sends no event when it pauses or resumes a recorder. */
  private pollStatus(recorder: AudioRecorder): void {
    const status = recorder.getStatus();
    if (this.store.getState().phase === "paused") {
      // At the end of an interruption, the platform also resumes a recorder that the user paused.
      if (status.isRecording) void this.pause();
      return;
    }
    this.store.setState((state) => applyRecorderStatus(state, status));
    const remainingSec = MAX_RECORDING_DURATION_SEC[this.kind] - this.store.getState().elapsedSec;
    if (status.isRecording) this.expectedLimitTime = Date.now() + remainingSec * 1000;
    if (remainingSec <= 0) void this.stop("limit");
  }

  /** Uses the clock, because polling stops in the background and a stopped recorder has no duration. */
  private isLimitDue(): boolean {
    return Math.abs(Date.now() - this.expectedLimitTime) <= LIMIT_TOLERANCE_MS;
  }

  private async closeRecorder(): Promise<void> {
    clearInterval(this.statusTimer);
    // The audio written before a failed stop is still readable.
    await this.recorder?.close().catch((error) => this.context.errorReporter.reportError(error));
    this.recorder = null;
  }

  private async releaseDraft(finalizeDraft?: typeof deleteDraft): Promise<void> {
    try {
      await this.closeRecorder();
      if (this.draft) await finalizeDraft?.(this.context, this.draft);
    } finally {
      this.draft = null;
      activeDraftIds.delete(this.memoryId);
    }
  }

  private runCommand(
    failurePhase: RecordingPhase,
    command: () => Promise<void> | void,
  ): Promise<void> {
    return this.commandMutex.runExclusive(async () => {
      try {
        await command();
      } catch (error) {
        this.context.errorReporter.reportError(error);
        this.setPhase(failurePhase);
      }
    });
  }

  private setPhase(phase: RecordingPhase): void {
    this.store.setState({ phase });
  }
}
