import type { RecordingServices } from "../../src/types/recordingServices";

export function createFakeRecordingServices(): RecordingServices {
  return {};
}
