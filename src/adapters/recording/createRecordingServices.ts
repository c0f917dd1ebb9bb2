import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";

import type { RecordingServices } from "../../types/recordingServices";
import { openNativeRecorder, setPlaybackMode } from "./openNativeRecorder";

export function createRecordingServices(): RecordingServices {
  void setPlaybackMode();
  return {
    microphone: {
      hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
      requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
      openRecorder: openNativeRecorder,
    },
  };
}
