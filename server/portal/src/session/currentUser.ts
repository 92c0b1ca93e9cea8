import { queryOptions } from "@tanstack/react-query";
import { api, getResponseData } from "../api/client.ts";

/** Resolves to the signed-in user, or to null when nobody is signed in. */
export const currentUserQuery = queryOptions({
  queryKey: ["currentUser"],
  queryFn: () => getResponseData(api.GET("/portal/api/me")),
});
