import { queryOptions } from "@tanstack/react-query";
import { api, getResponseData } from "../api/client.ts";

/** Resolves to the signed-in user, or to null when nobody is signed in. */
export const currentUserQuery = queryOptions({
  queryKey: ["currentUser"],
  queryFn: async () => {
    // Asked first, because browsers log the 401 of /me as an error on every signed-out visit.
    const { isSignedIn } = await getResponseData(api.GET("/portal/api/auth/status"));
    if (!isSignedIn) return null;
    const request = api.GET("/portal/api/me");
    return (await request).response.status === 401 ? null : getResponseData(request);
  },
});
