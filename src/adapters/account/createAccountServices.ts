import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import * as Linking from "expo-linking";

import type { AccountServices, IncomingLinks } from "../../types/accountServices";
import type { FirebaseClients } from "../../types/firebase";
import { expoDeviceSecurity } from "./expoDeviceSecurity";
import { createFirebaseAuthGateway } from "./firebaseAuthGateway";
import { createFirestoreProfileGateway } from "./firestoreProfileGateway";

const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export function createAccountServices({ auth, firestore }: FirebaseClients): AccountServices {
  return {
    authGateway: createFirebaseAuthGateway(auth),
    profileGateway: createFirestoreProfileGateway(firestore),
    deviceSecurity: expoDeviceSecurity,
    incomingLinks,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  };
}
