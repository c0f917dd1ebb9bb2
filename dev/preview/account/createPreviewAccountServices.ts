import type { AccountServices } from "../../../src/types/accountServices";
import type { FirebaseClients } from "../../../src/types/firebase";

export function createPreviewAccountServices(_firebase: FirebaseClients): AccountServices {
  return {};
}
