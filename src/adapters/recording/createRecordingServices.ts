import type { RecordingServices } from "../../types/recordingServices";

export function createRecordingServices(): RecordingServices {
  return {};
}
