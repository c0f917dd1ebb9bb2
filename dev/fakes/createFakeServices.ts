import { NetworkError } from "../../domain/errors";
import { SelectableText } from "../../src/adapters/reader/SelectableText";
import type { AppServices } from "../../src/types/services";
import { createFakeAccountServices } from "./createFakeAccountServices";
import { createFakeCaptureServices } from "./createFakeCaptureServices";
import { createFakeLibraryServices } from "./createFakeLibraryServices";
import { createFakeRecordingServices } from "./createFakeRecordingServices";
import { createFakeReminderServices } from "./createFakeReminderServices";
import { openFakeAudioPlayback } from "./fakeAudioPlayback";

export type FakeServices = AppServices &
  ReturnType<typeof createFakeLibraryServices> &
  ReturnType<typeof createFakeAccountServices> &
  ReturnType<typeof createFakeCaptureServices> &
  ReturnType<typeof createFakeRecordingServices> &
  ReturnType<typeof createFakeReminderServices>;

/** In-memory services for component tests, which spy on the calls that they care about. */
export function createFakeServices(): FakeServices {
  return {
    functionsClient: {
      callFunction: (name) =>
        Promise.reject(new NetworkError(`no response is set for function=${name}`)),
    },
    shareSheet: { shareFile: async () => undefined, shareText: async () => undefined },
    openAppSettings: async () => undefined,
    clearCacheDirectory: () => undefined,
    openAudioPlayback: openFakeAudioPlayback,
    SelectableText,
    ...createFakeLibraryServices(),
    ...createFakeAccountServices(),
    ...createFakeCaptureServices(),
    ...createFakeRecordingServices(),
    ...createFakeReminderServices(),
  };
}
