import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
import { browserLocalPersistence, initializeAuth } from "firebase/auth";
import { getFunctions } from "firebase/functions";
import * as indexedDb from "idb-keyval";

import { createFirestore } from "../../src/adapters/firebase/createFirestore";
import { createFirestoreDatabase } from "../../src/adapters/firebase/firestoreDatabase";
import { createFunctionsClient } from "../../src/adapters/firebase/functionsClient";
import { openAudioPlayback } from "../../src/adapters/reader/openAudioPlayback";
import { createEmitter } from "../../src/services/createEmitter";
import { showToast } from "../../src/stores/feedbackStore";
import type { NetworkMonitor } from "../../src/types/backend";
import type { AppServices } from "../../src/types/services";
import { buildFunctionsBaseUrl, LOOPBACK_HOST } from "../addresses";
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from "../connectEmulators";
import { createBlobFileStore } from "../fakes/blobFileStore";
import { createFetchMediaStore } from "../fakes/fetchMediaStore";
import { createPreviewAccountServices } from "./account/createPreviewAccountServices";
import { createPreviewCaptureServices } from "./capture/createPreviewCaptureServices";
import { PreviewSelectableText } from "./PreviewSelectableText";
import { createPreviewSqlDatabaseProvider } from "./previewSqlDatabaseProvider";
import { createPreviewRecordingServices } from "./recording/createPreviewRecordingServices";
import { createPreviewReminderServices } from "./reminders/createPreviewReminderServices";

/** Browser stand-ins for what only a phone has. The server side is the real code on the emulators. */
export function createPreviewServices(): AppServices {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
  const firebase = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(firebase, LOOPBACK_HOST);

  const fileStore = createBlobFileStore({
    get: indexedDb.get,
    set: indexedDb.set,
    delete: indexedDb.del,
    keys: indexedDb.keys,
  });
  const mediaUrl = `${buildFunctionsBaseUrl(LOOPBACK_HOST)}/media`;
  return {
    errorReporter: { reportError: console.error },
    fileStore,
    keyValueStore: AsyncStorage,
    sqlDatabaseProvider: createPreviewSqlDatabaseProvider(),
    networkMonitor: createBrowserNetworkMonitor(),
    remoteDatabase: createFirestoreDatabase(firebase.firestore),
    mediaStore: createFetchMediaStore({ auth: firebase.auth, mediaUrl, fileStore }),
    functionsClient: createFunctionsClient(firebase.functions),
    shareSheet: {
      shareFile: async ({ uri, name }) => downloadFile(uri, name),
      shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), "text.txt"),
    },
    openAppSettings: async () => showToast("In the preview, use the browser's site settings."),
    clearCacheDirectory: () => undefined,
    openAudioPlayback,
    SelectableText: PreviewSelectableText,
    ...createPreviewAccountServices(firebase),
    ...createPreviewCaptureServices(),
    ...createPreviewRecordingServices(),
    ...createPreviewReminderServices(),
  };
}

function createBrowserNetworkMonitor(): NetworkMonitor {
  const emitter = createEmitter<boolean>();
  window.addEventListener("online", () => emitter.emit(true));
  window.addEventListener("offline", () => emitter.emit(false));
  return { isOnline: () => navigator.onLine, subscribe: emitter.subscribe };
}

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}
