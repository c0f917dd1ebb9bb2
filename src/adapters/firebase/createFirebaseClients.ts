import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";
import { getFunctions } from "firebase/functions";

import type { FirebaseClients } from "../../types/firebase";
import { createFirestore } from "./createFirestore";

// The React Native build exports this function, but the package's types describe the browser build.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  functionsUrl?: string,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: createFirestore(app),
    functions: getFunctions(app, functionsUrl),
  };
}
