import type { FirebaseOptions } from "firebase/app";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import type { FirebaseClients } from "../src/types/firebase";
import { BACKEND_PORTS, PROJECT_ID } from "./addresses";

export const EMULATOR_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: PROJECT_ID,
  apiKey: "emulator",
};

export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  host: string,
): void {
  connectAuthEmulator(auth, `http://${host}:${BACKEND_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, BACKEND_PORTS.firestore);
  connectFunctionsEmulator(functions, host, BACKEND_PORTS.functions);
}
