import { api, getResponseData } from "../api/client.ts";
import { queryClient } from "../api/queryClient.ts";
import { currentUserQuery } from "./currentUser.ts";
import { discardDrafts } from "./drafts.ts";

/** Tabs share the cookie, so a sign-out applies to all of them. The sender does not receive its own message. */
const signOutChannel = new BroadcastChannel("gradebench-sign-out");

function clearTab(): void {
  discardDrafts();
  // A document load discards every cached response of this user. A tab without a user may show a password link.
  if (queryClient.getQueryData(currentUserQuery.queryKey)) {
    window.location.replace(`${import.meta.env.BASE_URL}sign-in`);
  }
}

export function listenForSignOut(): void {
  signOutChannel.addEventListener("message", clearTab);
}

export async function signOut(): Promise<void> {
  await getResponseData(api.POST("/portal/api/auth/sign-out"));
  signOutChannel.postMessage(null);
  clearTab();
}
