import type { ReactNode } from "react";
import { Outlet } from "react-router";
import { hasMinimumRole, type Role } from "../../../src/domain/roles.ts";
import { PageHeader } from "../components/PageHeader.tsx";
import { ForbiddenState } from "../components/states.tsx";
import { useSession } from "./useSession.ts";

/** Hides pages whose requests the server would refuse. It is not an access control. */
export function RequireRole({ minimumRole }: { minimumRole: Role }): ReactNode {
  const { user } = useSession();
  if (hasMinimumRole(user.role, minimumRole)) return <Outlet />;
  return (
    <>
      <PageHeader title="No access" />
      <ForbiddenState />
    </>
  );
}
