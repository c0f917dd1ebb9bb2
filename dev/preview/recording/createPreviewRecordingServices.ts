import type { RecordingServices } from "../../../src/types/recordingServices";

export function createPreviewRecordingServices(): RecordingServices {
  return {};
}
