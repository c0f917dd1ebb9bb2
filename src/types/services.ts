import type { AccountServices } from "./accountServices";
import type { FunctionsClient } from "./backend";
import type { CaptureServices } from "./captureServices";
import type { LibraryServices } from "./libraryServices";
import type { ReaderServices } from "./readerServices";
import type { RecordingServices } from "./recordingServices";
import type { ReminderServices } from "./reminderServices";

export interface ShareSheet {
  shareFile(file: { uri: string; name: string; mime: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type SystemServices = {
  shareSheet: ShareSheet;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Deletes the copies that pickers, the camera, downloads and the share sheet leave behind. */
  clearCacheDirectory(): void;
};

/** Everything that the app needs from outside. An entry point builds it and passes it to App. */
export type AppServices = LibraryServices &
  SystemServices &
  AccountServices &
  CaptureServices &
  ReaderServices &
  RecordingServices &
  ReminderServices & { functionsClient: FunctionsClient };
