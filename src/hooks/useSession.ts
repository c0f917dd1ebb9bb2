import { invariant } from "es-toolkit";
import { createContext, use } from "react";

import type { Library } from "../types/library";

export type Session = { userId: string; library: Library };

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, "useSession was called outside SessionContext");
  return session;
}

export function useLibrary(): Library {
  return useSession().library;
}
