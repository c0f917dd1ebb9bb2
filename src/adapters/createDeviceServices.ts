import AsyncStorage from "@react-native-async-storage/async-storage";
import { openSettings } from "expo-linking";

import type { ErrorReporter } from "../types/backend";
import type { FirebaseClients } from "../types/firebase";
import type { AppServices } from "../types/services";
import { createAccountServices } from "./account/createAccountServices";
import { createCaptureServices } from "./capture/createCaptureServices";
import { clearCacheDirectory } from "./clearCacheDirectory";
import { fileStore } from "./fileStore";
import { createFirestoreDatabase } from "./firebase/firestoreDatabase";
import { createFunctionsClient } from "./firebase/functionsClient";
import { createNativeMediaStore } from "./media/nativeMediaStore";
import { createNetworkMonitor } from "./networkMonitor";
import { openAudioPlayback } from "./reader/openAudioPlayback";
import { SelectableText } from "./reader/SelectableText";
import { createRecordingServices } from "./recording/createRecordingServices";
import { createReminderServices } from "./reminders/createReminderServices";
import { createShareSheet } from "./shareSheet";
import { sqliteDatabaseProvider } from "./sqliteDatabaseProvider";

type DeviceServicesOptions = {
  firebase: FirebaseClients;
  functionsUrl: string;
  errorReporter: ErrorReporter;
};

/** The real adapters of a phone or tablet. */
export function createDeviceServices({
  firebase,
  functionsUrl,
  errorReporter,
}: DeviceServicesOptions): AppServices {
  return {
    errorReporter,
    fileStore,
    keyValueStore: AsyncStorage,
    sqlDatabaseProvider: sqliteDatabaseProvider,
    networkMonitor: createNetworkMonitor(),
    remoteDatabase: createFirestoreDatabase(firebase.firestore),
    mediaStore: createNativeMediaStore({
      auth: firebase.auth,
      mediaUrl: `${functionsUrl}/media`,
      fileStore,
    }),
    functionsClient: createFunctionsClient(firebase.functions),
    shareSheet: createShareSheet(),
    openAppSettings: openSettings,
    clearCacheDirectory,
    openAudioPlayback,
    SelectableText,
    ...createAccountServices(firebase),
    ...createCaptureServices(),
    ...createRecordingServices(),
    ...createReminderServices(),
  };
}
