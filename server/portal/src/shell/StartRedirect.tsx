import type { ReactNode } from "react";
import { Navigate } from "react-router";
import { useSession } from "../session/useSession.ts";

export function StartRedirect(): ReactNode {
  const { user } = useSession();
  return <Navigate to={user.role === "technician" ? "/counter" : "/overview"} replace />;
}
