import type { MediaMime } from "../../domain/media";

export type RecorderStatus = {
  /** False while paused, by the user or by the system. */
  isRecording: boolean;
  /** Excludes pauses. It is 0 once the recorder has stopped. */
  durationSec: number;
  /** Input level relative to full scale, from -160 (no signal) to 0. */
  levelDecibels: number;
};

/** One recording. */
export interface AudioRecorder {
  /** FileStore path of the audio. The platform chooses it, outside the user's directory. */
  path: string;
  mime: MediaMime;
  /** If false, the screen is kept awake, and recording pauses while the app is not visible. */
  canRecordInBackground: boolean;
  /** Starts or resumes. */
  record(): void;
  pause(): void;
  getStatus(): RecorderStatus;
  /** Completes the file and releases the microphone. */
  close(): Promise<void>;
}

export type RecorderOptions = {
  maxDurationSec: number;
  /** Called when the platform ends the recording: at the limit, on a fault or from a notification. */
  onFinish: () => void;
};

export interface Microphone {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openRecorder(options: RecorderOptions): Promise<AudioRecorder>;
}

export type RecordingServices = { microphone: Microphone };
