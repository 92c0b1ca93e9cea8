import { createContext, use } from "react";
import type { Schemas } from "../api/client.ts";

interface Session {
  user: Schemas["CurrentUser"];
  /** The store chosen in the sidebar. */
  store: Schemas["Store"];
  selectStore: (storeId: string) => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a RequireSignIn ancestor");
  return session;
}
