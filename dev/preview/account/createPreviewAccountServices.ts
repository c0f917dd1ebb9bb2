import { version } from "../../../package.json";
import { createFirebaseAuthGateway } from "../../../src/adapters/account/firebaseAuthGateway";
import { createFirestoreProfileGateway } from "../../../src/adapters/account/firestoreProfileGateway";
import type {
  AccountServices,
  DeviceSecurity,
  IncomingLinks,
} from "../../../src/types/accountServices";
import type { FirebaseClients } from "../../../src/types/firebase";

/** The browser's confirmation dialog stands in for the biometric prompt. */
const deviceSecurity: DeviceSecurity = {
  authenticateOwner: async (promptMessage) =>
    window.confirm(promptMessage) ? "authenticated" : "rejected",
  setAppSwitcherProtection: async () => {},
};

/** A browser cannot open `tuckaway://` links, so the preview takes one as its URL fragment. */
const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    function reportFragment(): void {
      const url = window.location.hash.slice(1);
      if (!url) return;
      window.history.replaceState(null, "", window.location.pathname + window.location.search);
      listener(url);
    }
    reportFragment();
    window.addEventListener("hashchange", reportFragment);
    return () => window.removeEventListener("hashchange", reportFragment);
  },
};

export function createPreviewAccountServices({
  auth,
  firestore,
}: FirebaseClients): AccountServices {
  return {
    authGateway: createFirebaseAuthGateway(auth),
    profileGateway: createFirestoreProfileGateway(firestore),
    deviceSecurity,
    incomingLinks,
    appVersion: version,
  };
}
