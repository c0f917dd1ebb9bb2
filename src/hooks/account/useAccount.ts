import { invariant } from "es-toolkit";
import { createContext, use } from "react";

import type { SessionManager } from "../../services/account/createSessionManager";
import type { AuthUser } from "../../types/accountServices";

type Account = { user: AuthUser; signOut: SessionManager["signOut"] };

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  invariant(account, "useAccount was called outside AccountContext");
  return account;
}
