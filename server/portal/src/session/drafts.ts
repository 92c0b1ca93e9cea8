import type { UseFormReturnType } from "@mantine/form";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { currentUserQuery } from "./currentUser.ts";
import { useSession } from "./useSession.ts";

/** The input of the dialogs that were open when a sign-in ended. It is in memory, so a reload discards it. */
const drafts = new Map<string, unknown>();

export function getDraftKey(userId: string, name: string): string {
  return `gradebench-${userId}-${name}`;
}

/** Discards this tab's unsaved input, including the values of `useStoredState`, except that of `keptUserId`. */
export function discardDrafts(keptUserId?: string): void {
  for (const key of [...drafts.keys(), ...Object.keys(sessionStorage)]) {
    if (keptUserId && key.startsWith(getDraftKey(keptUserId, ""))) continue;
    drafts.delete(key);
    sessionStorage.removeItem(key);
  }
}

/** Saves `draft` if the end of the sign-in unmounts the caller, and passes it to `onRestore` on the next mount. */
function useDraft<Draft>(name: string, draft: Draft, onRestore: (draft: Draft) => void): void {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const key = getDraftKey(user.id, name);

  const restoreDraft = useEffectEvent(() => {
    // Only saveDraft writes this key, and it writes a Draft.
    if (drafts.has(key)) onRestore(drafts.get(key) as Draft);
    drafts.delete(key);
  });
  const saveDraft = useEffectEvent(() => {
    const isSignedIn = queryClient.getQueryData(currentUserQuery.queryKey)?.id === user.id;
    if (!isSignedIn) drafts.set(key, draft);
  });
  useEffect(() => {
    restoreDraft();
    return () => saveDraft();
  }, []);
}

/** State that opens a dialog. When the sign-in ends, the dialog opens again after the same user signs in. */
export function useDialogState<State>(name: string, closedState: State): [State, (state: State) => void] {
  const [state, setState] = useState(closedState);
  useDraft(`dialog-${name}`, state, setState);
  return [state, setState];
}

/** Restores the changed fields of `form` after the same user signs in again. The others keep their current default. */
export function useFormDraft<Values extends object>(name: string, form: UseFormReturnType<Values>): void {
  const changedEntries = Object.entries(form.values).filter(([field]) => form.isDirty(field));
  useDraft(`form-${name}`, Object.fromEntries(changedEntries), (changes) =>
    form.setValues({ ...form.values, ...changes }),
  );
}
