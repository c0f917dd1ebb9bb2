import type { AccountServices } from "../../types/accountServices";
import type { FirebaseClients } from "../../types/firebase";

export function createAccountServices(_firebase: FirebaseClients): AccountServices {
  return {};
}
