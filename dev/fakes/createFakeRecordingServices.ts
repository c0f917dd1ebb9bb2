import type { RecordingServices } from "../../src/types/recordingServices";

/** A denied microphone. The recorder's own tests run the real adapter on a simulated expo-audio. */
export function createFakeRecordingServices(): RecordingServices {
  return {
    microphone: {
      hasPermission: async () => false,
      requestPermission: async () => false,
      openRecorder: () => Promise.reject(new Error("microphone permission is denied")),
    },
  };
}
