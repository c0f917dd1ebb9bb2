import Constants from "expo-constants";

import { createDeviceServices } from "../../src/adapters/createDeviceServices";
import { createFirebaseClients } from "../../src/adapters/firebase/createFirebaseClients";
import type { AppServices } from "../../src/types/services";
import { buildFunctionsBaseUrl, LOOPBACK_HOST } from "../addresses";
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from "../connectEmulators";

/** The real adapters, against the emulators on the machine that serves the bundle. */
export function createPhoneServices(): AppServices {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST;
  const firebase = createFirebaseClients(EMULATOR_FIREBASE_OPTIONS);
  connectEmulators(firebase, host);
  return createDeviceServices({
    firebase,
    functionsUrl: buildFunctionsBaseUrl(host),
    errorReporter: { reportError: console.error },
  });
}
