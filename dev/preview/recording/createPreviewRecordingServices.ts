import type { RecordingServices } from "../../../src/types/recordingServices";
import { openBrowserRecorder } from "./openBrowserRecorder";

export function createPreviewRecordingServices(): RecordingServices {
  return { microphone: { hasPermission, requestPermission, openRecorder: openBrowserRecorder } };
}

async function hasPermission(): Promise<boolean> {
  return (await navigator.permissions.query({ name: "microphone" })).state === "granted";
}

async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) return true;
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") return false;
    throw error;
  }
}
