import { invariant } from "es-toolkit";
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import type { AudioRecorder, RecorderOptions } from "../../types/recordingServices";

const KEEP_AWAKE_TAG = "recording";
const NO_SIGNAL_DECIBELS = -160;

// ADTS stays readable when the app is killed, whereas an unfinished M4A file has no sample table.
const RECORDING_OPTIONS: Omit<RecordingOptions, "web"> = {
  directory: "document",
  extension: ".aac",
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: "aac_adts", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
};

/** Without this mode, iOS mutes playback while the ringer is silenced. */
export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
}

export async function openNativeRecorder(options: RecorderOptions): Promise<AudioRecorder> {
  const canRecordInBackground = await requestBackgroundRecording();
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    allowsRecording: true,
    allowsBackgroundRecording: canRecordInBackground,
  });
  // Unlike useAudioRecorder, the constructor takes the platform's options at the top level.
  const { android, ios, ...commonOptions } = RECORDING_OPTIONS;
  const recorder = new AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === "ios" ? ios : android),
  });
  try {
    await recorder.prepareToRecordAsync();
    if (!canRecordInBackground) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  const subscription = recorder.addListener("recordingStatusUpdate", ({ isFinished }) => {
    if (isFinished) options.onFinish();
  });
  return {
    ...createControls(recorder, options.maxDurationSec, canRecordInBackground),
    path: getRelativePath(recorder),
    mime: "audio/aac",
    canRecordInBackground,
    // On iOS, the properties come from AVAudioRecorder, while `getStatus` reports expo-audio's own
    // state, which can miss an interruption.
    getStatus: () => ({
      isRecording: recorder.isRecording,
      durationSec: recorder.currentTime || 0,
      levelDecibels: recorder.getStatus().metering ?? NO_SIGNAL_DECIBELS,
    }),
    async close() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

/** Adds a native duration limit, which holds while JavaScript timers are stopped. */
function createControls(
  recorder: NativeRecorder,
  maxDurationSec: number,
  canRecordInBackground: boolean,
): Pick<AudioRecorder, "record" | "pause"> {
  const pause = (): void => recorder.pause();
  if (!canRecordInBackground) return { pause, record: () => recorder.record() };
  // Whether AVAudioRecorder counts from the start or from the resume, this never stops it early.
  if (Platform.OS === "ios") {
    return { pause, record: () => recorder.record({ forDuration: maxDurationSec }) };
  }
  return {
    record: () => recorder.record({ forDuration: maxDurationSec - recorder.currentTime }),
    pause() {
      // Android's timer runs on through a pause. Only a plain `record` cancels it, and that call
      // throws unless the recorder is paused.
      recorder.pause();
      recorder.record();
      recorder.pause();
    },
  };
}

/** Android 13 and later record in the background only with a visible notification. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

/** expo-audio writes to a direct subdirectory of the documents directory. */
function getRelativePath({ uri }: NativeRecorder): string {
  invariant(uri, "prepared recorder has no uri");
  return uri.split("/").slice(-2).join("/");
}

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await Promise.all([setPlaybackMode(), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
}
