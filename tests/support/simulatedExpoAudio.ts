// Stands in for expo-audio in Jest. It follows AudioRecorder.swift and AudioRecorder.kt, including
// the ways in which the two platforms differ.
import { Platform } from "react-native";

const INITIAL_DEVICE = {
  isMicrophoneAllowed: true,
  areNotificationsAllowed: true,
  isMicrophoneBusy: false,
  audioMode: {} as Record<string, unknown>,
  recorder: null as SimulatedRecorder | null,
};

export const audioDevice = { ...INITIAL_DEVICE };

export function resetAudioDevice() {
  Object.assign(audioDevice, INITIAL_DEVICE);
}

export const RECORDER_PATH = `${Platform.OS === "ios" ? "ExpoAudio" : "Audio"}/recording-1.aac`;

class SimulatedRecorder {
  uri = `file:///container/documents/${RECORDER_PATH}`;
  isRecording = false;
  isReleased = false;
  currentTime = 0;
  metering = -20;
  private timerRemainingSec = Infinity;
  private listener: ((status: { isFinished: boolean }) => void) | null = null;

  constructor(readonly options: object) {
    audioDevice.recorder = this;
  }

  async prepareToRecordAsync() {
    if (audioDevice.isMicrophoneBusy) throw new Error("failed to prepare recorder");
    const needsNotification =
      Platform.OS === "android" && audioDevice.audioMode.allowsBackgroundRecording;
    if (needsNotification && !audioDevice.areNotificationsAllowed) {
      throw new Error("POST_NOTIFICATIONS is not granted");
    }
  }

  record({ forDuration = Infinity } = {}) {
    if (Platform.OS === "android" && this.isRecording) throw new Error("IllegalStateException");
    this.timerRemainingSec = forDuration;
    this.isRecording = true;
  }

  pause() {
    this.isRecording = false;
  }

  async stop() {
    this.isRecording = false;
    this.currentTime = 0;
    this.listener?.({ isFinished: true });
  }

  release() {
    this.isReleased = true;
  }

  getStatus() {
    if (this.isReleased) throw new Error("shared object was released");
    return { metering: this.metering };
  }

  addListener(eventName, listener) {
    if (eventName === "recordingStatusUpdate") this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  /** Passes time without running JavaScript timers. Android's timer also counts paused time. */
  async advanceTime(requestedSec: number) {
    const isTimerRunning = this.isRecording || Platform.OS === "android";
    const elapsedSec = isTimerRunning
      ? Math.min(requestedSec, this.timerRemainingSec)
      : requestedSec;
    jest.setSystemTime(Date.now() + elapsedSec * 1000);
    if (this.isRecording) this.currentTime += elapsedSec;
    if (isTimerRunning) this.timerRemainingSec -= elapsedSec;
    if (this.timerRemainingSec <= 0) await this.stop();
  }
}

const getMicrophonePermission = async () => ({ granted: audioDevice.isMicrophoneAllowed });

export const simulatedExpoAudio = {
  AudioModule: { AudioRecorder: SimulatedRecorder },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  getRecordingPermissionsAsync: getMicrophonePermission,
  requestRecordingPermissionsAsync: getMicrophonePermission,
  async requestNotificationPermissionsAsync() {
    if (Platform.OS !== "android") throw new Error("only available on Android");
    return { granted: audioDevice.areNotificationsAllowed };
  },
  async setAudioModeAsync(audioMode) {
    audioDevice.audioMode = audioMode;
  },
};
