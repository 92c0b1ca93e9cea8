import { useLocalStorage } from "@mantine/hooks";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { Navigate, Outlet, useLocation, type Location } from "react-router";
import { ErrorState } from "../components/states.tsx";
import { FullPageLoader } from "../shell/FullPageLoader.tsx";
import { PublicLayout } from "../shell/PublicLayout.tsx";
import { currentUserQuery } from "./currentUser.ts";
import { discardDrafts } from "./drafts.ts";
import { SessionContext } from "./useSession.ts";

export interface SignInState {
  returnLocation: Location;
  /** The user whose sign-in ended on `returnLocation`. Undefined for a visit without a sign-in. */
  previousUserId: string | undefined;
}

export function RequireSignIn(): ReactNode {
  const location = useLocation();
  const { data: user, error, refetch } = useQuery(currentUserQuery);
  const [pageUserId, setPageUserId] = useState<string>();
  // Without sync, two tabs can show two stores.
  const [storeId, selectStore] = useLocalStorage({
    key: "gradebench-store-id",
    getInitialValueInEffect: false,
    sync: false,
  });
  if (user && pageUserId === undefined) setPageUserId(user.id);
  useEffect(() => {
    if (pageUserId) discardDrafts(pageUserId);
  }, [pageUserId]);

  // Tabs share the cookie, so a sign-in in another tab can replace the user.
  const isUserReplaced = pageUserId !== undefined && user?.id !== pageUserId;
  if (user === null || isUserReplaced) {
    const state: SignInState = { returnLocation: location, previousUserId: pageUserId };
    return <Navigate to="/sign-in" state={state} replace />;
  }
  if (user === undefined) {
    if (!error) return <FullPageLoader />;
    return (
      <PublicLayout>
        <ErrorState error={error} onRetry={() => void refetch()} />
      </PublicLayout>
    );
  }

  const store = user.stores.find(({ id }) => id === storeId) ?? user.stores[0];
  if (!store) throw new Error(`User ${user.id} has no permitted store`);
  return (
    <SessionContext value={{ user, store, selectStore }}>
      <Outlet />
    </SessionContext>
  );
}
